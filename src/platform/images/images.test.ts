import { disk } from '../../../test/native/disk.fake';
import { manipulator } from '../../../test/native/image-manipulator.fake';
import { darkCornerOf, markedImage, withExif } from '../../../test/support/marked-image';

import { images } from '.';

const PHOTO = `${disk.roots.document}photo`;
const FULL = { maxPixels: 1e6, quality: 0.9 };

test('the EXIF orientation is applied, and no metadata is left', async () => {
  disk.write(PHOTO, withExif(markedImage('JPEG'), { orientation: 6, note: 'taken at home' }));
  const { bytes, ...size } = await images.toJpeg(PHOTO, FULL);
  expect(size).toEqual({ width: 80, height: 120 });
  expect(darkCornerOf(bytes)).toBe('top right');
  expect(Buffer.from(bytes).toString('latin1')).not.toMatch(/Exif|taken at home/);
});

test.each([
  [0, 'top left'],
  [90, 'top right'],
  [180, 'bottom right'],
  [270, 'bottom left'],
])('a turn of %d° is clockwise', async (turn, corner) => {
  disk.write(PHOTO, markedImage('JPEG'));
  expect(darkCornerOf((await images.toJpeg(PHOTO, { ...FULL, turn })).bytes)).toBe(corner);
});

test('a crop is taken from the turned image, and kept inside it', async () => {
  disk.write(PHOTO, markedImage('JPEG'));
  const crop = { x: 0.333, y: -0.01, width: 0.7, height: 0.75 };
  const { bytes, ...size } = await images.toJpeg(PHOTO, { ...FULL, turn: 90, crop });
  expect(size).toEqual({ width: 53, height: 90 });
  expect(darkCornerOf(bytes)).toBe('top right');
});

test('a transparent ground becomes white', async () => {
  disk.write(PHOTO, markedImage('PNG'));
  const { bytes } = await images.toJpeg(PHOTO, FULL);
  expect([...bytes.slice(0, 2)]).toEqual([0xff, 0xd8]);
  expect(darkCornerOf(bytes)).toBe('top left');
});

test('a long screenshot keeps more pixels than a sheet', async () => {
  disk.write(PHOTO, markedImage('PNG', { width: 100, height: 600 }));
  expect(await images.toJpeg(PHOTO, { ...FULL, maxPixels: 20_000 })).toMatchObject({
    width: 100,
    height: 600,
  });
});

test('grey pixels come scaled down, and nothing is left behind', async () => {
  disk.write(PHOTO, markedImage('JPEG'));
  const { pixels, ...size } = await images.toGrey(PHOTO, 600);
  expect(size).toEqual({ width: 30, height: 20 });
  expect(pixels[0]).toBeLessThan(10);
  expect(pixels[599]).toBeGreaterThan(245);
  expect(disk.list()).toEqual([PHOTO]);
  expect(manipulator.held.size).toBe(0);
});

test.each([PHOTO, `${PHOTO}-missing`, 'https://example.invalid/photo.jpg'])(
  '%s is unreadable',
  async (uri) => {
    disk.write(PHOTO, 'not an image');
    await expect(images.toJpeg(uri, FULL)).rejects.toMatchObject({ code: 'imageUnreadable' });
    expect(manipulator.held.size).toBe(0);
  },
);

test.each([0, 400])('a disk with %i bytes left is named as full, and gives no cut image', async (left) => {
  disk.write(PHOTO, markedImage('JPEG'));
  disk.fill(left);
  await expect(images.toJpeg(PHOTO, FULL)).rejects.toMatchObject({ code: 'storageFull' });
});
