import { maxBy } from '../collections';
import type { Point, Rect } from '../geometry';
import type { Reading } from '../reading/reading';
import { amountIn } from '../reading/text/amounts';
import { dateIn } from '../reading/text/dates';
import { groupDigits } from '../typing/won';

export type Box = Reading['boxes'][number];

/** The fields whose value is printed in one place, so that a box can fill them. */
export const PRINTED_FIELDS = ['patientPaid', 'institutionName', 'treatmentDate', 'paymentDate'] as const;
export type PrintedField = (typeof PRINTED_FIELDS)[number];

/** How far a finger may miss a box, as a fraction of the page. */
const REACH = 0.012;

/** 상호 (trade name), 명칭 (name) and 가맹점명 (merchant), where one shares a box with its value. */
const NAME_LABEL = /^\s*(상\s*호\s*명?|(요양기관)?\s*명\s*칭|가맹점명?)\s*[:：]?\s*/;

export function boxAt(boxes: readonly Box[], { x, y }: Point): Box | undefined {
  const beyond = (from: number, length: number, at: number) => Math.abs(at - from - length / 2) - length / 2;
  // Negative inside a box, so that of two that overlap, the one that the finger is deeper in wins.
  const distance = (where: Rect) =>
    Math.max(beyond(where.x, where.width, x), beyond(where.y, where.height, y));
  const nearest = maxBy(boxes, ({ where }) => -distance(where));
  return nearest && distance(nearest.where) <= REACH ? nearest : undefined;
}

/** A box's text as the field would hold it, or null where it is no value for that field. */
export function valueFor(field: PrintedField, text: string): string | null {
  if (field === 'institutionName') {
    const name = text.replace(NAME_LABEL, '').trim();
    const isSpacedOut = /^\S( \S)+$/.test(name);
    const joined = isSpacedOut ? name.replace(/ /g, '') : name;
    return /[가-힣A-Za-z]{2}/.test(joined) ? joined : null;
  }
  if (field !== 'patientPaid') return dateIn(text);
  const amount = amountIn(text);
  return amount === null ? null : groupDigits(amount);
}
