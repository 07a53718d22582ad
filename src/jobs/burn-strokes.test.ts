import fc from 'fast-check';

import { toPixels } from '@/domain/geometry';
import { isCovered } from '@/domain/masking/coverage';
import { coverRegions } from '@/domain/masking/strokes';
import { skia } from '@/platform/skia';

import { brightestIn, whiteJpeg } from '../../test/support/pixels';
import { burnStrokes } from './burn-strokes';

const SIZE = { width: 300, height: 400 };
/** JPEG leaves black a little short of black at an edge. */
const OPAQUE = 48;

const fraction = (min, max) => fc.integer({ min: min * 1000, max: max * 1000 }).map((value) => value / 1000);
const regions = fc.record({
  x: fraction(0, 0.7),
  y: fraction(0, 0.8),
  width: fraction(0.02, 0.3),
  height: fraction(0.01, 0.2),
});

let burn;
beforeAll(async () => {
  const [module, { bytes }] = await Promise.all([skia.load(), whiteJpeg(SIZE.width, SIZE.height)]);
  burn = (strokes, jpeg = bytes) => burnStrokes(module, jpeg, strokes);
});

test('"Cover all" makes every pixel of a region opaque, and leaves the rest of the page', () => {
  const property = fc.property(regions, (region) => {
    const strokes = coverRegions([region], SIZE);
    const masked = burn(strokes);
    expect(isCovered(region, strokes, SIZE)).toBe(true);
    expect(brightestIn(masked, region)).toBeLessThan(OPAQUE);
    expect(brightestIn(masked, { x: 0, y: 0, width: 1, height: 1 })).toBe(255);
  });
  fc.assert(property, { seed: 1, numRuns: 25 });
});

test('a region counts as covered only where the masked copy shows none of it', () => {
  const region = { x: 0.4, y: 0.48, width: 0.2, height: 0.04 };
  const point = fc.record({ x: fraction(0.3, 0.7), y: fraction(0.45, 0.55) });
  const stroke = fc.record({
    points: fc.array(point, { minLength: 1, maxLength: 6 }),
    width: fraction(0.02, 0.15),
  });
  const samples = fc.sample(fc.array(stroke, { minLength: 1, maxLength: 3 }), { seed: 1, numRuns: 60 });

  const covering = samples.filter((strokes) => isCovered(region, strokes, SIZE));
  expect(covering.length).toBeGreaterThan(5);
  expect(covering.length).toBeLessThan(55);
  for (const strokes of covering) expect(brightestIn(burn(strokes), region)).toBeLessThan(OPAQUE);
});

test('a gap of a few pixels between two strokes leaves a region exposed', () => {
  const region = { x: 0.2, y: 0.45, width: 0.6, height: 0.1 };
  const across = (y, pixels) => ({
    points: [
      { x: 0, y },
      { x: 1, y },
    ],
    width: pixels / SIZE.width,
  });
  const half = toPixels(region, SIZE).height / 2;
  expect(isCovered(region, [across(0.47, half + 6), across(0.53, half + 6)], SIZE)).toBe(true);
  expect(isCovered(region, [across(0.46, half + 6), across(0.53, half + 6)], SIZE)).toBe(false);
});

test('a damaged image gives no copy', () => {
  expect(() => burn([], new Uint8Array([1, 2, 3]))).toThrow('imageUnreadable');
});
