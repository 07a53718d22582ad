import { readFile } from 'node:fs/promises';
import sharp from 'sharp';

import { cropInPixels } from '@/platform/images/pixels';

import { downloadFrom, press } from '../../dev/controls';
import { readPdf } from '../../test/support/read-pdf';

/** The `{ name, bytes }` of the file that `act` downloads. */
export async function downloadedFile(page, act) {
  const download = await downloadFrom(page, act);
  return { name: download.suggestedFilename(), bytes: await readFile(await download.path()) };
}

/** Presses a button, and gives the `{ name, bytes, pages, jpegs }` of the PDF that follows. */
export async function downloadedPdf(page, name = 'Generate PDF') {
  const file = await downloadedFile(page, () => press(page, name));
  return { ...file, ...(await readPdf(file.bytes)) };
}

/** The lightest pixel, from 0 to 255, in a part of an image that is given in fractions. Paint is under 60. */
export async function lightestIn(jpeg, part) {
  const { x: left, y: top, width, height } = cropInPixels(await sharp(jpeg).metadata(), part);
  const pixels = await sharp(jpeg).extract({ left, top, width, height }).greyscale().raw().toBuffer();
  return pixels.reduce((lightest, pixel) => Math.max(lightest, pixel));
}
