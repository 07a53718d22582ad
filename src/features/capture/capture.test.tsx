import { fireEvent, screen } from 'expo-router/testing-library';
import { Linking } from 'react-native';

import { cropPicker } from '../../../test/native/crop-picker.fake';
import { disk } from '../../../test/native/disk.fake';
import { mlKit } from '../../../test/native/ml-kit.fake';
import { launch, press, quit, renderApp, saveReceipt } from '../../../test/support/app';
import { withExif } from '../../../test/support/marked-image';
import { photoOf, strayFiles } from '../../../test/support/seen-paper';

const FACTS = { institutionName: '새봄내과의원', patientPaid: 45_300 };

test('acceptance check 2: a captured hospital receipt fills Review, and the photo library gains no image', async () => {
  cropPicker.shot = withExif(photoOf('briefHospital', FACTS), { orientation: 1, note: 'GPS 37.56' });
  renderApp();
  await press('Capture');
  await press('Crop or rotate');

  expect(await screen.findByLabelText('Institution name')).toHaveDisplayValue('새봄내과의원');
  expect(screen.getByLabelText('Patient-paid amount')).toHaveDisplayValue('45,300');
  expect(screen.getByLabelText('Treatment date, Mar 10, 2025')).toBeVisible();
  expect(screen.getByLabelText('Payment date, Mar 10, 2025')).toBeVisible();
  await press('Save');
  await screen.findByRole('button', { name: 'Export' });

  expect(cropPicker.calls).toMatchObject([
    { screen: 'camera', options: { mediaType: 'photo' } },
    { screen: 'cropper', options: { freeStyleCropEnabled: true, cropperChooseText: 'Use photo' } },
  ]);
  const stored = disk.list(`${disk.roots.document}images`);
  expect(stored).toEqual([expect.any(String), expect.any(String)]);
  expect(mlKit.calls.at(-1)).toEqual({ uri: stored.find((uri) => !uri.includes('small')), script: 'Korean' });
  expect(stored.filter((uri) => Buffer.from(disk.read(uri)).includes('GPS'))).toEqual([]);
  expect(strayFiles()).toEqual([]);
});

test('a denied camera leads to the settings, and Import still works', async () => {
  cropPicker.cameraAllowed = false;
  cropPicker.chosen = ['a.jpg', 'b.jpg'].map((name) => ({ name, bytes: photoOf('briefHospital') }));
  renderApp();
  await press('Capture');
  await screen.findByText('The camera isn’t allowed');
  await press('Open settings');

  await press('Import');
  await press(/Photo library/);
  await screen.findByText('1 of 2');
  expect(Linking.openSettings).toHaveBeenCalledTimes(1);
});

test('on full storage neither the shot nor what was typed is lost', async () => {
  cropPicker.shot = photoOf('briefHospital');
  renderApp();
  await screen.findByText('No receipts yet');
  disk.fill();
  await press('Capture');
  await screen.findByText('Storage is full');
  disk.makeRoom();
  await press('Try again');
  await press('Use photo');

  const amount = await screen.findByLabelText('Patient-paid amount');
  disk.fill();
  fireEvent.changeText(amount, '7,700');
  await press('Save');
  await screen.findByText('Storage is full');
  disk.makeRoom();
  await press('OK');
  await press('Save');
  expect(await screen.findAllByText('₩7,700')).not.toEqual([]);
  // The failed write left an empty file, for the sweep at the next launch.
  expect(strayFiles().filter((uri) => disk.read(uri).length > 0)).toEqual([]);
});

test('a slow reading can be left for typing, and a later one keeps what was typed', async () => {
  cropPicker.shot = photoOf('briefHospital', FACTS);
  const lines = mlKit.sees();
  let finish;
  const reading = new Promise((resolve) => (finish = resolve));
  mlKit.sees = () => reading;
  renderApp();
  await press('Capture');
  await press('Use photo');
  await press('Fill in by hand');
  fireEvent.changeText(await screen.findByLabelText('Institution name'), '직접 쓴 이름');
  expect(screen.getByText('Check for ID numbers')).toBeVisible();

  finish(lines);
  await press('Read it now');
  await screen.findByDisplayValue('45,300');
  expect(screen.getByLabelText('Institution name')).toHaveDisplayValue('직접 쓴 이름');
});

test('a saved document is corrected', async () => {
  const app = await launch();
  const { id } = await saveReceipt(app);
  await quit(app);

  renderApp(`/document/${id}`);
  fireEvent.changeText(await screen.findByLabelText('Patient-paid amount'), '１２３００원');
  await screen.findByDisplayValue('１２３００원');
  await press('Save');
  expect(await screen.findAllByText('₩12,300')).not.toEqual([]);
});
