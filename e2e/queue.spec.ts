import sharp from 'sharp';

import { button } from '../dev/controls';
import { pointIn } from '../dev/finger';
import { LedgerBuilder } from '../dev/seed/ledger-builder';
import { expectAccessible } from './support/access';
import { draftOf, visitFile } from './support/drafts';
import { dateField, importFiles, jpegFile, storedPageSizes } from './support/intake';
import { expect, test } from './support/test';

const blank = () =>
  sharp({ create: { width: 400, height: 600, channels: 3, background: 'white' } })
    .jpeg()
    .toBuffer();

async function choose(page, item) {
  await button(page, 'More').tap();
  await page.getByRole('button', { name: item }).tap();
}

test('acceptance check 3: a pharmacy receipt joins the hospital receipt of its day', async ({
  page,
  openWith,
}) => {
  const builder = new LedgerBuilder();
  builder.add({ treatmentDate: '2025-03-10', patientPaid: 30_000 });
  await openWith(builder);

  await importFiles(page, [await visitFile('briefPharmacy')]);
  await button(page, 'Use photo').tap();
  await expect(page.getByRole('radio', { name: 'Pharmacy' })).toBeChecked();
  await button(page, 'Save').tap();

  const cards = page.getByRole('article');
  await expect(cards).toHaveCount(1);
  await expect(cards).toContainText(/새봄내과의원.*약국.*2 documents/);
  await expect(cards).toContainText('₩42,300');
});

test('acceptance check 11: a prescription with spaced letters is read as one', async ({ page }) => {
  await page.goto('/');
  await importFiles(page, [await visitFile('briefPrescription')]);
  await button(page, 'Use photo').tap();
  await expect(page.getByRole('radio', { name: 'Prescription' })).toBeChecked();
  await expect(page.getByLabel('Patient-paid amount')).toHaveValue('');

  const outline = page.getByRole('img', { name: 'ID number not masked' });
  await expect(outline).toBeVisible();
  await button(page, 'Cover all').tap();
  await expect(page.getByText('ID number masked')).toBeVisible();
  await expect(outline).toHaveCount(0);
});

test('a batch goes on past bad files, is cropped and turned, and survives a reload', async ({
  page,
  finger,
}) => {
  const photo = await blank();
  await page.goto('/');
  await importFiles(page, [
    jpegFile('one.jpg', photo),
    jpegFile('빈 파일.jpg', Buffer.of()),
    jpegFile('<img src=x>.jpg', Buffer.from('not a photo')),
    jpegFile('two.JPG', photo),
    jpegFile('three.png', photo),
  ]);
  const message = page.getByRole('dialog', { name: '2 files couldn’t be added' });
  await expect(message).toContainText('빈 파일.jpg The file is empty.');
  await expect(message).toContainText('<img src=x>.jpg It is not a photo or a PDF.');
  await page.reload();
  await expect(page.getByText('1 of 3')).toBeVisible();

  await button(page, 'Rotate').tap();
  await expectAccessible(page);
  const middle = await pointIn(page.getByRole('group', { name: 'Crop frame' }));
  await finger.swipe(await pointIn(button(page, 'Bottom right corner')), middle);
  // Chromium can swallow a tap that comes straight after a flick.
  await button(page, 'Skip cropping for all 3').click();
  await expect(page.getByText('No text was found')).toBeVisible();
  await button(page, 'Save').tap();
  await expect(dateField(page, 'Treatment date')).toBeFocused();
  await expect(dateField(page, 'Treatment date')).toBeInViewport({ ratio: 1 });
  const cropped = (await storedPageSizes(page)).find(({ width }) => width !== 400);
  expect([cropped.width / 600, cropped.height / 400]).toEqual([
    expect.closeTo(0.5, 1),
    expect.closeTo(0.5, 1),
  ]);

  await choose(page, 'Discard this page');
  await button(page, 'Discard').tap();
  await expect(page.getByText('2 of 3')).toBeVisible();
  await expect(page.getByRole('heading', { name: 'Review' })).toBeVisible();
  await choose(page, 'Discard all 2');
  await button(page, 'Discard').tap();
  await expect(page.getByText('No receipts yet')).toBeVisible();
  expect(await storedPageSizes(page)).toEqual([]);
});

test('a skipped page waits at home with what was typed, and a double tap saves one page', async ({
  page,
  openWith,
}) => {
  const drafts = [
    await draftOf('briefHospital'),
    await draftOf('briefPharmacy'),
    await draftOf('briefPrescription'),
  ];
  await openWith(new LedgerBuilder(), { drafts });
  await button(page, 'Continue').tap();
  await page.getByLabel('Institution name').fill('고친 이름 900101-1234567');
  await button(page, 'Back').tap();
  await expect(page.getByRole('dialog', { name: 'Leave without saving?' })).toBeVisible();
  await button(page, 'Cancel').tap();

  await choose(page, 'Skip for now');
  await expect(page.getByText('2 of 3')).toBeVisible();
  await button(page, 'Save').dblclick({ delay: 40 });
  await expect(page.getByText('3 of 3')).toBeVisible();
  await choose(page, 'Skip for now');
  await expect(page.getByText('2 pages are waiting for review')).toBeVisible();

  await page.reload();
  await button(page, 'Continue').tap();
  await expect(page.getByLabel('Institution name')).toHaveValue('고친 이름 ******-*******');
});

test('files can be dropped on the window, but not over 200 at once', async ({ page }) => {
  const bytes = [...(await blank())];
  const drag = (count) =>
    page.evaluateHandle(
      ({ bytes, count }) => {
        const transfer = new DataTransfer();
        while (transfer.files.length < count) transfer.items.add(new File([new Uint8Array(bytes)], 'a.jpg'));
        return transfer;
      },
      { bytes, count },
    );
  await page.goto('/');
  const home = page.getByText('No receipts yet');

  await home.dispatchEvent('drop', { dataTransfer: await drag(201) });
  await expect(page.getByRole('dialog')).toContainText('You chose 201. Import up to 200 at a time.');
  await button(page, 'OK').tap();
  expect(await storedPageSizes(page)).toEqual([]);

  const dataTransfer = await drag(2);
  await home.dispatchEvent('dragenter', { dataTransfer });
  await expect(page.getByText('Drop photos or PDFs')).toBeVisible();
  await home.dispatchEvent('drop', { dataTransfer });
  await expect(button(page, 'Skip cropping for all 2')).toBeVisible();
  await expect(page.getByText('Drop photos or PDFs')).toBeHidden();
});
