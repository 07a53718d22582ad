import { markSubmitted } from '@/domain/changes/submissions';

import { button } from '../dev/controls';
import { pointIn } from '../dev/finger';
import { LedgerBuilder } from '../dev/seed/ledger-builder';
import { read } from '../test/support/typed-page';
import { expectAccessible } from './support/access';
import { draftOf } from './support/drafts';
import { dateField } from './support/intake';
import { expect, test } from './support/test';

const amountField = (page) => page.getByLabel('Patient-paid amount');
const radio = (page, name) => page.getByRole('radio', { name, exact: true });

test('a doubtful field says why, and is filled from a candidate, the photo or the keyboard', async ({
  page,
  openWith,
}) => {
  const draft = await draftOf('briefHospital');
  const { fields, boxes } = draft.reading;
  const cost = boxes.find(({ text }) => text.includes('135,900')).where;
  const insurer = boxes.find(({ text }) => text.includes('90,600')).where;
  const candidates = [{ value: 45_300, where: fields.patientPaid.where }];
  Object.assign(fields.patientPaid, { value: 135_900, where: cost, doubt: 'largestAmount', candidates });
  await openWith(new LedgerBuilder(), { path: '/capture', drafts: [draft] });

  const doubt = page.getByText('It may be the total cost.');
  await expect(doubt).toBeVisible();
  await expectAccessible(page);

  const image = page.getByRole('img', { name: 'The paper' });
  const whole = await image.boundingBox();
  const { x, y } = await pointIn(image, {
    x: insurer.x + insurer.width / 2,
    y: insurer.y + insurer.height / 2,
  });
  await page.touchscreen.tap(x, y);
  await button(page, 'Patient-paid amount').tap();
  await expect(amountField(page)).toHaveValue('90,600');
  await expect.poll(async () => (await image.boundingBox()).width).toBeGreaterThan(2 * whole.width);

  await button(page, 'Use ₩45,300').tap();
  await expect(amountField(page)).toHaveValue('45,300');
  await expect(doubt).toBeHidden();

  await amountField(page).fill('12.300');
  await button(page, 'Save').tap();
  await expect(page.getByRole('alert')).toContainText('Enter whole won');
  await expect(amountField(page)).toHaveValue('12.300');
  await amountField(page).fill('1만 2천');

  await dateField(page, 'Payment date').tap();
  await radio(page, 'Sun, Mar 9, 2025').tap();
  await expect(amountField(page)).toHaveValue('12,000');
  await expect(page.getByText('This is before the treatment date.')).toBeVisible();
  await button(page, 'Save').tap();
  await expect(page.getByRole('article')).toContainText('₩12,000');
});

test('a proposed part is undone in one tap, and others are split off by hand', async ({ page, openWith }) => {
  const drafts = [await draftOf('dental', { patientPaid: 300_000, certificateFee: 10_000 })];
  await openWith(new LedgerBuilder().rules({ upgradedRoomDailyLimit: 50_000 }), { path: '/capture', drafts });
  const parts = page.getByRole('group', { name: 'Counted separately' });
  await expect(parts).toContainText(/₩10,000Excluded item.*The rest₩290,000/);
  await parts.getByRole('button', { name: 'Undo' }).tap();
  await expect(parts).toBeHidden();

  await button(page, 'Split off a part').tap();
  const sheet = page.getByRole('dialog');
  await radio(sheet, 'Upgraded room').tap();
  await sheet.getByLabel('Amount of this part').fill('300001');
  await sheet.getByLabel('Days in the room').fill('3일');
  await expect(sheet.getByRole('alert')).toContainText('Only ₩300,000');
  await expectAccessible(page);
  await sheet.getByLabel('Amount of this part').fill('20만');
  await button(page, 'Done').tap();
  await expect(parts).toContainText('₩200,000Upgraded room · 3 days');

  await amountField(page).fill('150000');
  await button(page, 'Save').tap();
  await expect(page.getByRole('alert')).toContainText('The parts below add up to more');
  await amountField(page).fill('300000');
  await button(page, 'Save').tap();
  await expect(page.getByText('₩250,000').first()).toBeVisible();
});

