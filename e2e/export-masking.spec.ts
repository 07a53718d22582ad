import { button } from '../dev/controls';
import { pointIn } from '../dev/finger';
import { scan } from '../dev/papers/images';
import { makePaper } from '../dev/papers/paper';
import { LedgerBuilder } from '../dev/seed/ledger-builder';
import { seedPage } from '../dev/seed/pages';
import { expectAccessible } from './support/access';
import { sheet } from './support/cases';
import { downloadedPdf, lightestIn } from './support/downloads';
import { importAndSave } from './support/intake';
import { expect, test } from './support/test';

const WARNING = 'An ID number is not masked on 1 page';
const PAINT = 60;
const PAPER = 200;

const prescription = makePaper('briefPrescription', {
  typeface: 'sans',
  idNumber: '900101-1234567',
  treatmentDate: '2025-03-10',
});

function receiptAnd(...others) {
  const builder = new LedgerBuilder();
  builder.add();
  for (const fields of others) builder.add({ patientPaid: 0, ...fields });
  return builder;
}

test('acceptance check 8: an ID number is outlined in Review, and Export warns until it is masked', async ({
  page,
  openWith,
}) => {
  const { jpeg, idNumbers } = await scan(prescription);
  await openWith(receiptAnd());
  await importAndSave(page, [{ name: 'prescription.jpg', mimeType: 'image/jpeg', buffer: jpeg }], () =>
    expect(page.getByRole('img', { name: 'ID number not masked' }).first()).toBeVisible(),
  );

  await button(page, 'Export').click();
  await expect(page.getByText(WARNING)).toBeVisible();
  await button(page, 'Generate PDF').click();
  await expect(sheet(page).getByRole('button')).toHaveText([
    '',
    /Prescription.*ID number not masked/,
    'Cover all',
    'Export anyway',
    'Cancel',
  ]);
  await expectAccessible(page);

  const unmasked = await downloadedPdf(page, 'Export anyway');
  expect(await lightestIn(unmasked.pages[2].jpeg, idNumbers[0])).toBeGreaterThan(PAPER);
  await button(page, 'Not yet').click();
  await expect(page.getByText(WARNING)).toBeVisible();

  await button(page, 'Generate PDF').click();
  await expect(button(page, 'Export anyway')).toBeVisible();
  const masked = await downloadedPdf(page, 'Cover all');
  expect(await lightestIn(masked.pages[2].jpeg, idNumbers[0])).toBeLessThan(PAINT);
  await button(page, 'Not yet').click();
  await expect(page.getByText('Did you send the PDF')).toBeVisible();
  await expect(page.getByText(WARNING)).toBeHidden();
});

test('acceptance check 9: the PDF holds the masked image only', async ({ page, openWith, finger }) => {
  const original = await seedPage(prescription);
  await openWith(receiptAnd({ id: 'prescription', type: 'prescription' }), {
    path: '/mask/prescription',
    pageFor: ({ id }) => (id === 'prescription' ? original : undefined),
  });
  const paper = page.getByRole('img', { name: 'The page to paint on' });
  await paper.waitFor();
  await finger.swipe(await pointIn(paper, { x: 0.2, y: 0.9 }), await pointIn(paper, { x: 0.8, y: 0.9 }));
  await button(page, 'Cover all').click();
  await button(page, 'Save').click();
  await button(page, 'Export').click();

  const { bytes, pages, jpegs } = await downloadedPdf(page);
  const painted = [...original.idRegions, { x: 0.4, y: 0.899, width: 0.3, height: 0.002 }];
  for (const part of painted) {
    expect(await lightestIn(original.jpeg, part)).toBeGreaterThan(PAPER);
    expect(await lightestIn(pages[2].jpeg, part)).toBeLessThan(PAINT);
  }
  expect(await lightestIn(pages[2].jpeg, { x: 0, y: 0, width: 1, height: 0.1 })).toBeGreaterThan(PAPER);
  expect(jpegs).toHaveLength(pages.length);
  expect(bytes.includes(original.jpeg.subarray(-2000))).toBe(false);
  expect(pages.map(({ texts }) => texts)).toEqual([[], ['No. 1', '2 / 3'], ['No. 1', '3 / 3']]);
  expect(bytes.toString('latin1')).not.toMatch(/Exif\0|900101|\/Info |\/Producer|\/Metadata/);

  await button(page, 'Not yet').click();
  await button(page, 'Preview pages').click();
  await button(page, 'Next page').click({ clickCount: 2 });
  const shown = await sheet(page)
    .getByRole('img', { name: /Prescription/ })
    .evaluate(async ({ src }) => new Uint8Array(await (await fetch(src)).arrayBuffer()));
  expect(Buffer.from(shown).includes(pages[2].jpeg.subarray(1000))).toBe(true);
});

test('a prescription with no number found, and an unread page, are each looked over once', async ({
  page,
  openWith,
}) => {
  const seeded = { ...(await seedPage(prescription)), idRegions: [] };
  const pages = { numberless: seeded, unread: { ...seeded, reading: null } };
  await openWith(receiptAnd({ id: 'numberless', type: 'prescription' }, { id: 'unread', type: 'itemized' }), {
    path: '/export',
    pageFor: ({ id }) => pages[id],
  });

  await button(page, 'Generate PDF').click();
  await expect(sheet(page)).toContainText(/Look over 2 pages by eye.*couldn’t be read/);
  await expect(sheet(page).getByRole('img', { name: /Itemized statement/ })).toBeVisible();
  await button(page, 'No ID number in sight').click();
  await expect(sheet(page)).toContainText(/Look over 1 page by eye.*none was read/);
  await expect(button(page, 'No ID number in sight')).toBeEnabled();
  await expectAccessible(page);

  await page.reload();
  await button(page, 'Look now').click();
  await button(page, 'No ID number in sight').click();
  expect((await downloadedPdf(page)).pages).toHaveLength(4);
});
