import { dateFromParts, type IsoDate } from '../../dates';
import { findInRows, rowOfText, type Printed, type Row } from '../layout/rows';
import { differingPlaces } from './digits';

/** A dash, a dot, 년 (year) or 월 (month), whatever one of those was misread as, or just the gap that it left. */
const BREAK = '(?:\\s*[^\\d\\s]{1,2}\\s*|\\s+)';

const SPELLINGS = [
  `(20\\d\\d)${BREAK}(\\d\\d?)(?! ?년)${BREAK}(?:0(?=0))?(\\d\\d?)`, // 2024-03-09, 2024. 3. 9., 2024년 03월 09일
  '(20\\d\\d)[-.]?(\\d\\d)[-.]?(\\d\\d)(?!\\d|\\s?-\\s?(?!20\\d{6})\\d)', // 20240309, with no serial after it
  '([0-3]\\d) ?[-.,/년] ?(\\d\\d?) ?[-.,/월] ?(\\d\\d?)(?!\\d)', // 24.03.09
  '([0-3]\\d)[ .,]?(\\d\\d)[ .,]?(\\d\\d)(?= ?[부까])', // the same with a dot lost, before "from" or "until"
];
const DATE = new RegExp(`(?<!\\d)(?:${SPELLINGS.join('|')})`, 'g');

/** Receipt and prescription numbers begin with their day: 20240309-00012. */
const DATED_SERIAL = /(?<!\d)(20\d\d)(\d\d)(\d\d)(?=\s?-?\s?\d{3,6}(?!\d))/g;

const LOOK_ALIKE_DIGITS = ['06', '08', '09', '17', '38', '56', '68', '89'];

/** 2024-03-1 has lost a digit. */
const CUT_SHORT = /[-./]0\d[-./]\d$/;

function toDate(match: RegExpExecArray): IsoDate | null {
  if (CUT_SHORT.test(match[0])) return null;
  const [year = 0, month = 0, day = 0] = match.slice(1).filter(Boolean).map(Number);
  return dateFromParts(2000 + (year % 100), month, day);
}

export function findDates(rows: readonly Row[]): Printed<IsoDate>[] {
  return findInRows(rows, DATE, toDate);
}

export function findSerialDates(rows: readonly Row[]): Printed<IsoDate>[] {
  return findInRows(rows, DATED_SERIAL, toDate);
}

/** Where a date seems to be printed but was read only in part: two of its year, month and day are there. */
export function findTraces(rows: readonly Row[], date: IsoDate): Printed<IsoDate>[] {
  const [year, month, day] = date.split('-').map((part) => part.replace(/^0/, '0?'));
  const pairs = [`${year}\\D{1,5}${month}`, `${year}\\D.{0,8}${day}\\s*일`, `${month}\\s*월\\s*${day}`];
  return findInRows(rows, new RegExp(`(?<!\\d)(?:${pairs.join('|')})(?!\\d)`, 'g'), () => date);
}

/** Two dates that differ in just one digit are suspect: in the day, only by a pair that recognizers confuse. */
export function mayBeMisreadAs(printed: IsoDate, read: IsoDate): boolean {
  const [at, ...more] = differingPlaces(printed, read);
  if (at === undefined || more.length > 0) return false;
  return at < 'YYYY-MM'.length || LOOK_ALIKE_DIGITS.includes([printed[at], read[at]].sort().join(''));
}

/** The first date in a piece of text, in any spelling that papers use. */
export function dateIn(text: string): IsoDate | null {
  const rows = [rowOfText(text)];
  return (findDates(rows)[0] ?? findSerialDates(rows)[0])?.value ?? null;
}
