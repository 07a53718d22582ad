import sharp from 'sharp';

import { changeSettings } from '@/domain/changes/settings';
import { markSubmitted } from '@/domain/changes/submissions';
import { addDays } from '@/domain/dates';

import { button } from '../dev/controls';
import { pointIn } from '../dev/finger';
import { makePaper } from '../dev/papers/paper';
import { LedgerBuilder } from '../dev/seed/ledger-builder';
import { seedPage } from '../dev/seed/pages';
import { storedFiles } from '../dev/seed/stored-files';
import { expectAccessible } from './support/access';
import { sheet } from './support/cases';
import { downloadedFile, downloadedPdf } from './support/downloads';
import { expect, test } from './support/test';

const cover = (within) => within.getByTitle('Cover').contentFrame().locator('section');
const tick = (page, name) => page.getByRole('checkbox', { name });

test('cases of two years are picked, previewed and exported under the claimant’s name', async ({
  page,
  openWith,
  finger,
}) => {
  const builder = new LedgerBuilder()
    .rules({ deductiblePerCase: 10_000, requirePrescription: true })
    .rules({ deductiblePerCase: 20_000 }, 2026);
  builder.apply(
    markSubmitted([builder.add({ institutionName: 'Sent', treatmentDate: '2025-01-05' }).caseId]),
  );
  builder.add({ institutionName: 'Draft', patientPaid: 0 });
  builder.add({ institutionName: 'Pharmacy', institutionKind: 'pharmacy', treatmentDate: '2025-06-01' });
  builder.add({ id: 'wide', institutionName: 'December', treatmentDate: '2025-12-30' });
  builder.add({
    id: 'lost',
    institutionName: 'December',
    treatmentDate: '2025-12-30',
    type: 'itemized',
    patientPaid: 0,
  });
  builder.add({ institutionName: 'January', treatmentDate: '2026-01-02' });
  const wide = await seedPage(makePaper('hospitalLandscape'));
  const pages = { wide, lost: { ...wide, originalPath: 'images/gone.jpg' } };
  await openWith(builder, { path: '/export', pageFor: ({ id }) => pages[id] });

  await button(page, /^Claimant/).click();
  await page.getByRole('textbox', { name: 'Name' }).fill('../<img src=x>');
  await page.getByRole('textbox', { name: 'Department' }).fill('총무팀 900101-1234567');
  await expectAccessible(page);
  await button(page, 'Save').click();
  await expect(page.getByRole('dialog')).toBeHidden();
  await page.reload();

  await expect(page.getByRole('checkbox')).toHaveText([
    /^Draft/,
    /^Pharmacy.*Needs a prescription/,
    /^December.*₩20,000/,
    /^January.*₩10,000/,
  ]);
  await expect(page.getByRole('checkbox', { checked: false })).toHaveText([/^Draft/]);
  await expect(page.getByText('Your plan wants more papers for 1 case')).toBeVisible();
  await expect(page.getByText('December Itemized statement · Dec 30, 2025')).toBeVisible();
  await expectAccessible(page);
  await tick(page, 'Pharmacy').click();
  const forecast = await page.getByText(/^2 cases · 3 pages/).textContent();
  await expect(cover(page)).toContainText(/Claimant\.\.\/<img src=x>Department총무팀 \*{6}-\*{7}[^]*₩30,000/);

  await button(page, 'Preview pages').click();
  await expect(cover(sheet(page))).toContainText('Not attached: Itemized statement December');
  await expectAccessible(page);
  const paper = sheet(page).getByTitle('Cover');
  await finger.swipe(await pointIn(paper, { x: 0.8 }), await pointIn(paper, { x: 0.2 }));
  await expect(sheet(page).getByRole('img', { name: 'December Receipt' })).toBeVisible();
  await button(page, 'Next page').click();
  await expect(sheet(page).getByRole('img', { name: 'January Receipt' })).toBeVisible();
  await expect(button(page, 'Next page')).toBeDisabled();
  await button(page, 'Close').click();

  const pdf = await downloadedPdf(page);
  expect(pdf.name).toBe('Medical-claim_.._img-src=_2025-12-30_2026-01-02.pdf');
  expect(pdf.pages).toMatchObject([
    { width: 595 },
    { width: 842, texts: ['No. 1', '2 / 3'] },
    { texts: ['No. 2', '3 / 3'] },
  ]);
  expect(pdf.pages[1].place.width / pdf.pages[1].place.height).toBeCloseTo(wide.width / wide.height);
  expect(Math.abs(pdf.bytes.length / 1e6 - Number(/([\d.]+) MB/.exec(forecast)[1]))).toBeLessThan(0.2);
  expect((await sharp(pdf.pages[0].jpeg).stats()).channels[0]).toMatchObject({ min: 0, max: 255 });
});

