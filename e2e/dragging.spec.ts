import { changeSettings } from '@/domain/changes/settings';
import { markSubmitted } from '@/domain/changes/submissions';
import { addDays } from '@/domain/dates';

import { button } from '../dev/controls';
import { pointIn } from '../dev/finger';
import { LedgerBuilder } from '../dev/seed/ledger-builder';
import { expectAccessible } from './support/access';
import {
  banner,
  card,
  cards,
  dragOnto,
  expectLifted,
  face,
  lift,
  row,
  sheet,
  undoBar,
} from './support/cases';
import { expect, test } from './support/test';

const pharmacy = { institutionKind: 'pharmacy', institutionName: '새봄약국', patientPaid: 12_300 };
const dentist = { treatmentDate: '2025-03-01', institutionName: '다솜치과', patientPaid: 50_000 };

/** With its rules set and a backup made, so that no notice pushes the cards down. */
function family() {
  return new LedgerBuilder()
    .person('child', 'Child 1')
    .rules({ deductiblePerCase: 10_000, annualLimit: 9_000_000, claimWindowMonths: 1200 })
    .apply(changeSettings({ lastBackupAt: Date.now() }));
}

test('acceptance check 4: a card dropped on another leaves one case with the same totals', async ({
  page,
  openWith,
  finger,
}) => {
  const data = family();
  data.add({ parts: [{ category: 'uncovered', amount: 3_000, reason: 'excludedItem', item: '제증명료' }] });
  data.add(dentist);
  await page.addInitScript(
    () => (navigator.vibrate = () => Boolean((window.ticks = (window.ticks ?? 0) + 1))),
  );
  await openWith(data);
  const totals = 'Patient paid₩80,000Excluded−₩3,000';
  await expect(banner(page)).toContainText(totals);

  await lift(finger, face(page, '새봄내과'));
  await finger.moveTo(await pointIn(card(page, '다솜치과')));
  await expect(page.getByText('Drop to merge')).toBeVisible();
  expect(await page.evaluate(() => window.ticks)).toBe(2);
  await finger.up();

  await expect(cards(page)).toHaveText([/새봄내과의원, 다솜치과₩80,000Mar 1, 2025.*2 documents$/]);
  await expect(banner(page)).toContainText(totals);
  await expect(undoBar(page)).toContainText('Cases merged. Estimate ₩57,000 → ₩67,000');
  await button(page, 'Undo').tap();
  await expect(cards(page)).toHaveText([/^새봄내과의원₩/, /^다솜치과₩/]);
});

test('acceptance check 5: a row dropped on empty space becomes a new case', async ({
  page,
  openWith,
  finger,
}) => {
  const data = family();
  data.add();
  data.add(pharmacy);
  await openWith(data);

  await face(page, '새봄약국').tap();
  await lift(finger, row(page, '새봄약국'));
  await finger.moveTo(await pointIn(card(page, '새봄약국'), { y: 1.08 }));
  await expect(page.getByText('Drop to make a new case')).toBeVisible();
  await finger.up();
  await expect(cards(page)).toHaveText([/^새봄약국₩12,300.*1 document$/, /^새봄내과의원₩30,000/]);

  // Its last row takes the other case away with it.
  await dragOnto(finger, row(page, '새봄내과의원'), card(page, '새봄약국'));
  await expect(cards(page)).toHaveText([/2 documents$/]);
});

test('crossing people asks first, and a submitted case refuses', async ({ page, openWith, finger }) => {
  const data = family();
  data.add();
  data.add({ ...pharmacy, personId: 'child' });
  data.apply(markSubmitted([data.add(dentist).caseId]));
  await openWith(data);

  await lift(finger, face(page, '새봄약국'));
  await finger.moveTo(await pointIn(card(page, '다솜치과'), { y: 0.2 }));
  await expect(page.getByText('Submitted cases can’t change')).toBeVisible();
  await finger.up();
  await expect(sheet(page)).toContainText('This case is already submitted');
  await button(page, 'OK').tap();

  await dragOnto(finger, face(page, '새봄약국'), card(page, '새봄내과'));
  await expect(sheet(page)).toContainText('Documents of “Child 1” would be claimed under “Me”.');
  await button(page, 'Cancel').tap();
  await dragOnto(finger, face(page, '새봄약국'), card(page, '새봄내과'));
  await button(page, 'Merge anyway').tap();
  await expect(cards(page)).toHaveCount(2);
  await face(page, '새봄약국').tap();
  await expect(page.getByText('Patient differs from case')).toBeVisible();
});

