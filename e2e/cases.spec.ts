import { editDocument } from '@/domain/changes/documents';
import { markSubmitted } from '@/domain/changes/submissions';
import { addDays } from '@/domain/dates';

import { button } from '../dev/controls';
import { makePaper } from '../dev/papers/paper';
import { LedgerBuilder } from '../dev/seed/ledger-builder';
import { seedPage } from '../dev/seed/pages';
import { expectAccessible } from './support/access';
import { banner, card, cards, face, row, sheet, undoBar } from './support/cases';
import { expect, test } from './support/test';

const pharmacy = { institutionKind: 'pharmacy', institutionName: '새봄약국', patientPaid: 12_300 };

test('acceptance check 1: a fresh install shows the empty state, with no sign-in', async ({ page }) => {
  await page.goto('/');
  await expect(page.getByRole('heading', { name: 'No receipts yet' })).toBeVisible();
  await expect(button(page, 'Capture')).toBeEnabled();
  await expect(button(page, 'Import')).toBeEnabled();
  await expect(page.getByText(/sign.?in|log.?in|account/i)).toHaveCount(0);
  await expect(page.getByRole('dialog')).toHaveCount(0);
  await expectAccessible(page);

  await button(page, 'Restore a backup').tap();
  await expect(page).toHaveURL('/restore');
});

test('acceptance check 6: the banner shows an estimate of 50,000 with 20,000 excluded', async ({
  page,
  openWith,
}) => {
  const data = new LedgerBuilder().rules({ deductiblePerCase: 10_000, annualLimit: 50_000 });
  data.add({ patientPaid: 40_000 });
  data.add({ patientPaid: 35_000, treatmentDate: '2025-04-02' });
  data.add({
    patientPaid: 20_000,
    treatmentDate: '2025-05-07',
    category: 'uncovered',
    institutionName: '별빛피부과',
  });
  await openWith(data);

  await expect(banner(page)).toHaveText(
    [
      'Expected reimbursement₩50,000',
      'Patient paid₩95,000',
      'Excluded−₩20,000',
      'Deductible−₩20,000',
      'Over the annual limit−₩5,000',
      'Remaining annual limit₩0',
    ].join(''),
  );
  await expect(page.getByRole('progressbar')).toHaveAttribute('aria-valuenow', '100');

  await banner(page).tap();
  await expect(sheet(page)).toContainText('Not covered by the plan−₩20,000May 7, 2025 · Me · 별빛피부과');
  await expect(sheet(page)).toContainText('The plan pays up to ₩50,000 a year');
  await expectAccessible(page);
  await button(page, 'Close').tap();

  await expect(page.getByText('Not set yet: claim window')).toBeVisible();
  await button(page, 'Set your rules').tap();
  await expect(page).toHaveURL('/settings/rules?year=2025');
});

test('a card says what its case needs, and a misplaced document can be moved', async ({ page, openWith }) => {
  const data = new LedgerBuilder().rules({ requirePrescription: true });
  data.add({ institutionName: '<img src=x> 😀' });
  const misdated = data.add(pharmacy);
  data.apply(editDocument(misdated.id, { ...misdated, treatmentDate: '2025-03-11' }));
  data.add({
    type: 'prescription',
    patientPaid: 0,
    treatmentDate: '2025-03-11',
    institutionName: '한결의원',
  });
  const early = { treatmentDate: '2025-02-01', institutionName: '다솜치과' };
  data.apply(markSubmitted([data.add(early).caseId])).add({ ...early, institutionName: '가람의원' });
  const prescription = await seedPage(makePaper('briefPrescription'));
  await page.setViewportSize({ width: 390, height: 1400 });
  await openWith(data, { pageFor: ({ type }) => (type === 'prescription' ? prescription : undefined) });

  await expect(card(page, '한결의원')).toContainText('DraftNeeds an amountID number not masked');
  await expect(card(page, '<img src=x> 😀, 새봄약국')).toContainText(
    '₩42,300Mar 10, 2025 · MeReadyNeeds a prescription',
  );
  await expect(card(page, '가람의원')).toContainText('Supplement');
  await expect(card(page, '다솜치과')).toContainText('Submitted');

  await face(page, '새봄약국').tap();
  await expect(card(page, '새봄약국').locator('img')).toHaveCount(2);
  await expect(page.getByText('Date differs from case')).toBeVisible();
  await expectAccessible(page);
  await button(page, 'Move').tap();
  await expect(card(page, '새봄약국, 한결의원')).toContainText('Mar 11, 2025 · MeReadyID number not masked');
  await expect(undoBar(page)).toContainText('Document moved.');
});

