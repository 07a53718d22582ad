import { button } from '../dev/controls';
import { LedgerBuilder } from '../dev/seed/ledger-builder';
import { expectAccessible } from './support/access';
import { downloadedFile, downloadedPdf } from './support/downloads';
import { expect, test } from './support/test';

test('a submission is marked later, made again, paid short and returned', async ({ page, openWith }) => {
  const builder = new LedgerBuilder().rules({ deductiblePerCase: 10_000 });
  builder.add({ institutionName: '=새봄의원' });
  builder.add({ treatmentDate: '2025-04-01', patientPaid: 45_000 });
  await openWith(builder, { path: '/export' });
  const sent = await downloadedPdf(page);

  await page.goto('/submissions');
  await expect(page.getByText('Nothing submitted yet')).toBeVisible();
  await expect(page.getByText('Did you send the PDF of 2 cases (₩55,000)?')).toBeVisible();
  await button(page, 'Mark submitted').click();
  await expect(button(page, /₩55,000 2 cases Waiting/)).toBeVisible();
  await expectAccessible(page);
  await button(page, /Waiting/).click();

  await button(page, 'Make the PDF again').click();
  await expect(page.getByText('These cases are already submitted')).toBeVisible();
  const again = await downloadedPdf(page);
  // The covers differ only if midnight fell between making the PDF and marking it.
  expect([again.name, again.pages.slice(1)]).toEqual([sent.name, sent.pages.slice(1)]);
  await expect(button(page, 'Mark submitted')).toBeHidden();
  await button(page, 'Close').click();
  await button(page, 'Back').click();

  const csv = await downloadedFile(page, () => button(page, 'Save as CSV').click());
  expect(csv.bytes.toString()).toMatch(
    /^\ufeffDate,.*\r\n2025-03-10,Me,"'=새봄의원",30000,0,10000,0,0,20000,/,
  );

  await button(page, 'Record the amount received').click();
  await button(page, 'Save').click();
  await expect(page.getByRole('alert')).toHaveText('Fill this in.');
  await page.getByRole('textbox', { name: 'Amount received' }).fill('5만');
  await expectAccessible(page);
  await button(page, 'Save').click();
  await expect(page.getByText('Shortfall')).toBeVisible();
  await page.reload();
  await expect(page.getByText('₩5,000 short')).toBeVisible();
  await expectAccessible(page);

  await button(page, 'Change the amount received').click();
  await button(page, 'All of it').click();
  await button(page, 'Save').click();
  await expect(page.getByText('Paid in full')).toBeVisible();

  await button(page, 'Mark returned').click();
  await button(page, 'Yes, reopen the cases').click();
  await expect(page.getByText(/^Returned on/)).toBeVisible();
  await button(page, 'Claim these again').click();
  await expect(page.getByRole('checkbox', { checked: true })).toHaveText([/Ready/, /Ready/]);

  await page.goto('/submissions/gone');
  await expect(page.getByText('This submission is no longer here')).toBeVisible();
});
