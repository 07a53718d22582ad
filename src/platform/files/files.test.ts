import { isIos } from '../../../test/native/device';
import { disk } from '../../../test/native/disk.fake';
import { faults } from '../../../test/native/faults.fake';
import { imageCache } from '../../../test/native/image-cache.fake';

import { files } from '.';

const BYTES = Uint8Array.of(1, 2, 3, 4);
const { cache, document, temporary, externalFiles, externalCache } = disk.roots;

const LEFTOVERS = [
  `${cache}ImageManipulator/a.jpg`,
  `${cache}Print/a.pdf`,
  `${cache}DocumentPicker/a.pdf`,
  `${cache}outgoing/1/claim.pdf`,
  `${temporary}react-native-image-crop-picker/a.jpg`,
  ...(isIos
    ? [`${temporary}app.id-Inbox/a.pdf`]
    : [`${externalFiles}Pictures/image-1.jpg`, `${externalCache}temp/a.jpg`]),
];

test('a file is written, found, replaced and removed', async () => {
  await files.write('images/a.jpg', new Uint8Array(9));
  await files.write('images/a.jpg', BYTES);
  expect(await files.read('images/a.jpg')).toEqual(BYTES);
  expect(await files.size('images/a.jpg')).toBe(4);

  const opened = await files.open('images/a.jpg');
  opened.release();
  expect(disk.read(opened.uri)).toEqual(BYTES);
  expect(await files.list('images')).toEqual(['images/a.jpg']);

  await files.remove('images/a.jpg');
  expect(disk.list()).toEqual([]);
});

test('a missing file is named as missing', async () => {
  await expect(files.read('images/a.jpg')).rejects.toMatchObject({ code: 'fileMissing' });
  await expect(files.open('images/a.jpg')).rejects.toMatchObject({ code: 'fileMissing' });
  await expect(files.remove('images/a.jpg')).resolves.toBeUndefined();
  expect(await files.size('images/a.jpg')).toBeNull();
  expect(await files.list('images')).toEqual([]);
});

test('a write that does not fit says so and leaves no part behind', async () => {
  disk.fill(2);
  await expect(files.write('images/a.jpg', BYTES)).rejects.toMatchObject({ code: 'storageFull' });
  expect(disk.list()).toEqual([]);
});

test('another failed write is not blamed on space', async () => {
  faults.failAt(3);
  await expect(files.write('images/a.jpg', BYTES)).rejects.toThrow('I/O error');
});

test.each(['../x', '/x', 'images/../../x', 'images\\..\\x', ''])('the path "%s" is refused', async (path) => {
  await expect(files.write(path, BYTES)).rejects.toThrow('inside the storage');
  expect(disk.list()).toEqual([]);
});

test('iOS is told to leave every data folder out of its backups', async () => {
  await files.prepare();
  await files.write('other/a.jpg', BYTES);
  const folders = ['images', 'SQLite', 'other'].map((name) => disk.pathOf(document + name));
  expect([...disk.excludedFromBackup]).toEqual(isIos ? folders : []);
});

test('the sweep leaves only the stored data', async () => {
  await files.write('images/a.jpg', BYTES);
  LEFTOVERS.forEach((uri) => disk.write(uri, BYTES));
  imageCache.disk.add('a.jpg');
  imageCache.memory.add('a.jpg');

  await files.sweepTemporary();

  expect(disk.list()).toEqual([`${document}images/a.jpg`]);
  expect([...imageCache.disk, ...imageCache.memory]).toEqual([]);
});

test('a folder that cannot be swept does not spare the others', async () => {
  LEFTOVERS.forEach((uri) => disk.write(uri, BYTES));
  faults.failAt(1);
  await expect(files.sweepTemporary()).rejects.toThrow();
  expect(disk.list()).toHaveLength(1);
});
