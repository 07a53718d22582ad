import fc from 'fast-check';

import { disk } from '../../../test/native/disk.fake';
import { shareSheet } from '../../../test/native/sharing.fake';
import { files } from '../files';

import { sharing } from '.';
import { safeFileName } from './safe-name';

const PDF = 'application/pdf';

async function twoPieces(append) {
  await append(Uint8Array.of(1, 2));
  await append(Uint8Array.of(3));
}

test('a file is shared under its name, and stays until the sweep', async () => {
  const file = await sharing.write('의료비 청구 (1).pdf', PDF, twoPieces);
  expect(file).toMatchObject({ name: '의료비 청구 (1).pdf', size: 3 });
  await file.share('Send');

  expect(shareSheet.shared).toMatchObject([
    { name: file.name, bytes: Uint8Array.of(1, 2, 3), options: { mimeType: PDF, dialogTitle: 'Send' } },
  ]);
  expect(disk.list()).toHaveLength(1);
  await files.sweepTemporary();
  await expect(file.share('Send')).rejects.toMatchObject({ code: 'shareFailed' });
});

test('brackets in a name do not stop the file', async () => {
  await (await sharing.write('[본인].pdf', PDF, twoPieces)).share('Send');
  expect(shareSheet.shared).toMatchObject([{ bytes: Uint8Array.of(1, 2, 3) }]);
});

test('two files of one name are kept apart', async () => {
  const first = await sharing.write('a.pdf', PDF, twoPieces);
  await sharing.write('a.pdf', PDF, twoPieces);
  await first.discard();
  expect(disk.list()).toHaveLength(1);
});

test('a file that does not fit is named so, and removed', async () => {
  disk.fill(2);
  await expect(sharing.write('a.pdf', PDF, twoPieces)).rejects.toMatchObject({ code: 'storageFull' });
  expect(disk.list()).toEqual([]);
});

test("the caller's own error passes through, also when space is short", async () => {
  disk.fill(100);
  const stopped = new Error('stopped');
  const fill = (append) => twoPieces(append).then(() => Promise.reject(stopped));
  await expect(sharing.write('a.pdf', PDF, fill)).rejects.toBe(stopped);
  expect(disk.list()).toEqual([]);
});

test.each([
  ['../x.pdf', '_x.pdf'],
  ['<img src=x>.csv', '_img src=x_.csv'],
  ['청구'.normalize('NFD') + '.pdf', '청구.pdf'],
  ['😀'.repeat(200) + '.pdf', '😀'.repeat(60) + '.pdf'],
  ['.pdf', '_.pdf'],
])('the name %# is made safe', (name, safe) => {
  expect(safeFileName(name)).toBe(safe);
});

test('any text gives one file in the outgoing folder, with its extension', () =>
  fc.assert(
    fc.asyncProperty(
      fc.oneof(fc.string(), fc.string({ unit: 'grapheme', maxLength: 200, size: 'max' })),
      async (text) => {
        const file = await sharing.write(`${text}.pdf`, PDF, twoPieces);
        expect(disk.list()).toEqual([expect.stringMatching(/\/outgoing\/[\w-]+\/[^/]+\.pdf$/)]);
        expect(Buffer.byteLength(file.name)).toBeLessThanOrEqual(255);
        await file.discard();
      },
    ),
    { seed: 1, numRuns: 50 },
  ));
