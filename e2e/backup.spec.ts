import { readFile } from 'node:fs/promises';

import { chooseFiles, press } from '../dev/controls';
import { LedgerBuilder } from '../dev/seed/ledger-builder';
import { storedFiles } from '../dev/seed/stored-files';
import { expectAccessible } from './support/access';
import { downloadedFile } from './support/downloads';
import { storedImages } from './support/storage';
import { expect, test } from './support/test';

const PASSPHRASE = '봄날의 곰 사탕 세 개';
const ODD_NAMES = ['<img src=x>', "'; DROP TABLE people", '../x', '👩‍⚕️🏥', '가'.repeat(200)];

async function choose(page, buffer, control = 'Choose backup file') {
  const file = { name: '백업.medclaim', mimeType: 'application/octet-stream', buffer };
  await chooseFiles(page, file, () => press(page, control));
}

async function open(page, passphrase) {
  await page.getByLabel('Passphrase', { exact: true }).fill(passphrase);
  await press(page, 'Open backup');
}

async function expectTold(page, title) {
  await expect(page.getByRole('heading', { name: title })).toBeVisible();
  await press(page, 'OK');
}

test('a backup brings back everything that Delete all data removed', async ({ page, openWith }) => {
  const builder = new LedgerBuilder();
  ODD_NAMES.forEach((institutionName, day) =>
    builder.add({ institutionName, treatmentDate: `2025-03-2${5 - day}` }),
  );
  await page.setViewportSize({ width: 390, height: 1800 });
  await openWith(builder);
  const images = await storedImages(page);

  await expect(page.getByText('A new phone gets them only through a backup file.')).toBeVisible();
  await press(page, 'Back up');
  await page.getByLabel('Passphrase', { exact: true }).fill('short');
  await press(page, 'Make backup');
  await expect(page.getByRole('alert')).toHaveText('Use at least 10 characters.');
  await page.getByLabel('Passphrase', { exact: true }).fill(PASSPHRASE);
  await press(page, 'Make backup');
  await expect(page.getByRole('alert')).toHaveText('The two passphrases differ.');
  await expectAccessible(page);
  await page.getByLabel('Passphrase again').fill(PASSPHRASE);
  const { name, bytes: backup } = await downloadedFile(page, () => page.keyboard.press('Enter'));
  expect(name).toMatch(/^Medical Expense Claim \d{4}-\d\d-\d\d\.medclaim$/);
  await press(page, 'Yes, it’s saved');
  await press(page, 'Settings');
  await expect(page.getByText(/^Last backup: /)).toBeVisible();

  const holding = async (text) =>
    Object.values(await storedFiles(page)).filter((bytes) => bytes.includes(text));
  expect(await holding(ODD_NAMES[0])).toHaveLength(1);
  await press(page, 'Delete all data');
  await press(page, 'Delete everything');
  await expectTold(page, 'All data was deleted');
  await expect(page.getByText('No receipts yet')).toBeVisible();
  expect(await holding(ODD_NAMES[0])).toHaveLength(0);
  expect(Object.keys(await storedFiles(page)).filter((path) => !path.startsWith('expo-sqlite/'))).toEqual([]);

  await press(page, /Restore/);
  await choose(page, await readFile('samples/prescription.jpg'));
  await expectTold(page, 'This file is not a backup');
  await choose(page, backup.subarray(0, -100));
  await open(page, PASSPHRASE);
  await expectTold(page, 'This backup is cut short or altered');
  await choose(page, backup, /Choose another file/);
  await open(page, 'another passphrase');
  await expect(page.getByRole('alert')).toContainText('This is not the backup’s passphrase.');
  await expectAccessible(page);
  await open(page, PASSPHRASE.normalize('NFD'));
  await expect(page.getByRole('main').last()).toContainText('Documents5Cases5People1');
  expect(await storedImages(page)).toEqual({});

  await press(page, 'Restore');
  await expectTold(page, 'The backup is restored');
  for (const name of ODD_NAMES) await expect(page.getByText(name, { exact: true })).toBeVisible();
  expect(await storedImages(page)).toEqual(images);
});
