import { button } from '../dev/controls';
import { LedgerBuilder } from '../dev/seed/ledger-builder';
import { expectAccessible } from './support/access';
import { test } from './support/camera';
import { draftOf } from './support/drafts';
import { dateField, importFiles, storedPageSizes } from './support/intake';
import { expect } from './support/test';

test('acceptance check 2: a captured hospital receipt fills Review, and is kept nowhere else', async ({
  page,
  context,
}) => {
  const downloads = [];
  page.on('download', (download) => downloads.push(download));
  await context.grantPermissions(['camera']);
  await page.goto('/');

  await button(page, 'Capture').tap();
  await expect(button(page, 'Take photo')).toBeEnabled();
  const stream = await page
    .locator('video')
    .evaluateHandle((video: HTMLVideoElement) => video.srcObject as MediaStream);
  await button(page, 'Take photo').tap();
  await button(page, 'Use photo').tap();

  await expect(page.getByLabel('Institution name')).toHaveValue('새봄내과의원');
  await expect(page.getByLabel('Patient-paid amount')).toHaveValue('45,300');
  await expect(dateField(page, 'Treatment date')).toHaveText('Mar 10, 2025');
  await expect(dateField(page, 'Payment date')).toHaveText('Mar 10, 2025');
  expect(await stream.evaluate(({ active }) => active)).toBe(false);

  await button(page, 'Save').tap();
  await expect(page).toHaveURL('/');
  await expect(page.getByText('새봄내과의원')).toBeVisible();
  expect(downloads).toEqual([]);
  expect(await storedPageSizes(page)).toHaveLength(1);
});

test('a denied camera is explained, and Import still works', async ({ page }) => {
  await page.goto('/');
  await button(page, 'Capture').tap();
  await expect(page.getByText('The camera isn’t allowed')).toBeVisible();
  await expectAccessible(page);
  await button(page, 'Open settings').tap();
  await expect(page.getByRole('dialog')).toContainText('set Camera to Allow');
  await button(page, 'Cancel').tap();

  await importFiles(page, ['samples/hospital-receipt.jpg']);
  await expect(button(page, 'Use photo')).toBeVisible();
});

test('a blurred photo says so, and Retake replaces it', async ({ page, context, openWith }) => {
  const blurred = await draftOf('briefHospital');
  blurred.reading.legibility = 'blurred';
  await context.grantPermissions(['camera']);
  await openWith(new LedgerBuilder(), { path: '/capture', drafts: [blurred] });
  await expect(page.getByText('The photo is too blurred to read')).toBeVisible();
  const before = await storedPageSizes(page);

  await button(page, 'Retake').tap();
  await expect(button(page, 'Take photo')).toBeEnabled();
  await expectAccessible(page);
  await button(page, 'Take photo').tap();
  await expect(button(page, 'Use photo')).toBeVisible();
  const after = await storedPageSizes(page);
  expect(after).toHaveLength(1);
  expect(after).not.toEqual(before);
});