test('every page of a long cover with long names fits its sheet', async ({ page, openWith }) => {
  const names = [
    '가나다라마바사아 '.repeat(22),
    'Wide Window Medical Centre '.repeat(7),
    '😀'.repeat(40),
    '새봄의원',
  ];
  const builder = new LedgerBuilder().person('long', names[0], 80);
  builder.apply(
    changeSettings({ claimant: { name: names[0], department: names[1], employeeNumber: names[2] } }),
  );
  for (let day = 0; day < 24; day++) {
    const name = names[day] ?? names[3];
    const parts =
      day % 3 === 0 ? [{ category: 'uncovered', amount: 1000, reason: 'excludedItem', item: name }] : [];
    builder.add({
      personId: day === 5 ? 'long' : 'me',
      institutionName: name,
      treatmentDate: addDays('2025-12-20', day),
      patientPaid: 100_000_000,
      parts,
    });
  }
  await openWith(builder, { path: '/export' });

  const coverLength = Number(/(\d+) pages/.exec(await page.getByText(/^24 cases/).textContent())[1]) - 24;
  expect(coverLength).toBeGreaterThan(1);
  await button(page, 'Preview pages').click();
  for (let number = 1; number <= coverLength; number++) {
    await expect(cover(sheet(page))).toContainText(`${number} / ${coverLength + 24}`);
    const laidOut = await cover(sheet(page)).evaluate(async (section) => {
      await section.ownerDocument.fonts.ready;
      const cut = [...section.querySelectorAll('td')].filter((cell) => cell.scrollWidth > cell.clientWidth);
      return {
        height: section.scrollHeight,
        width: section.scrollWidth,
        cut: cut.map((cell) => cell.textContent),
      };
    });
    expect(laidOut).toEqual({ height: 1096, width: 794, cut: [] });
    await button(page, 'Next page').click();
  }
});

test('a size limit is met by splitting or by shrinking, and the work can be cancelled', async ({
  page,
  openWith,
}) => {
  const builder = new LedgerBuilder();
  for (const day of [1, 2, 3, 4, 5])
    builder.add({ institutionName: `Clinic ${day}`, treatmentDate: `2025-03-0${day}` });
  const dense = await seedPage(makePaper('hospital'));
  expect(dense.jpeg.length * 3).toBeGreaterThan(1e6);
  await openWith(builder, { path: '/export', pageFor: () => dense });

  await button(page, /^Size limit 10 MB/).click();
  const limit = page.getByRole('textbox', { name: 'Largest file (MB)' });
  await limit.fill('0');
  await limit.press('Enter');
  await expect(page.getByRole('alert')).toContainText('from 1 to 500');

  // The pages wait for their worker for as long as this holds it back.
  await page.route('**/images.worker.js', () => {});
  await limit.fill('1MB');
  await limit.press('Enter');
  await button(page, 'Generate PDF').click();
  await expect(sheet(page).getByRole('progressbar', { name: 'Making the PDF' })).toBeVisible();
  await button(page, 'Cancel').click();
  await page.unrouteAll({ behavior: 'ignoreErrors' });
  await expect(button(page, 'Generate PDF')).not.toHaveAttribute('aria-busy', 'true');
  await expect(async () =>
    expect(Object.keys(await storedFiles(page)).join()).not.toContain('outgoing'),
  ).toPass();

  await button(page, 'Generate PDF').click();
  await expect(sheet(page)).toContainText('Too much for one file of 1 MB');
  const parts = [await downloadedPdf(page, 'Split into 2 files')];
  await expect(button(page, 'Mark submitted')).toBeHidden();
  parts.push(await downloadedPdf(page, 'Share file 2 of 2'));
  await expectAccessible(page);

  expect(parts.map(({ name }) => name.slice(-8))).toEqual(['1of2.pdf', '2of2.pdf']);
  expect(parts.filter(({ bytes }) => bytes.length > 1e6)).toEqual([]);
  expect(parts.map(({ pages }) => pages.map(({ texts }) => texts.join()))).toEqual([
    ['', 'No. 1,2 / 4', 'No. 2,3 / 4', 'No. 3,4 / 4'],
    ['', 'No. 4,2 / 3', 'No. 5,3 / 3'],
  ]);

  await button(page, 'Not yet').click();
  await page.getByRole('radio', { name: 'Keep as one file' }).click();
  expect((await downloadedPdf(page)).pages).toHaveLength(6);
  await expect(sheet(page)).toContainText('Over the size limit');

  await button(page, 'Not yet').click();
  await tick(page, 'Clinic 5').click();
  const shrunk = await downloadedPdf(page);
  expect(shrunk.pages).toHaveLength(5);
  expect(shrunk.bytes.length).toBeLessThanOrEqual(1e6);
});

test('a PDF is made and marked by keyboard alone', async ({ page, openWith }) => {
  const builder = new LedgerBuilder();
  builder.add({ institutionName: 'Other', treatmentDate: '2025-03-01' });
  await openWith(builder, { path: `/export?cases=${builder.add().caseId}` });
  const activate = async (control) => {
    await expect(control).toBeVisible();
    while (!(await control.evaluate((element) => element === document.activeElement)))
      await page.keyboard.press('Tab');
    await page.keyboard.press('Space');
  };

  await expect(page.getByText(/^1 case · 2 pages/)).toBeVisible();
  await activate(tick(page, 'Other'));
  await downloadedFile(page, () => activate(button(page, 'Generate PDF')));
  await activate(sheet(page).getByRole('button', { name: 'Mark submitted' }));
  await expect(page.getByText('2 cases marked as submitted.')).toBeVisible();
  await expect(page).toHaveURL('/');
});
