import sharp from 'sharp';

import { localDay } from '@/domain/dates';
import { findIdNumbers } from '@/domain/masking/find-id-numbers';
import { DEFAULT_EXCLUDED_WORDS } from '@/domain/reading/excluded-words';
import { readPaper } from '@/domain/reading/read-paper';

import { scan } from '../papers/images';
import { idealPage, type Paper } from '../papers/paper';
import type { SeedPage } from './stored-data';

/** A made-up paper as the app would have stored it, without running a recognizer. */
export async function seedPage(paper: Paper, image = scan(paper)): Promise<SeedPage> {
  const { jpeg, width, height, idNumbers, codes } = await image;
  const today = localDay(Date.now());
  const { redacted } = findIdNumbers(idealPage(paper), today);
  return {
    jpeg,
    width,
    height,
    thumbnail: await sharp(jpeg).resize(300).jpeg().toBuffer(),
    reading: readPaper(redacted, { today, excludedWords: DEFAULT_EXCLUDED_WORDS }),
    idRegions: [
      ...idNumbers.map((rect) => ({ ...rect, kind: 'number' as const, dismissed: false })),
      ...codes.map((rect) => ({ ...rect, kind: 'code' as const, dismissed: false })),
    ],
  };
}
