import './configure-arktype';

import { type, type Out, type Type } from 'arktype';

import type { IsoDate } from '../dates';
import { MAX_WON, parseWon } from './won';

export { type };

const COUNTS = {
  months: /^(\d+)\s*(개월|달|months?)?$/i,
  days: /^(\d+)\s*(일|days?)?$/i,
  percent: /^(\d+)\s*%?$/,
  megabytes: /^(\d+)\s*(mb?|메가)?$/i,
};
type Unit = keyof typeof COUNTS;

/** What the rules below say at a field. */
export interface FieldProblems {
  required: string;
  notAnAmount: string;
  amountTooLarge: string;
  outOfRange(min: number, max: number, unit: Unit): string;
  tooLong(max: number): string;
  futureDate: string;
}

/** A rule that turns typed text into its value. */
type Typed<Value> = Type<(text: string) => Out<Value>>;

const MAX_NAME_LENGTH = 200;
const MAX_ROOM_DAYS = 366;

/** An amount in won. Left empty, it is 0. */
export function wonField(problems: FieldProblems): Typed<number> {
  return type('string').pipe((text, context) => {
    const amount = text.trim() === '' ? 0 : parseWon(text);
    if (amount === null) return context.error({ message: problems.notAnAmount });
    return amount > MAX_WON ? context.error({ message: problems.amountTooLarge }) : amount;
  });
}

/** A small whole number, with or without its unit: 3, ３, 3개월. Another unit is refused, not ignored. */
export function countField(
  problems: FieldProblems,
  { unit, min, max, whenEmpty }: { unit: Unit; min: number; max: number; whenEmpty?: number },
): Typed<number> {
  return type('string').pipe((typed, context) => {
    const text = typed.normalize('NFKC').trim();
    if (text === '') return whenEmpty ?? context.error({ message: problems.required });
    const count = Number(COUNTS[unit].exec(text)?.[1]);
    return count >= min && count <= max
      ? count
      : context.error({ message: problems.outOfRange(min, max, unit) });
  });
}

export function roomDaysField(problems: FieldProblems): Typed<number> {
  return countField(problems, { unit: 'days', min: 1, max: MAX_ROOM_DAYS, whenEmpty: 1 });
}

/** Free text, trimmed, with Hangul composed as keyboards type it. */
export function textField(
  problems: FieldProblems,
  { max = MAX_NAME_LENGTH, required = false } = {},
): Typed<string> {
  return type('string').pipe((typed, context) => {
    const text = typed.normalize('NFC').trim();
    if (required && text === '') return context.error({ message: problems.required });
    return [...text].length > max ? context.error({ message: problems.tooLong(max) }) : text;
  });
}

export function pastDateField(problems: FieldProblems, today: IsoDate): Type<IsoDate | null> {
  return type('string | null').narrow(
    (date, context) => date === null || date <= today || context.reject({ message: problems.futureDate }),
  );
}