test('an unknown patient is asked for, and the answer and a corrected name are remembered', async ({
  page,
  openWith,
}) => {
  const later = { treatmentDate: '2025-04-01', paymentDate: '2025-04-01', seed: 2 };
  const drafts = [await draftOf('briefHospital'), await draftOf('briefHospital', later)];
  await openWith(new LedgerBuilder().person('spouse', 'Spouse'), { path: '/capture', drafts });
  await expect(page.getByText('The paper says 김하늘. Who is that?')).toBeVisible();
  await button(page, 'Save').tap();
  await expect(page.getByRole('alert')).toHaveText('Choose the patient.');

  await button(page, 'Add a person').tap();
  const sheet = page.getByRole('dialog');
  await expect(sheet.getByRole('textbox').first()).toHaveValue('김하늘');
  await sheet.getByRole('textbox').first().fill('Child 1');
  await button(sheet, 'Save').tap();
  await expect(radio(page, 'Child 1')).toBeChecked();
  await page.getByLabel('Institution name').fill('새봄연합내과');
  await button(page, 'Save').tap();

  await expect(page.getByText('2 of 2')).toBeVisible();
  await expect(radio(page, 'Child 1')).toBeChecked();
  await expect(page.getByLabel('Institution name')).toHaveValue('새봄연합내과');
  // An equal amount on another day is another visit.
  await expect(page.getByText('Possible duplicate')).toBeHidden();
});

test('after a submission, a copy is pointed out, a repeat is named and a late receipt is a supplement', async ({
  page,
  openWith,
}) => {
  const drafts = [await draftOf('briefHospital'), await draftOf('cardSlip'), await draftOf('briefPharmacy')];
  const builder = new LedgerBuilder();
  builder.apply(markSubmitted([builder.add({ patientPaid: 45_300, marks: drafts[0].reading.marks }).caseId]));
  await openWith(builder, { path: '/capture', drafts });

  await expect(page.getByText('a receipt that you already saved. It has been submitted.')).toBeVisible();
  await expect(page.getByRole('button', { name: 'Saved earlier' })).toContainText('₩45,300');
  await expectAccessible(page);
  await button(page, 'Save').tap();
  await button(page.getByRole('dialog'), 'Discard this one').tap();

  await expect(amountField(page)).toHaveValue('');
  await button(page, 'Use ₩45,300').tap();
  await expect(page.getByText('Receipt (새봄내과의원) in this case has the same amount.')).toBeVisible();
  await amountField(page).clear();
  await expect(page.getByText('This starts a supplement')).toBeHidden();
  await button(page, 'Save').tap();

  await expect(page.getByText('This starts a supplement')).toBeVisible();
  await button(page, 'Save').tap();
  await expect(page.getByRole('article')).toHaveCount(2);
});

test('a photo that may be a later page is asked about before it is saved', async ({ page, openWith }) => {
  const first = await draftOf('briefHospital');
  const drafts = [first, { ...first, reading: read('주사료 | 3,200\n처치료 | 8,100') }];
  await openWith(new LedgerBuilder(), { path: '/capture', drafts });
  await button(page, 'Save').tap();
  await expect(page.getByText('2 of 2')).toBeVisible();

  await button(page, 'Save').tap();
  const question = page.getByRole('dialog', { name: 'Is this a later page of Receipt (새봄내과의원)?' });
  await button(question, 'It’s a later page').tap();
  await expect(page.getByRole('article')).toContainText('2 documents');
  await expect(page.getByRole('article')).toContainText('₩45,300');
});

test('a saved document is locked while submitted, and then edited and deleted', async ({
  page,
  openWith,
}) => {
  const builder = new LedgerBuilder();
  const { id, caseId } = builder.add({ patientPaid: 30_000 });
  const withoutImage = { ...(await draftOf('briefHospital')), originalPath: 'images/gone.jpg' };
  await openWith(builder.apply(markSubmitted([caseId])), {
    path: `/document/${id}`,
    pageFor: () => withoutImage,
  });
  await expect(page.getByText('The image of Receipt (새봄내과의원) is missing')).toBeVisible();
  await expect(amountField(page)).toHaveCount(0);
  await expectAccessible(page);

  await button(page, 'Reopen case').tap();
  await amountField(page).fill('₩31,000');
  await button(page, 'Back').tap();
  await button(page, 'Cancel').tap();
  await button(page, 'Save').tap();
  await expect(page.getByRole('article')).toContainText('₩31,000');

  await page.goto(`/document/${id}`);
  await button(page, 'Delete document').tap();
  await button(page, 'Delete').tap();
  await expect(page.getByText('No receipts yet')).toBeVisible();
  await page.goto(`/document/${id}`);
  await expect(page.getByText('This is no longer here')).toBeVisible();
});
