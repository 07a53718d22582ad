import { pointIn } from '../../dev/finger';
import { expect } from './test';

export const cards = (page) => page.getByRole('article');
/** By one of its institutions. */
export const card = (page, name) => page.getByRole('article', { name });
/** The part of a card that expands it, and lifts it. */
export const face = (page, name) => card(page, name).getByRole('button').first();
/** The row of an institution's receipt. */
export const row = (page, name) => page.getByRole('button', { name: new RegExp(`^${name} .*Receipt`) });
export const banner = (page) => page.getByRole('button', { name: 'Expected reimbursement' });
export const sheet = (page) => page.getByRole('dialog').last();
export const undoBar = (page) => page.getByRole('status').filter({ hasText: 'Undo' });

/** What is held leaves a faint copy behind. */
export async function expectLifted(element) {
  await expect(element.locator('..')).toHaveCSS('opacity', '0.3');
}

/** Presses until the element lifts, and keeps the finger down. */
export async function lift(finger, element) {
  await element.click({ trial: true });
  await finger.down(await pointIn(element));
  await expectLifted(element);
}

export async function dragOnto(finger, element, target) {
  await lift(finger, element);
  await finger.moveTo(await pointIn(target));
  await finger.up();
}
