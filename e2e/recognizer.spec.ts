import sharp from 'sharp';

import { button } from '../dev/controls';
import { paperFile } from '../dev/papers/images';
import { storedFiles } from '../dev/seed/stored-files';
import { importFiles, jpegFile } from './support/intake';
import { expect, test } from './support/test';

test('all eight EXIF orientations are stored upright, with no metadata', async ({ page }) => {
  const dark = { create: { width: 40, height: 20, channels: 3, background: 'black' } };
  const marked = await sharp(dark).extend({ right: 80, bottom: 60, background: 'white' }).jpeg().toBuffer();
  // What undoes each orientation: a mirror, and then a turn.
  const undoings = [
    [false, 0],
    [true, 0],
    [false, 180],
    [true, 180],
    [true, 270],
    [false, 270],
    [true, 90],
    [false, 90],
  ];
  const photos = undoings.map(async ([mirror, turn], index) => {
    const asShot = sharp(await sharp(marked).flop(mirror).toBuffer()).rotate(turn);
    return jpegFile(`${index}.jpg`, await asShot.withMetadata({ orientation: index + 1 }).toBuffer());
  });
  await page.goto('/');
  await importFiles(page, await Promise.all(photos));
  await expect(button(page, 'Skip cropping for all 8')).toBeVisible();

  const stored = Object.entries(await storedFiles(page)).filter(([path]) =>
    /^images\/(?!.*small)/.test(path),
  );
  expect(stored).toHaveLength(8);
  for (const [, bytes] of stored) {
    const { width, height, exif } = await sharp(bytes).metadata();
    const [topLeft] = await sharp(bytes).raw().toBuffer();
    expect({ width, height, exif, isDark: topLeft < 50 }).toEqual({ width: 120, height: 80, isDark: true });
  }
});

test('a page is read after the recognizer has crashed, and a poor photo is called one', async ({ page }) => {
  const { buffer } = await paperFile('briefHospital', { patientPaid: 45_300 });
  await page.goto('/');
  const started = page.waitForEvent('worker', (worker) => worker.url().endsWith('/page.worker.js'));
  const crashed = started.then(async (worker) => {
    const closed = new Promise((resolve) => worker.once('close', resolve));
    await worker.evaluate(() => void setTimeout(() => reportError(new RangeError('Out of memory'))));
    await closed;
  });
  await importFiles(page, [
    jpegFile('sharp.jpg', buffer),
    jpegFile('small.jpg', await sharp(buffer).resize(150).toBuffer()),
    jpegFile('blurred.jpg', await sharp(buffer).blur(6).toBuffer()),
  ]);
  await crashed;
  await button(page, 'Skip cropping for all 3').tap();
  await expect(page.getByLabel('Patient-paid amount')).toHaveValue('45,300');

  for (const verdict of [/too small/, /blurred/]) {
    await button(page, 'More').tap();
    await page.getByRole('button', { name: 'Skip for now' }).tap();
    await expect(page.getByText(verdict)).toBeVisible();
  }
});