test('in a full list a finger scrolls, swipes, carries a row past the edge and reaches empty space', async ({
  page,
  openWith,
  finger,
}) => {
  const data = family();
  data.add();
  data.add(pharmacy);
  for (let day = 1; day <= 24; day++)
    data.add({ treatmentDate: addDays('2025-03-10', -day), institutionName: `Clinic ${day}.` });
  await openWith(data);

  const second = card(page, 'Clinic 1.');
  await second.click({ trial: true });
  await finger.swipe(await pointIn(second, { x: 0.9 }), await pointIn(second, { x: 0.2 }));
  await expect(sheet(page)).toContainText(/Delete this case\?.*Clinic 1\./);
  await button(sheet(page), 'Delete').tap();
  await expect(page.getByText('24 cases in 2025')).toBeVisible();

  await face(page, '새봄약국').tap();
  await lift(finger, row(page, '새봄약국'));
  await finger.moveTo(await pointIn(page.getByText('Drop here for a new case')), 2);
  await finger.up();
  await expect(page.getByText('25 cases in 2025')).toBeVisible();
  await button(page, 'Undo').tap();
  await expect(page.getByText('24 cases in 2025')).toBeVisible();

  const { x, y } = await pointIn(button(page, 'Capture'), { y: 0 });
  await lift(finger, row(page, '새봄약국'));
  await finger.moveTo({ x, y: y - 16 });
  await expect(card(page, 'Clinic 24.')).toBeInViewport({ ratio: 1 });
  await card(page, 'Clinic 24.').click({ trial: true });
  await finger.moveTo(await pointIn(card(page, 'Clinic 24.')));
  await finger.up();
  await expect(card(page, 'Clinic 24., 새봄약국')).toBeVisible();

  await finger.swipe({ x, y: 200 }, { x: x - 20, y: 600 });
  await expect(card(page, 'Clinic 24.')).not.toBeInViewport();
  await expect(page.getByRole('dialog')).toHaveCount(0);
});

test('a mouse drags and swipes without clicking, and the keyboard does the same by menu', async ({
  page,
  openWith,
}) => {
  const data = family();
  const { id } = data.add();
  data.add(dentist);
  await page.setViewportSize({ width: 1280, height: 900 });
  await openWith(data);
  const moveTo = async (element, place) => {
    const { x, y } = await pointIn(element, place);
    await page.mouse.move(x, y, { steps: 8 });
  };

  await face(page, '다솜치과').hover();
  await page.mouse.down();
  await moveTo(card(page, '다솜치과'), { x: 0.1 });
  await page.mouse.up();
  await button(page, 'Cancel').click();
  await expect(face(page, '다솜치과')).toHaveAttribute('aria-expanded', 'false');

  await face(page, '다솜치과').hover();
  await page.mouse.down();
  await expectLifted(face(page, '다솜치과'));
  await moveTo(card(page, '새봄내과'), { x: 0.1 });
  await page.mouse.up();
  await expect(cards(page)).toHaveText([/2 documents$/]);

  await face(page, '새봄내과').press('Enter');
  await button(page, 'Actions for 다솜치과 Receipt').press('Enter');
  await expectAccessible(page);
  await button(page, 'Split into a new case').press('Enter');
  await expect(cards(page)).toHaveCount(2);
  await button(page, 'Case actions').press('Enter');
  await button(page, 'Merge into another case').press('Enter');
  await sheet(page).getByRole('button', { name: '다솜치과' }).press('Enter');
  await expect(cards(page)).toHaveText([/Mar 1, 2025.*2 documents$/]);

  await face(page, '새봄내과').click();
  await row(page, '새봄내과의원').click();
  await expect(page).toHaveURL(`/document/${id}`);
});
