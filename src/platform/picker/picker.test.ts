import { Linking } from 'react-native';

import { cropPicker } from '../../../test/native/crop-picker.fake';
import { codedError, isIos } from '../../../test/native/device';
import { disk } from '../../../test/native/disk.fake';
import { documentPicker } from '../../../test/native/document-picker.fake';
import { discardTemporary } from '../files/temporary';
import { lock } from '../lock';

import { picker } from '.';

const BYTES = Uint8Array.of(1, 2, 3, 4, 5);
const TEXTS = { title: 'Crop', confirm: 'Use photo', cancel: 'Cancel', loading: 'Loading' };
const STORED = { uri: `${disk.roots.document}images/a.jpg`, width: 3000, height: 4000 };

const named = (...names) => names.map((name) => ({ name, bytes: BYTES }));

test('a shot is a local file that is read in pieces and gone once released', async () => {
  cropPicker.shot = BYTES;
  const photo = await picker.phone.takePhoto();
  expect(photo).toMatchObject({ uri: expect.stringMatching(/^file:\/\/\/\w/), size: 5 });
  expect(photo.name).toMatch(/\.jpg$/);
  expect(await photo.read(3, 10)).toEqual(Uint8Array.of(4, 5));
  expect(cropPicker.calls[0].options.cropping).toBeUndefined();

  photo.release();
  photo.release();
  expect(disk.list()).toEqual([]);
});

test('many photos are picked at once', async () => {
  cropPicker.chosen = named(...Array.from({ length: 30 }, (_, index) => `IMG_${index}.HEIC`));
  const photos = await picker.pickPhotos(TEXTS);
  expect(photos).toHaveLength(30);
  photos.forEach((photo) => photo.release());
  expect(disk.list()).toEqual([]);
});

test('documents keep their names, and leave no second copy', async () => {
  documentPicker.chosen = named('영수증 #1 100%.PDF', 'b.png');
  const papers = await picker.pickFiles('papers');
  expect(papers.map(({ name }) => name)).toEqual(['영수증 #1 100%.PDF', 'b.png']);
  expect(await papers[0].read(0, 5)).toEqual(BYTES);
  papers.forEach((paper) => paper.release());
  expect(disk.list()).toEqual([]);
  expect(await picker.pickFiles('backup')).toHaveLength(1);
});

test('a document can still be read when a passphrase took minutes to type', async () => {
  documentPicker.chosen = named('backup.medclaim');
  const [backup] = await picker.pickFiles('backup');
  documentPicker.emptyInbox();
  expect(await backup.read(0, 5)).toEqual(BYTES);
});

test('a crop is free-form, neither shrunk nor stretched, and leaves its source alone', async () => {
  disk.write(STORED.uri, BYTES);
  cropPicker.crop = (bytes) => bytes.slice(2);
  const cropped = await picker.phone.crop(STORED, TEXTS);
  expect(cropped.size).toBe(3);

  const [{ options }] = cropPicker.calls;
  expect(options).toMatchObject({ freeStyleCropEnabled: true, cropperChooseText: 'Use photo' });
  expect([options.width, options.height]).toEqual(isIos ? [3000, 4000] : [undefined, undefined]);
  cropped.release();
  expect(disk.list()).toEqual([STORED.uri]);
});

test('cancelling gives an empty result', async () => {
  disk.write(STORED.uri, BYTES);
  cropPicker.crop = () => null;
  expect(await picker.phone.takePhoto()).toBeNull();
  expect(await picker.phone.crop(STORED, TEXTS)).toBeNull();
  expect(await picker.pickPhotos(TEXTS)).toEqual([]);
  expect(await picker.pickFiles('papers')).toEqual([]);
});

test('a denied camera is named, and the settings can be opened', async () => {
  cropPicker.cameraAllowed = false;
  await expect(picker.phone.takePhoto()).rejects.toMatchObject({ code: 'cameraDenied' });
  expect(lock.isSystemScreenOpen()).toBe(false);
  await picker.phone.openSettings();
  expect(Linking.openSettings).toHaveBeenCalled();
});

test('an unknown error is still a failure that can be told', async () => {
  cropPicker.chosen = Promise.reject(codedError('E_LOW_MEMORY_ERROR'));
  await expect(picker.pickPhotos(TEXTS)).rejects.toMatchObject({ code: 'pickFailed' });
});

test('a double tap opens one screen', async () => {
  cropPicker.shot = BYTES;
  const taps = [picker.phone.takePhoto(), picker.phone.takePhoto()];
  expect(lock.isSystemScreenOpen()).toBe(true);
  expect(await Promise.all(taps)).toEqual([expect.objectContaining({ size: 5 }), null]);
  expect(cropPicker.calls).toHaveLength(1);
});

test.each([STORED.uri, 'file:///storage/emulated/0/Pictures/a.jpg'])('%s is no copy to discard', (uri) => {
  disk.write(uri, BYTES);
  discardTemporary(uri);
  expect(disk.list()).toEqual([uri]);
});
