import { act, fireEvent, screen, waitFor } from 'expo-router/testing-library';
import { fireGestureHandler, getByGestureTestId } from 'react-native-gesture-handler/jest-utils';

import { toFractions } from '@/domain/geometry';

import { idealPage, makePaper } from '../dev/papers/paper';
import { placesOf } from '../dev/papers/sheet';
import { cropPicker } from './native/crop-picker.fake';
import { mlKit } from './native/ml-kit.fake';
import { printService } from './native/print.fake';
import { shareSheet } from './native/sharing.fake';
import { press, renderApp } from './support/app';
import { brightestIn, whiteJpeg } from './support/pixels';
import { readPdf } from './support/read-pdf';

const ID_NUMBER = '900101-1234567';
const VISIT = {
  institutionName: '새봄내과의원',
  patientName: '김하늘',
  treatmentDate: '2025-03-10',
  patientPaid: 45_300,
};
const FRAME = { x: 0, y: 0, width: 400, height: 600 };

/** Nothing is laid out here, so every view that asks is told a size. */
function layOut() {
  for (const view of screen.root.findAll(({ type, props }) => type === 'View' && props.onLayout)) {
    fireEvent(view, 'layout', { nativeEvent: { layout: FRAME } });
  }
}

test('a receipt and a prescription go through Import, Review, Mask and Export to the share sheet', async () => {
  const papers = [
    makePaper('briefHospital', VISIT),
    makePaper('briefPrescription', { ...VISIT, idNumber: ID_NUMBER }),
  ];
  const pages = papers.map(idealPage);
  const photos = await Promise.all(pages.map(({ width, height }) => whiteJpeg(width, height)));
  cropPicker.chosen = photos.map(({ bytes }, index) => ({ name: `IMG_${index}.JPG`, bytes }));
  mlKit.sees = () => pages[mlKit.calls.length - 1].boxes;

  renderApp();
  await press('Import');
  await press(/Photo library/);
  await press(/Skip cropping/);
  await screen.findByDisplayValue('45,300');
  await press('Save');

  await screen.findByText('2 of 2');
  await press('Mask ID numbers');
  await screen.findByLabelText('Brush size');
  await act(async () => layOut());
  await screen.findByLabelText('The page to paint on');
  fireGestureHandler(
    getByGestureTestId('brush'),
    [150, 150, 250, 250].map((x) => ({ x, y: FRAME.height / 2 })),
  );
  await screen.findByRole('button', { name: 'Undo', disabled: false });
  await press('Cover all');
  await screen.findByText('ID number masked');
  await press('Save');
  await waitFor(() => expect(screen).toHavePathname('/capture'));
  await press('Save');

  await press('Export');
  await press('Generate PDF');
  await waitFor(() => expect(shareSheet.shared).toHaveLength(1));
  expect(printService.jobs[0].html).toContain('₩45,300');

  const { jpegs } = await readPdf(shareSheet.shared[0].bytes);
  const { sheet } = papers[1];
  const number = toFractions(placesOf(sheet, ID_NUMBER)[0], sheet);
  const middle = { x: 0.45, y: 0.495, width: 0.1, height: 0.01 };
  const isPainted = (jpeg) => [number, middle].map((region) => brightestIn(jpeg, region) < 60);
  expect(jpegs.map(isPainted)).toEqual([
    [false, false],
    [true, true],
  ]);
});
