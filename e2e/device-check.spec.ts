import { storedFiles } from '../dev/seed/stored-files';
import { expectAccessible } from './support/access';
import { expect, test } from './support/test';

test('Check this device passes in a browser, and leaves no file', async ({ page }) => {
  await page.goto('/settings');
  await expect(page.getByRole('switch', { name: 'Lock the app' })).toBeDisabled();
  await page.getByRole('button', { name: 'Check this device' }).click();
  await page.getByRole('button', { name: 'Start the check' }).click();

  const steps = page.getByRole('listitem');
  await expect(steps.last()).toContainText(/Delete the photoPassed · \d+\.\d\d s/);
  expect(await steps.filter({ hasNotText: 'Passed' }).allTextContents()).toEqual([
    expect.stringContaining('reminderSkipped'),
  ]);
  await expect(page.getByText('The app works on this device')).toBeVisible();
  await expectAccessible(page);
  expect(Object.keys(await storedFiles(page)).filter((path) => !path.startsWith('expo-sqlite/'))).toEqual([]);
});
