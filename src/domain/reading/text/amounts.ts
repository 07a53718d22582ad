import { maxBy } from '../../collections';
import { findInRows, rowOfText, type Printed, type Row } from '../layout/rows';

export interface Amount extends Printed<number> {
  /** It has a thousands separator, so it is no code or count. */
  isGrouped: boolean;
}

/** 12,300 or 12.300. One more digit may follow: the circled number of the next cell. */
const GROUPED = /(?<!\d[,.]?|\S,)[1-9]\d{0,2}(?:(?: ?[,.]{1,2} ?|[:;](?=0))\d{3}){1,2}(?!\d\d|[,.]\d|m[glL])/;
/** 12300, unless it is a piece of a longer amount, a date, a time, a phone number, a code or a formula. */
const BARE = /(?<![\w+제]|\d[-.,:/~]|\*-|\S,)(?!(?<=[,.])\d{3}\b)(?:[1-9]\d{1,7}|0)(?![\w+)%]|[-.,:/~][\d*])/;
/** Years, months, days, times, ages, beds, rooms, floors, articles, tablets. */
const UNITS = '[년월일회세인호층조정]';
const AMOUNT = new RegExp(`${GROUPED.source}|${BARE.source}(?!${UNITS})`, 'g');

export function findAmounts(rows: readonly Row[]): Amount[] {
  return findInRows(rows, AMOUNT, ([text]) => Number(text.replace(/\D/g, ''))).map((amount) => ({
    ...amount,
    isGrouped: amount.end - amount.start > String(amount.value).length,
  }));
}

/** The amount in a piece of text: the largest, since a label's own number may stand beside it. */
export function amountIn(text: string): number | null {
  return maxBy(findAmounts([rowOfText(text)]), (amount) => amount.value)?.value ?? null;
}
