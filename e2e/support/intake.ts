import sharp from 'sharp';

import { button, chooseFiles, press } from '../../dev/controls';
import { storedFiles } from '../../dev/seed/stored-files';
import { expect } from './test';

export const jpegFile = (name, buffer) => ({ name, mimeType: 'image/jpeg', buffer });

/** Taps Import and chooses files: paths, or `{ name, mimeType, buffer }`. */
export async function importFiles(page, files) {
  await chooseFiles(page, files, () => press(page, 'Import'));
}

/**
 * Takes photos from the home screen through the crop step and Review, and returns there.
 * `review(index)` runs on each Review screen before its Save.
 */
export async function importAndSave(page, files, review = async (_index) => {}) {
  await importFiles(page, files);
  for (const index of files.keys()) {
    await button(page, 'Use photo').click();
    await expect(button(page, 'Save')).toBeEnabled();
    await review(index);
    await button(page, 'Save').click();
  }
  await expect(button(page, 'Import')).toBeVisible();
}

export const dateField = (page, label) => page.getByRole('button', { name: `${label},` });

/** The size of each page in the app's storage, masked copies included and thumbnails not. */
export async function storedPageSizes(page) {
  const pages = Object.entries(await storedFiles(page)).filter(([path]) => /^images\/(?!.*small)/.test(path));
  const images = await Promise.all(pages.map(([, bytes]) => sharp(bytes).metadata()));
  return images.map(({ width, height }) => ({ width, height }));
}