test('after a save the new card is in view, whatever its year, and large text breaks no amount', async ({
  page,
  openWith,
}) => {
  const paperOf = (treatmentDate) =>
    seedPage(makePaper('briefHospital', { treatmentDate, paymentDate: treatmentDate }));
  await page.setViewportSize({ width: 320, height: 568 });
  await openWith(new LedgerBuilder(), { drafts: [await paperOf('2025-03-10'), await paperOf('2023-08-21')] });

  await button(page, 'Continue').tap();
  for (const place of ['1 of 2', '2 of 2']) {
    await expect(page.getByText(place)).toBeVisible();
    await button(page, 'Save').tap();
  }
  await expect(cards(page)).toHaveText([/Aug 21, 2023/]);
  await expect(cards(page)).toBeInViewport({ ratio: 1 });
  await cards(page).tap();
  await expect(button(page, 'Details')).toBeInViewport({ ratio: 1 });

  await page.evaluate(() => (document.documentElement.style.fontSize = '200%'));
  const linesOf = (element) => element.clientHeight / parseFloat(getComputedStyle(element).lineHeight);
  expect(await banner(page).getByText('₩').first().evaluate(linesOf)).toBe(1);
});

test('a long list keeps its order for the keyboard, and shows the card that a document went into', async ({
  page,
  openWith,
}) => {
  const data = new LedgerBuilder();
  for (let day = 1; day <= 30; day++)
    data.add({ treatmentDate: addDays('2024-12-31', -day), institutionName: `Clinic ${day}.` });
  const stray = data.add(pharmacy);
  data.apply(editDocument(stray.id, { ...stray, treatmentDate: '2024-01-05' }));
  await openWith(data);

  await face(page, '새봄약국').tap();
  await button(page, 'Details').tap();
  await button(page, 'Move').tap();
  await expect(page.getByRole('main')).toContainText('Date of careFri, Jan 5, 2024');
  await button(page, 'Back').tap();
  await expect(button(page, 'Plan year: 2024')).toBeVisible();
  await expect(card(page, '새봄약국')).toBeInViewport({ ratio: 1 });

  await face(page, '새봄약국').focus();
  for (let day = 30; day >= 10; day--) {
    await expect(face(page, `Clinic ${day}.`)).toBeAttached();
    await page.keyboard.press('Shift+Tab');
    await expect(face(page, `Clinic ${day}.`)).toBeFocused();
  }
});

test('Case detail explains the amount, keeps a note, and splits, merges and deletes with an undo', async ({
  page,
  openWith,
}) => {
  const data = new LedgerBuilder().rules({ deductiblePerCase: 10_000, upgradedRoomDailyLimit: 100_000 });
  const room = { category: 'upgradedRoom', amount: 1_250_000, roomDays: 5 };
  const { caseId } = data.add({ patientPaid: 2_400_000, parts: [room] });
  data.add(pharmacy);
  await openWith(data, { path: `/case/${caseId}` });
  const screen = page.getByRole('main');

  await expect(screen).toContainText('Patient paid₩2,412,300');
  await expect(screen).toContainText('Excluded−₩750,000Over the upgraded-room limit−₩750,000');
  await expect(screen).toContainText('Claim₩1,652,300');
  await expectAccessible(page);

  await button(page, 'Add a note').tap();
  await page.getByRole('textbox', { name: 'Note' }).fill("'; DROP TABLE 900101-1234567");
  await page.keyboard.press('Escape');
  await button(page, 'Cancel').tap();
  await expectAccessible(page);
  await button(page, 'Save').tap();
  await expect(screen).toContainText("'; DROP TABLE *");
  await expect(screen).not.toContainText('1234567');

  await button(page, 'Split all').tap();
  await expect(undoBar(page)).toContainText('Estimate ₩1,652,300 → ₩1,642,300');
  await expect(row(page, '새봄약국')).toHaveCount(0);

  await button(page, 'Merge into another case').tap();
  await expectAccessible(page);
  await sheet(page).getByRole('button', { name: '새봄약국' }).tap();
  await expect(row(page, '새봄약국')).toBeVisible();
  await expect(screen).toContainText('DROP TABLE');

  await button(page, 'Delete').tap();
  await button(sheet(page), 'Delete').tap();
  await expect(page.getByText('No receipts yet')).toBeVisible();
  await button(page, 'Undo').tap();
  await expect(cards(page)).toHaveText([/2 documents/]);

  await page.goto(`/case/${caseId}`);
  await expect(page.getByText('This is no longer here')).toBeVisible();
  await button(page, 'See all cases').tap();
  await expect(cards(page)).toHaveCount(1);
});
