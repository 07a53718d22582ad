import sharp from 'sharp';
import { photograph, scan, toGrey } from '../../dev/papers/images';
import { makePaper } from '../../dev/papers/paper';
import { imageHash, isSameImage } from './image-hash';

const SIZE = { longSide: 800 };
const hashOf = async (image) => imageHash(await toGrey(image, 100_000));
const match = async (a, b) => isSameImage(await hashOf(a), await hashOf(b));

test.each([
  ['photo', photograph],
  ['scan', scan],
])('a %s matches itself when shrunk or encoded anew', async (_, take) => {
  const { jpeg } = await take(makePaper('hospital'), SIZE);
  expect(await match(jpeg, await sharp(jpeg).resize(517).jpeg({ quality: 40 }).toBuffer())).toBe(true);
  expect(await match(jpeg, await sharp(jpeg).webp().toBuffer())).toBe(true);
});

test('two photos of one form do not match', async () => {
  const paper = makePaper('hospital');
  const [a, b] = await Promise.all([1, 2].map((seed) => photograph({ ...paper, seed }, SIZE)));
  expect(await match(a.jpeg, b.jpeg)).toBe(false);
});

test('scans of two short receipts that differ only in their digits do not match', async () => {
  const a = await scan(makePaper('briefHospital', { treatmentDate: '2025-03-10', patientPaid: 8_400 }), SIZE);
  const b = await scan(
    makePaper('briefHospital', { treatmentDate: '2025-03-17', patientPaid: 21_700 }),
    SIZE,
  );
  expect(await match(a.jpeg, b.jpeg)).toBe(false);
});

test('an image smaller than the grid has a hash, which nothing but a hash matches', () => {
  const hash = imageHash({ width: 1, height: 1, pixels: Uint8Array.of(171) });
  expect(hash).toMatch(/^(ab)+$/);
  expect(isSameImage(hash, '')).toBe(false);
  expect(isSameImage(hash, 'z'.repeat(hash.length))).toBe(false);
});
