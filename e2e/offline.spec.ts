import { button } from '../dev/controls';
import { serveFolder } from '../scripts/server';
import { test } from './support/camera';
import { downloadedPdf } from './support/downloads';
import { expect } from './support/test';

test.use({ serviceWorkers: 'allow', permissions: ['camera'] });

test('acceptance check 10: with the network off, a reload, capture, edit, mask and export all work', async ({
  page,
  context,
}) => {
  await page.goto('/');
  await expect.poll(() => page.evaluate(() => navigator.serviceWorker.controller?.state)).toBe('activated');
  await context.setOffline(true);
  // Also for workers, and for whatever the browser's ordinary cache would have answered.
  await context.route('**', (route) => route.abort('internetdisconnected'));
  await expect(page.evaluate(() => fetch('/not-kept'))).rejects.toThrow('Failed to fetch');
  await page.reload();

  await button(page, 'Capture').tap();
  await button(page, 'Take photo').tap();
  await button(page, 'Use photo').tap();
  await expect(page.getByLabel('Patient-paid amount')).toHaveValue('45,300');
  await page.getByLabel('Patient-paid amount').fill('4만 5천');
  await button(page, 'Mask ID numbers').tap();
  await page.getByRole('img', { name: 'The page to paint on' }).tap({ force: true });
  await expect(button(page, 'Undo')).toBeEnabled();
  await button(page, 'Save').tap();
  await expect(page).toHaveURL('/capture');
  await button(page, 'Save').tap();

  await expect(page.getByRole('article')).toContainText('₩45,000');
  await button(page, 'Export').tap();
  expect((await downloadedPdf(page)).pages).toHaveLength(2);
});

test('the content security policy stops a request to any other origin', async ({ browser, server }) => {
  const other = await serveFolder('samples');
  const context = await browser.newContext({ serviceWorkers: 'block' });
  const page = await context.newPage();
  await page.goto(server.url);

  const refusal = page.evaluate(
    (url) =>
      new Promise((resolve) => {
        addEventListener('securitypolicyviolation', (event) => resolve(event.effectiveDirective));
        fetch(url, { mode: 'no-cors' }).catch(() => {});
      }),
    `${other.url}/prescription.jpg`,
  );
  expect(await refusal).toBe('connect-src');
  await context.close();
  other.close();
});
