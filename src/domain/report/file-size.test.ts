import fc from 'fast-check';

import { LedgerBuilder } from '../../../dev/seed/ledger-builder';
import { claimOf, PHOTO } from '../../../test/support/claims';
import { sumBy } from '../collections';
import { addDays } from '../dates';
import { pagesOf } from './claim';
import { forecastSize, roomForImages, splitClaim } from './file-size';
import { AS_STORED, ByteBudget, bytesAt, GRADES, LOWEST_LEGIBLE, MEGABYTE } from './grades';

const LIMIT = 10 * MEGABYTE;

function claimWith(pageCounts, image = PHOTO) {
  const builder = new LedgerBuilder();
  pageCounts.forEach((count, day) => {
    for (let page = 0; page < count; page++) builder.add({ treatmentDate: addDays('2025-01-01', day) });
  });
  return claimOf(builder, () => ({ ...image }));
}

/** Grants and settles in turn, where each image comes out at `luck` times its estimate. */
function spend(images, room, luck) {
  const budget = new ByteBudget(images, room);
  return images.map((image) => {
    const grade = budget.grant(image);
    const bytes = bytesAt(grade, image) * (grade === AS_STORED ? 1 : luck);
    budget.settle(image, grade, bytes);
    return { grade, bytes };
  });
}

test('a few photos go in as they are, thirty are shrunk into one file, and a hundred are not', () => {
  const forecast = (photos) => forecastSize(claimWith(Array(photos).fill(1)), LIMIT);
  expect(forecast(3).bytes / MEGABYTE).toBeCloseTo(2.2, 1);
  expect(forecast(30)).toEqual({ bytes: 9.7 * MEGABYTE, mayFit: true });
  expect(forecast(100).mayFit).toBe(false);
  expect(forecast(100).bytes).toBeGreaterThan(LIMIT);
});

test('a measured size overrules the estimate', () => {
  expect(forecastSize(claimWith(Array(30).fill(1), { ...PHOTO, fewestBytes: 400_000 }), LIMIT).mayFit).toBe(
    false,
  );
});

test('what the first pages save goes to the later ones', () => {
  const images = pagesOf(claimWith([30])).map(({ image }) => image);
  const rank = (luck) => GRADES.indexOf(spend(images, 9 * MEGABYTE, luck)[5].grade);
  expect(rank(0.65)).toBeLessThan(rank(1));
  expect(spend(images, 20 * MEGABYTE, 1).every(({ grade }) => grade === AS_STORED)).toBe(true);
  expect(spend(images, 0, 1).every(({ grade }) => grade === LOWEST_LEGIBLE)).toBe(true);
});

test('images stay within any room that the lowest grade would', () => {
  const side = fc.integer({ min: 300, max: 2600 });
  const images = fc.array(
    fc.record({ width: side, height: side, bytes: fc.integer({ min: 20_000, max: 2e6 }) }),
    { maxLength: 40 },
  );
  const between = (min, max) => fc.double({ min, max, noNaN: true });
  const property = fc.property(images, between(1.001, 4), between(0.4, 1), (all, slack, luck) => {
    const room = slack * sumBy(all, (image) => bytesAt(LOWEST_LEGIBLE, image));
    expect(sumBy(spend(all, room, luck), ({ bytes }) => bytes)).toBeLessThanOrEqual(room);
  });
  fc.assert(property, { seed: 1 });
});

test('a split keeps every case whole and in order, and only a lone case is ever over the limit', () => {
  const pageCounts = fc.array(fc.integer({ min: 1, max: 9 }), { minLength: 1, maxLength: 15 });
  const property = fc.property(pageCounts, fc.integer({ min: 1, max: 10 }), (counts, megabytes) => {
    const claim = claimWith(counts);
    const parts = splitClaim(claim, megabytes * MEGABYTE);
    const fits = (cases) =>
      sumBy(pagesOf({ cases }), ({ image }) => bytesAt(LOWEST_LEGIBLE, image)) <=
      roomForImages({ cases }, megabytes * MEGABYTE);

    expect(parts.flatMap(({ cases }) => cases)).toEqual(claim.cases);
    expect(parts.filter(({ cases }) => cases.length > 1 && !fits(cases))).toEqual([]);
    const isWhole = fits(claim.cases) || counts.length === 1;
    expect(parts.map(({ part }) => part)).toEqual(
      isWhole ? [null] : parts.map((_, index) => ({ number: index + 1, of: parts.length })),
    );
  });
  fc.assert(property, { seed: 1, numRuns: 40 });
});

test('a split spreads the cases, instead of filling the first file at the lowest grade', () => {
  const [first, second, ...more] = splitClaim(claimWith(Array(40).fill(1)), LIMIT);
  expect(more).toEqual([]);
  expect(first.cases.length / second.cases.length).toBeLessThan(1.5);
});
