import { addDays } from '@/domain/dates';

import { button } from '../dev/controls';
import { LedgerBuilder } from '../dev/seed/ledger-builder';
import { expectAccessible } from './support/access';
import { banner, card, cards, face } from './support/cases';
import { expect, test } from './support/test';

const TODAY = '2026-01-07';
const at = (date, time) => new Date(`${date}T${time}+09:00`);

/** Its deadline is 14 January. */
function paid85DaysAgo() {
  const data = new LedgerBuilder(0).rules({ claimWindowMonths: 3, annualLimit: 1_000_000 });
  const date = addDays(TODAY, -85);
  return { data, caseId: data.add({ treatmentDate: date, paymentDate: date }).caseId };
}

// A browser schedules no notification: its reminder is the list of cases due. The phones' tests check theirs.
const reminder = (page) => button(page, '1 case to submit soon');

test('acceptance check 7: a receipt paid 85 days ago is due soon, also from another plan year', async ({
  page,
  openWith,
}) => {
  const { data, caseId } = paid85DaysAgo();
  data.add({ treatmentDate: '2026-01-05', institutionName: '다솜치과' });
  await page.clock.setFixedTime(at(TODAY, '12:00'));
  await openWith(data);

  await expect(button(page, 'Plan year: 2026')).toBeVisible();
  await expect(cards(page)).toHaveText([
    /새봄내과.*Oct 14, 2025.*Due soon · 7 days left/,
    /다솜치과.*Ready1 document/,
  ]);
  await button(page, 'Plan year: 2026').tap();
  await expectAccessible(page);
  await page.getByRole('button', { name: 'Jan 1, 2025 – Dec 31, 2025' }).tap();
  await expect(cards(page)).toHaveText([/새봄내과/]);

  await reminder(page).tap();
  await expect(page.getByRole('main')).toContainText('₩30,000The nearest deadline is Wed, Jan 14.');
  await expectAccessible(page);
  await button(page, 'Export').tap();
  await expect(page).toHaveURL(`/export?cases=${caseId}`);
});

test('acceptance check 12: marking a case submitted ends its reminder and shows its status', async ({
  page,
  openWith,
}) => {
  await page.clock.setFixedTime(at(TODAY, '12:00'));
  await openWith(paid85DaysAgo().data);
  await expect(reminder(page)).toBeVisible();

  await face(page, '새봄내과').tap();
  await button(page, 'Details').tap();
  await button(page, 'Mark submitted').tap();
  await expect(page.getByRole('main')).toContainText('DeadlineWed, Jan 14, 2026Submitted onWed, Jan 7, 2026');
  await button(page, 'Back').tap();
  await expect(card(page, '새봄내과')).toContainText('MeSubmitted1 document');
  await expect(banner(page)).toContainText(/reimbursement₩0.*Already submitted−₩30,000/);
  await expect(reminder(page)).toHaveCount(0);

  await button(page, 'Details').tap();
  await button(page, 'Reopen').tap();
  await button(page, 'Reopen the case').tap();
  await expect(page.getByRole('main')).toContainText('ReadyDue soon');
});

test('badges change at local midnight, and on coming back to the app', async ({ page, openWith }) => {
  await page.clock.install({ time: at('2026-01-13', '23:00') });
  await openWith(paid85DaysAgo().data);
  await expect(cards(page)).toContainText('Due soon · 1 day left');

  await page.clock.fastForward('01:00:00');
  await expect(cards(page)).toContainText('Due soon · today');

  // No timer fires while a device sleeps.
  await page.clock.setSystemTime(at('2026-01-15', '08:00'));
  await page.evaluate(() => document.dispatchEvent(new Event('visibilitychange')));
  await expect(cards(page)).toContainText('Expired');
  await expect(banner(page)).toContainText('₩30,000 of this is past its deadline');

  await page.goto('/due');
  await expect(page.getByText('Nothing is due soon')).toBeVisible();
});
