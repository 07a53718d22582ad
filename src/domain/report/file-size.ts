import { clamp } from '../geometry';
import { sumBy } from '../collections';
import { pagesOf, type Claim, type ClaimCase } from './claim';
import { AS_STORED, bytesAt, GRADES, LOWEST_LEGIBLE, USUAL_LUCK, type Grade } from './grades';

/** What a file takes besides its images, at most. A browser's cover is itself an image. */
const OVERHEAD = { file: 170_000, perCase: 14_000, perPage: 1000 };
/** Files are aimed this far under the limit, since an image's size is known only once it is encoded. */
const AIM = 0.97;

function overheadOf(cases: readonly ClaimCase[]): number {
  return sumBy(cases, (each) => OVERHEAD.perCase + each.pages.length * OVERHEAD.perPage);
}

function imageBytesOf(cases: readonly ClaimCase[], grade: Grade): number {
  return sumBy(pagesOf({ cases }), ({ image }) => bytesAt(grade, image));
}

/** The bytes that a limit leaves for the images. */
export function roomForImages({ cases }: Pick<Claim, 'cases'>, limit: number): number {
  return limit * AIM - OVERHEAD.file - overheadOf(cases);
}

export interface SizeForecast {
  bytes: number;
  /** False where even the lowest legible grade has no chance of meeting the limit. */
  mayFit: boolean;
}

export function forecastSize(claim: Claim, limit: number): SizeForecast {
  const room = roomForImages(claim, limit);
  const fewest = sumBy(
    pagesOf(claim),
    ({ image }) => image.fewestBytes ?? USUAL_LUCK * bytesAt(LOWEST_LEGIBLE, image),
  );
  const images = clamp(room, fewest, imageBytesOf(claim.cases, AS_STORED));
  return { bytes: OVERHEAD.file + overheadOf(claim.cases) + images, mayFit: fewest <= room };
}

/**
 * Splits between cases into the fewest files that are sure to fit, and spreads the cases so that their pages
 * keep the best grade. A case that is too large by itself gets a file of its own.
 */
export function splitClaim(claim: Claim, limit: number): Claim[] {
  const tightest = pack(claim.cases, LOWEST_LEGIBLE, limit);
  const parts =
    GRADES.map((grade) => pack(claim.cases, grade, limit)).find(({ length }) => length === tightest.length) ??
    tightest;
  if (parts.length <= 1) return [claim];
  return parts.map((cases, index) => ({ ...claim, cases, part: { number: index + 1, of: parts.length } }));
}

function pack(cases: readonly ClaimCase[], grade: Grade, limit: number): ClaimCase[][] {
  const parts: ClaimCase[][] = [];
  let room = -Infinity;
  for (const each of cases) {
    const bytes = overheadOf([each]) + imageBytesOf([each], grade);
    if (bytes > room) {
      parts.push([]);
      room = roomForImages({ cases: [] }, limit);
    }
    parts[parts.length - 1]?.push(each);
    room -= bytes;
  }
  return parts;
}
