import { containsRect, toPixels } from '@/domain/geometry';
import { isSameImage } from '@/domain/image-hash';
import { turnBack, turnPage } from '@/domain/orientation';
import { boxesOf, cornersOfRect } from '@/domain/recognition';
import { images } from '@/platform/images';
import { recognizer } from '@/platform/recognizer';

import fixtures from '../../dev/fixture-recognizer/fixtures.json';
import { scan as renderPaper } from '../../dev/papers/images';
import { makePaper } from '../../dev/papers/paper';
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

describe('a 2D code pattern', () => {
  const createTextBox = (text, x, y, width) => ({
    text,
    corners: cornersOfRect({ x, y, width, height: 20 }),
  });
  let image, codeRect;

  beforeAll(async () => {
    image = await renderPaper(makePaper('prescription'), { longSide: 1400 });
    codeRect = toPixels(image.codes[0], image);
  });

  /** Scans `image` as if its only text were `title` and a total in the code's column, at `amountY`. */
  async function isCodeOutlined({ title, amountY }) {
    disk.write(URI, image.jpeg);
    mlKit.sees = () => [
      createTextBox(title, 300, 20, 200),
      createTextBox('합계', codeRect.x - 100, amountY, 40),
      createTextBox('12,300원', codeRect.x + 5, amountY, 60),
    ];
    const { idRegions } = await scanImage({ images, recognizer }, { ...image, uri: URI }, OPTIONS);
    return idRegions.some((region) => containsRect(region, image.codes[0]));
  }

  test('is outlined on a page of doubtful type', async () => {
    expect(await isCodeOutlined({ title: '매출전표', amountY: 700 })).toBe(true);
  });

  test('is not outlined on a page of doubtful type when it contains the amount', async () => {
    expect(await isCodeOutlined({ title: '매출전표', amountY: codeRect.y + 20 })).toBe(false);
  });

  test('is outlined on a prescription even when it contains an amount', async () => {
    expect(await isCodeOutlined({ title: '처방전', amountY: codeRect.y + 20 })).toBe(true);
  });
});
