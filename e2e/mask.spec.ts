import sharp from 'sharp';

import { button } from '../dev/controls';
import { pointIn } from '../dev/finger';
import { makePaper } from '../dev/papers/paper';
import { LedgerBuilder } from '../dev/seed/ledger-builder';
import { seedPage } from '../dev/seed/pages';
import { expectAccessible } from './support/access';
import { expect, test } from './support/test';

const outlines = (page) => page.getByRole('img', { name: 'ID number not masked' });

async function isPainted(page, { x, y }) {
  const shot = await page.screenshot({ clip: { x: x - 2, y: y - 2, width: 4, height: 4 } });
  return (await sharp(shot).stats()).channels.slice(0, 3).every(({ max }) => max === 0);
}

test.beforeEach(async ({ page, openWith }) => {
  const builder = new LedgerBuilder();
  const { id } = builder.add({ type: 'prescription', patientPaid: 0 });
  const prescription = await seedPage(makePaper('prescription'));
  await openWith(builder, { path: `/document/${id}`, pageFor: () => prescription });
  await button(page, 'Mask ID numbers').click();
  await page.getByRole('img', { name: 'The page to paint on' }).waitFor();
});

test('a finger paints at once, and only paint over the whole number clears its outline', async ({
  page,
  finger,
}) => {
  await expectAccessible(page);
  const number = outlines(page).first();
  const [left, middle, right] = await Promise.all([0.1, 0.5, 0.9].map((x) => pointIn(number, { x })));

  await finger.down(left);
  await finger.moveTo(middle);
  await expect.poll(() => isPainted(page, left)).toBe(true);
  await finger.up();
  await expect(button(page, 'Undo')).toBeEnabled();
  await expect(outlines(page)).toHaveCount(2);

  await finger.swipe(middle, right);
  await expect(outlines(page)).toHaveCount(1);
  await button(page, 'Undo').tap();
  await expect(outlines(page)).toHaveCount(2);
  await expect.poll(() => isPainted(page, right)).toBe(false);
  expect(await isPainted(page, left)).toBe(true);

  await page.getByRole('slider', { name: 'Brush size' }).press('End');
  await page.touchscreen.tap(middle.x, middle.y + 100);
  await expect.poll(() => isPainted(page, { x: middle.x + 24, y: middle.y + 100 })).toBe(true);
  await button(page, 'Clear').tap();
  await expect.poll(() => isPainted(page, left)).toBe(false);
});

test('a pinch zooms without painting, and paint then lands under the finger', async ({ page, finger }) => {
  const number = outlines(page).first();
  const { width } = await number.boundingBox();
  const { x, y } = await pointIn(number);
  const fingersApart = (gap) => [
    { x: x - gap, y },
    { x: x + gap, y },
  ];
  await finger.down(...fingersApart(20));
  await finger.moveTo(fingersApart(90));
  await finger.up();
  await expect.poll(async () => (await number.boundingBox()).width).toBeGreaterThan(width * 1.5);
  await expect(button(page, 'Undo')).toBeDisabled();

  await page.getByRole('slider', { name: 'Brush size' }).press('End');
  await finger.swipe(await pointIn(number, { x: 0 }), await pointIn(number, { x: 1 }));
  await expect(outlines(page)).toHaveCount(1);
});

test('a wrong outline can be dismissed, leaving asks first, and a saved mask stays', async ({ page }) => {
  await button(page, 'Wrongly outlined?').tap();
  await button(page, 'Cover it').tap();
  await page.getByText('2 of 2').waitFor();
  await button(page, 'Not an ID number').tap();
  await button(page, 'Back').tap();
  await button(page, 'Cancel').tap();
  await button(page, 'Save').tap();

  await expect(page).toHaveURL(/\/document\//);
  await page.reload();
  await expect(page.getByText('ID number masked')).toBeVisible();
  await expect(outlines(page)).toHaveCount(0);
});
