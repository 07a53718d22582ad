import { isSameImage } from '@/domain/image-hash';
import { turnBack, turnPage } from '@/domain/orientation';
import { boxesOf } from '@/domain/recognition';
import { images } from '@/platform/images';
import { recognizer } from '@/platform/recognizer';

import fixtures from '../../dev/fixture-recognizer/fixtures.json';
import { disk } from '../../test/native/disk.fake';
import { mlKit } from '../../test/native/ml-kit.fake';
import { darkCornerOf, markedImage } from '../../test/support/marked-image';
import { prepareImage, scanImage } from './scan';

const URI = `${disk.roots.document}photo.jpg`;
const OPTIONS = { today: '2025-04-01', excludedWords: [] };

const PRESCRIPTION = { width: 1300, height: 560, boxes: boxesOf(fixtures[1]) };

async function scanLying(turn, signal) {
  disk.write(URI, markedImage('JPEG', PRESCRIPTION));
  const { bytes, ...size } = await prepareImage({ images }, URI, { turn });
  disk.write(URI, bytes);
  return scanImage({ images, recognizer }, { uri: URI, ...size }, { ...OPTIONS, signal });
}

function scanPrescription(turn) {
  mlKit.sees = () => turnPage(PRESCRIPTION, turn).boxes;
  return scanLying(turn);
}

test('an ID number is outlined, and its digits go no further', async () => {
  const scan = await scanPrescription(0);
  expect(scan.upright).toBeNull();
  expect(scan.reading.fields.type.value).toBe('prescription');
  expect(scan.idRegions.map(({ kind }) => kind)).toEqual(['number']);
  expect(JSON.stringify(scan)).not.toMatch(/900101|1234567/);
});

test('a paper gives the same result any way up, and comes back upright', async () => {
  const { reading, idRegions, imageHash } = await scanPrescription(0);
  for (const turn of [90, 180, 270]) {
    const scan = await scanPrescription(turn);
    expect(scan.turn).toBe(turnBack(turn));
    expect(darkCornerOf(scan.upright.bytes)).toBe('top left');
    expect(scan.reading.fields.treatmentDate.value).toBe('2025-03-10');
    expect(scan.reading.boxes.map(({ text }) => text)).toEqual(reading.boxes.map(({ text }) => text));
    expect(scan.idRegions[0].x).toBeCloseTo(idRegions[0].x);
    expect(scan.idRegions[0].y).toBeCloseTo(idRegions[0].y);
    expect(isSameImage(scan.imageHash, imageHash)).toBe(true);
  }
});

test('a recognizer that fails is not taken for a page without text, and the image stays', async () => {
  mlKit.sees = () => Promise.reject(new Error('out of memory'));
  await expect(scanLying(0)).rejects.toThrow('Text recognition failed');
  expect(disk.list()).toContain(URI);
});

test('a cancelled scan is not taken for a page without text', async () => {
  const controller = new AbortController();
  controller.abort();
  await expect(scanLying(0, controller.signal)).rejects.toMatchObject({ code: 'cancelled' });
});
