import { setNote } from '@/domain/changes/cases';
import { markSubmitted } from '@/domain/changes/submissions';

import { button } from '../dev/controls';
import { LedgerBuilder } from '../dev/seed/ledger-builder';
import { expectAccessible } from './support/access';
import { sheet } from './support/cases';
import { downloadedFile } from './support/downloads';
import { expect, test } from './support/test';

test('Search charts the year, saves it as CSV, and finds a case of any year', async ({ page, openWith }) => {
  const data = new LedgerBuilder().person('child', 'Child 1');
  data.add();
  data.add({ treatmentDate: '2025-07-01', institutionName: '별빛안과', patientPaid: 8_000 });
  data.add({
    personId: 'child',
    treatmentDate: '2025-04-02',
    institutionName: '새봄약국',
    patientPaid: 4_500,
  });
  const old = data.add({ treatmentDate: '2023-05-01', institutionName: '다솜치과', patientPaid: 12_000 });
  data.apply(setNote(old.caseId, 'Wisdom tooth')).apply(markSubmitted([old.caseId]));
  await openWith(data);
  await button(page, 'Search').tap();
  const results = page.getByRole('button', { name: '1 document' });

  await expect(page.getByRole('img', { name: 'Me: Mar ₩30,000, Jul ₩8,000' })).toBeVisible();
  await expect(page.getByRole('img', { name: 'Child 1: Apr ₩4,500' })).toBeVisible();
  await expectAccessible(page);

  const csv = await downloadedFile(page, () => page.getByRole('button', { name: 'CSV' }).tap());
  expect(csv.name).toBe('Medical expenses 2025.csv');
  const dates = csv.bytes.toString().match(/^\d{4}-\d\d-\d\d/gm);
  expect(dates).toEqual(['2025-03-10', '2025-04-02', '2025-07-01']);

  for (const [query, found] of [
    ['1만 2천', [/다솜치과/]],
    ['child', [/새봄약국/]],
    ['wisdom', [/다솜치과/]],
    ['새봄', [/새봄약국/, /새봄내과/]],
  ]) {
    await page.getByRole('searchbox').fill(query);
    await expect(results).toHaveText(found);
  }

  await button(page, 'Person: Everyone').tap();
  await button(sheet(page), 'Me').tap();
  await expect(results).toHaveText([/새봄내과/]);
  await button(page, 'Status: Any status').tap();
  await button(sheet(page), 'Submitted').tap();
  await expect(page.getByText('No cases found')).toBeVisible();
  await page.getByRole('searchbox').fill('치과');
  await results.tap();
  await expect(page).toHaveURL(`/case/${old.caseId}`);
});
