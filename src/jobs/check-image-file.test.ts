import fc from 'fast-check';
import { readFileSync } from 'node:fs';

import { markedImage, withExif } from '../../test/support/marked-image';
import { checkImageFile, MAX_FILE_BYTES } from './check-image-file';

function verdictOn(bytes) {
  const read = async (offset, length) => Uint8Array.from(bytes.subarray(offset, offset + length));
  return checkImageFile({ size: bytes.length, read }).then(
    () => 'accepted',
    ({ code }) => code,
  );
}

const FILES = {
  JPEG: () => markedImage('JPEG'),
  'JPEG with a thumbnail': () =>
    withExif(markedImage('JPEG'), { orientation: 1, note: Buffer.from('ffd8ffdaffd9', 'hex') }),
  PNG: () => markedImage('PNG'),
  WebP: () => markedImage('WEBP'),
  HEIC: () => readFileSync('test/fixtures/receipt.heic'),
};

test.each(Object.keys(FILES))('a %s is accepted whole, and refused wherever it is cut', async (kind) => {
  const bytes = FILES[kind]();
  expect(await verdictOn(bytes)).toBe('accepted');
  await fc.assert(
    fc.asyncProperty(fc.integer({ min: 12, max: bytes.length - 5 }), async (length) => {
      expect(await verdictOn(bytes.subarray(0, length))).toBe('imageCut');
    }),
    { seed: 1 },
  );
});

test('a motion photo, with its video after the image, is accepted', async () => {
  expect(await verdictOn(Buffer.concat([FILES.JPEG(), Buffer.alloc(999, 'ffda00', 'hex')]))).toBe('accepted');
});

test.each([
  ['', 'fileEmpty'],
  ['합계 5,900원', 'notAnImage'],
  ['<svg width="10" height="10"></svg>', 'notAnImage'],
])('"%s" is refused as %s', async (text, code) => {
  expect(await verdictOn(Buffer.from(text))).toBe(code);
});

test.each([
  [10_000, 'accepted'],
  [10_001, 'tooManyPixels'],
])('a header of 12,000 × %d pixels is %s', async (height, verdict) => {
  const png = Buffer.from(FILES.PNG());
  png.writeUInt32BE(12_000, 16);
  png.writeUInt32BE(height, 20);
  expect(await verdictOn(png)).toBe(verdict);
});

test('a file past the size limit is not even read', async () => {
  const read = jest.fn();
  await expect(checkImageFile({ size: MAX_FILE_BYTES + 1, read })).rejects.toMatchObject({
    code: 'fileTooLarge',
  });
  expect(read).not.toHaveBeenCalled();
});
