import { button } from '../dev/controls';
import { LedgerBuilder } from '../dev/seed/ledger-builder';
import { expectAccessible } from './support/access';
import { expect, test } from './support/test';

const field = (page, name) => page.getByRole('textbox', { name, exact: true });
const shown = (page, text) => page.getByText(text).filter({ visible: true }).first();

test('rules are taken as typed, refused at the field when unclear, and used as entered', async ({
  page,
  openWith,
}) => {
  const builder = new LedgerBuilder();
  builder.add({ patientPaid: 80_000, institutionKind: 'pharmacy' });
  await openWith(builder, { path: '/settings' });
  await expect(page.getByText('A browser sends no reminders')).toBeVisible();
  await expectAccessible(page);

  await page.getByRole('button', { name: 'Plan rules' }).tap();
  await field(page, 'Deductible per case').fill('1만 2천');
  await field(page, 'Annual limit').fill('1.000.000');
  await field(page, 'Claim window').fill('3개월');
  await page.getByRole('switch', { name: 'A prescription with a pharmacy receipt' }).click();
  await expect(field(page, 'Deductible per case')).toHaveValue('12,000');
  await button(page, 'Save').tap();
  await expect(page.getByRole('alert')).toHaveText(/whole won/);
  await expect(field(page, 'Annual limit')).toHaveValue('1.000.000');
  await expect(field(page, 'Annual limit')).toBeInViewport();
  await expectAccessible(page);

  await button(page, 'Back').tap();
  await expect(page.getByText('Leave without saving?')).toBeVisible();
  await button(page, 'Cancel').tap();
  await field(page, 'Annual limit').fill('₩１，０００，０００');
  await button(page, 'Save').tap();
  await expect(page.getByText('Annual limit ₩1,000,000 · Claim window 3 months')).toBeVisible();

  await page.goto('/');
  await expect(shown(page, '₩68,000')).toBeVisible();
  await expect(shown(page, 'Needs a prescription')).toBeVisible();
});

test('a plan year gets rules of its own, and the first month decides which year a case is in', async ({
  page,
  openWith,
}) => {
  const builder = new LedgerBuilder().rules({ deductiblePerCase: 10_000 }, 2024);
  builder.add({ patientPaid: 80_000, treatmentDate: '2025-02-10' });
  await openWith(builder, { path: '/settings/rules?year=2025' });
  await expect(page.getByText('2025 uses the rules of 2024')).toBeVisible();
  await field(page, 'Deductible per case').fill('25000원');
  await button(page, 'Save').tap();
  await expect(shown(page, '₩55,000')).toBeVisible();

  await page.goto('/settings/rules');
  await page.getByRole('radio', { name: 'Mar' }).tap();
  await button(page, 'Save').tap();
  await expect(shown(page, '₩70,000')).toBeVisible();
});

test('people are added and renamed, and one with cases is deleted only by moving them', async ({
  page,
  openWith,
}) => {
  const builder = new LedgerBuilder();
  builder.add({ patientPaid: 80_000 });
  await openWith(builder, { path: '/settings/people' });

  await button(page, 'Add a person').tap();
  await field(page, 'Name').fill('Me');
  await field(page, 'Reimbursed share (%)').fill('70%');
  await expect(page.getByRole('alert')).toHaveText('Someone already has this name.');
  await expectAccessible(page);
  await field(page, 'Name').fill('<img src=x>');
  await field(page, 'Name').press('Enter');

  await button(page, 'Me').tap();
  await field(page, 'Name').fill('Parent');
  await button(page, 'Save').tap();
  await button(page, 'Parent').tap();
  await button(page, 'Delete').tap();
  await expect(page.getByText('This person still has cases')).toBeVisible();
  await button(page, 'Move to <img src=x>').tap();
  await expect(page.getByText('Deleted Parent')).toBeVisible();

  await page.goto('/');
  await expect(page.getByRole('article')).toContainText('<img src=x>');
  await expect(shown(page, '₩56,000')).toBeVisible();
});
