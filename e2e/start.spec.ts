import { makePaper } from '../dev/papers/paper';
import { LedgerBuilder } from '../dev/seed/ledger-builder';
import { seedPage } from '../dev/seed/pages';
import { plant } from '../dev/seed/plant';
import { storedData } from '../dev/seed/stored-data';
import { storedFiles } from '../dev/seed/stored-files';
import { expectAccessible } from './support/access';
import { expect, test } from './support/test';

const ELSEWHERE = 'The app is open in another tab';

test('a second tab waits for the first, and a reload never does', async ({ page, context }) => {
  await page.addInitScript(() => {
    const { persist } = StorageManager.prototype;
    navigator.storage.persist = () => (window.askedToPersist = persist.call(navigator.storage));
  });
  await page.goto('/no/such/page');
  await page.getByRole('button', { name: 'Go to Cases' }).click();
  await expect(page.getByText('No receipts yet')).toBeVisible();
  expect(await page.evaluate(() => 'askedToPersist' in window)).toBe(true);

  for (let reloads = 0; reloads < 3; reloads++) {
    await page.reload();
    expect(await page.getByRole('main').textContent()).toContain('No receipts yet');
  }

  const second = await context.newPage();
  await second.goto('/');
  await expect(second.getByText(ELSEWHERE)).toBeVisible();
  await page.close();
  await expect(second.getByText('No receipts yet')).toBeVisible();
});

test('a damaged database is left as it is, and its photos can be reviewed again', async ({
  page,
  server,
}) => {
  const builder = new LedgerBuilder();
  builder.add();
  const seeded = await seedPage(makePaper('briefHospital'));
  const { database, files } = await storedData(builder.ledger, () => seeded);
  await plant(page, server.url, { database: database.slice(0, 8192), files });
  const before = await storedFiles(page);

  await page.goto('/');
  await expect(page.getByText('Your saved data is damaged')).toBeVisible();
  await expectAccessible(page);
  await page.getByRole('button', { name: 'Restore a backup' }).click();
  await expect(page.getByRole('button', { name: 'Choose backup file' })).toBeVisible();
  await page.getByRole('button', { name: 'Back', exact: true }).click();
  expect(await storedFiles(page)).toEqual(before);

  await page.getByRole('button', { name: 'Start again from the photos' }).click();
  await page.getByRole('button', { name: 'Start again', exact: true }).click();
  await page.getByRole('button', { name: 'OK' }).click();
  await expect(page.getByText(/1 .*waiting/)).toBeVisible();
});

test('a change that does not fit says that storage is full, and works once there is room', async ({
  page,
  openWith,
  server,
}) => {
  const builder = new LedgerBuilder();
  builder.add();
  await openWith(builder);
  const devTools = await page.context().newCDPSession(page);
  await devTools.send('Storage.overrideQuotaForOrigin', { origin: server.url, quotaSize: 1 });
  const later = page.getByRole('button', { name: 'Later' });
  await later.click();
  await expect(page.getByText('Storage is full')).toBeVisible();

  await devTools.send('Storage.overrideQuotaForOrigin', { origin: server.url });
  await page.getByRole('button', { name: 'OK' }).click();
  await later.click();
  await expect(later).toBeHidden();
});
