import { button, chooseFiles } from '../dev/controls';
import { photographSample } from '../dev/papers/samples';
import { downloadedFile, downloadedPdf, lightestIn } from './support/downloads';
import { visitFile } from './support/drafts';
import { importAndSave } from './support/intake';
import { expect, test } from './support/test';

test('the samples go through Import, Review, Mask and Export to a PDF with the ID number opaque', async ({
  page,
}) => {
  await page.goto('/');
  const files = ['hospital-receipt.jpg', 'pharmacy-receipt.jpg', 'prescription.jpg'];
  await importAndSave(
    page,
    files.map((name) => `samples/${name}`),
    async (index) => {
      if (files[index] !== 'prescription.jpg') return;
      await button(page, 'Mask ID numbers').tap();
      await expect(page).toHaveURL(/\/mask\//);
      await button(page, 'Cover all').tap();
      await button(page, 'Save').tap();
      await expect(page).toHaveURL('/capture');
    },
  );
  await page.reload();
  await expect(page.getByRole('article')).toContainText('₩57,600');

  await button(page, 'Export').tap();
  const { pages, jpegs } = await downloadedPdf(page);
  expect([pages.length, jpegs.length]).toEqual([4, 4]);
  const { idNumbers, codes, patientNames } = await photographSample('prescription.jpg');
  for (const region of [idNumbers[0], codes[0]])
    expect(await lightestIn(pages[3].jpeg, region)).toBeLessThan(60);
  expect(await lightestIn(pages[3].jpeg, patientNames[0])).toBeGreaterThan(150);
});

test('a receipt gets to a masked PDF by keyboard alone, in three presses to save and three to export', async ({
  page,
}) => {
  const tabTo = async (name) => {
    const target = button(page, name);
    await expect(target).toBeEnabled();
    for (
      let tabs = 0;
      tabs < 60 && !(await target.evaluate((element) => element.matches(':focus')));
      tabs++
    ) {
      await page.keyboard.press('Tab');
    }
    await expect(target).toBeFocused();
  };
  const press = async (name) => {
    await tabTo(name);
    await page.keyboard.press('Enter');
  };

  await page.goto('/');
  const receipt = await visitFile('briefHospital', { idNumber: '900101-1234567' });
  await chooseFiles(page, receipt, () => press('Import'));
  await press('Use photo');
  await press('Save');

  await press('Export');
  await press('Generate PDF');
  const { name } = await downloadedFile(page, () => press('Cover all'));
  expect(name).toMatch(/\.pdf$/);
  await press('Mark submitted');
  await expect(page.getByRole('article')).toContainText('Submitted');
});
