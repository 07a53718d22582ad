import { expect } from './test';

export const button = (page, name) => page.getByRole('button', { name, exact: true });

/** Taps Import and chooses files: paths, or `{ name, mimeType, buffer }`. */
export async function importFiles(page, files) {
  const choosing = page.waitForEvent('filechooser');
  await button(page, 'Import').click();
  await (await choosing).setFiles(files);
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
export function storedImages(page) {
  return page.evaluate(async () => {
    const folder = await (
      await navigator.storage.getDirectory()
    ).getDirectoryHandle('images', { create: true });
    const sizes = [];
    for await (const handle of folder.values()) {
      if (handle.kind !== 'file' || handle.name.includes('small')) continue;
      const { width, height } = await createImageBitmap(await handle.getFile());
      sizes.push({ width, height });
    }
    return sizes;
  });
}
