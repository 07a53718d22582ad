import sharp from 'sharp';

import { DEFAULT_EXCLUDED_WORDS } from '@/domain/reading/excluded-words';

import { assortedPaper, type Assortment } from '../papers/assortment';
import { photograph, type PaperImage } from '../papers/images';
import type { Paper } from '../papers/paper';
import { Random } from '../papers/random';
import type { ScannedImage } from '../read/page';
import type { Scanner } from '../read/scanner';
import { exportPage } from './export-page';
import { checkExported, checkOutlines } from './id-checks';
import { jpegsIn } from './pdf-images';
import { checkReceipt, checkSupporting } from './reading-checks';
import type { Check } from './tally';

/** One made-up paper, photographed, read and marked. */
export interface Trial {
  jpeg: Uint8Array;
  scanned: ScannedImage;
  checks: Check[];
}

/** A day soon after the made-up papers' dates, so that the figures don't change with the clock. */
export const READING = { today: '2025-06-01', excludedWords: DEFAULT_EXCLUDED_WORDS };
const TURNED_SHARE = 0.2;

async function checkMasking(scanner: Scanner, { facts }: Paper, photo: PaperImage, scanned: ScannedImage) {
  const outlines = checkOutlines(photo, scanned);
  if (!facts.idNumber || !outlines[0].holds) return outlines;
  const jpegs = await jpegsIn(await exportPage(scanned.stored, scanned.idRegions));
  const images = await Promise.all(jpegs.map((jpeg) => scanner.scan(jpeg, READING)));
  return [...outlines, checkExported(facts.idNumber, photo, images)];
}

export async function runTrial(scanner: Scanner, assortment: Assortment, seed: number): Promise<Trial> {
  const paper = assortedPaper(assortment, seed);
  const photo = await photograph(paper);
  const random = new Random(seed, `turn among ${assortment}`);
  const jpeg = random.chance(TURNED_SHARE)
    ? await sharp(photo.jpeg)
        .rotate(random.pick([90, 180, 270]))
        .jpeg({ quality: 95 })
        .toBuffer()
    : photo.jpeg;
  const scanned = await scanner.scan(jpeg, READING);
  const check = {
    receipts: () => checkReceipt(paper.truth, scanned),
    supporting: () => checkSupporting(paper.truth, scanned),
    idNumbers: () => checkMasking(scanner, paper, photo, scanned),
  }[assortment];
  return { jpeg, scanned, checks: await check() };
}
