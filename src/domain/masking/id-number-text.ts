import { sortBy } from '../collections';
import { dateFromParts, type IsoDate } from '../dates';

/** The characters from `start` up to, and without, `end`. */
export interface Span {
  start: number;
  end: number;
}

/** What recognizers and typists put for a digit. */
const LOOK_ALIKES: Record<string, string> = {
  O: '0',
  o: '0',
  D: '0',
  Q: '0',
  ㅇ: '0',
  l: '1',
  I: '1',
  i: '1',
  '|': '1',
  ㅣ: '1',
  Z: '2',
  S: '5',
  B: '8',
};
const DASHES = /[\u00ad\u2010-\u2015−﹣－─ㅡ一ー_]/g;
const MASKS = /[＊∗✱※★☆●○◯•∙·ㆍ…■□▪◆#+×xX]/g;
const FULL_WIDTH_DIGITS = /[０-９]/g;

const DIGITS = `0-9${Object.keys(LOOK_ALIKES).join('')}`;
const DIGIT = `[${DIGITS}]`;
const ANY_DIGIT = new RegExp(DIGIT, 'g');
const GAP = '\\s{0,3}';
const DASH = '\\s{0,12}-(?: ?-)?\\s{0,12}';
const spaced = (symbol: string, count: number) => `${symbol}(?:${GAP}${symbol}){${count - 1}}`;
const BIRTH = `(${spaced(DIGIT, 6)})`;
/** More digits here make it an account, a card number or an amount. */
const END = '(?![-,.]?\\d)';

/** Letters and table rules alone are no number. */
const MIN_TRUE_DIGITS = 2;
/** How far back the date goes with which a receipt number starts. */
const RECEIPT_YEARS = 12;

/** The century of birth, by the first digit after the dash. */
const CENTURIES = [undefined, 1900, 1900, 2000, 2000, 1900, 1900, 2000, 2000];

interface Halves {
  birth: string;
  tail: string;
}

/** A way in which a number is printed or misread. The less it shows, the more its digits have to prove. */
interface Shape {
  pattern: RegExp;
  fits(halves: Halves, today: IsoDate): boolean;
}

const shape = (source: string, fits: Shape['fits']): Shape => ({
  pattern: new RegExp(`(?<!\\d)${source}`, 'g'),
  fits,
});

const SHAPES: readonly Shape[] = [
  // 900101-1234567, whatever the date: one misread digit must not hide the other twelve.
  shape(`${BIRTH}${DASH}(${spaced(DIGIT, 7)})(?!\\d)`, ({ tail }) => /^[1-8]/.test(tail)),
  // 900101-1******, 900101-.......
  shape(`${BIRTH}${DASH}((?:${DIGIT}${GAP}){0,6}[*.](?:${GAP}[*.]){2,11})(?![*.]*-?\\d)`, () => true),
  // ******-1234567, 900101-****567
  shape(`([*${DIGITS}]{6})${DASH}([*${DIGITS}]{7})(?!\\*)${END}`, ({ birth, tail }) =>
    (birth + tail).includes('*'),
  ),
  // 9001011234567, 900101 1234567, 900101.1234567, 9001011******
  shape(`(${DIGIT}{6})\\s{0,12}[.,:~=*/]?${GAP}(${DIGIT}{7})(?!\\d)`, isBorn),
  shape(`(${DIGIT}{6})${GAP}(${DIGIT}?${GAP}[*.]{5,8})(?![*.])${END}`, isBorn),
  // 9 0 0 1 0 1 1 2 3 4 5 6 7
  shape(`(?<!\\b\\d )((?:${DIGIT} ){6})${GAP}((?:${DIGIT} ){6}${DIGIT})(?!\\d| \\d\\b)`, isBorn),
  // 900101-1
  shape(`${BIRTH}${DASH}(${DIGIT})(?!${DIGIT}*\\d)${END}`, isBorn),
  // 900101-12367, 1900101-12345671: digits were lost, or the cell's rules were read as ones.
  shape(
    `(?<!\\d-)1?(${DIGIT}{6})${DASH}(${DIGIT}{2,8})${END}`,
    (halves, today) => isBorn(halves, today) && !startsLikeReceiptNumber(halves.birth, today),
  ),
];

/** Whether the digits give a day of birth that has come. Numbers issued since 2020 have no checksum. */
function isBorn({ birth, tail }: Halves, today: IsoDate): boolean {
  const centuries = /^\d/.test(tail) ? [CENTURIES[Number(tail[0])]] : [1900, 2000];
  const pair = (at: number) => Number(birth.slice(at, at + 2));
  return centuries.some((century) => {
    const day = century && dateFromParts(century + pair(0), pair(2), pair(4));
    return !!day && day <= today;
  });
}

/** Receipt numbers start with a recent YYMMDD or YYYYMM. */
function startsLikeReceiptNumber(digits: string, today: IsoDate): boolean {
  const thisYear = Number(today.slice(0, 4));
  return [`20${digits.slice(0, 2)}`, digits.slice(0, 4)]
    .map((year) => thisYear - Number(year))
    .some((age) => age >= 0 && age <= RECEIPT_YEARS);
}

/** One spelling for digits, dashes and masks. Every character keeps its place. */
function simplify(text: string): string {
  return text
    .replace(FULL_WIDTH_DIGITS, (digit) => digit.normalize('NFKC'))
    .replace(DASHES, '-')
    .replace(MASKS, '*');
}

function asDigits(text: string): string {
  return text.replace(/\s/g, '').replace(/\D/g, (letter) => LOOK_ALIKES[letter] ?? letter);
}

export function countDigits(text: string): number {
  return text.match(/[\d０-９]/g)?.length ?? 0;
}

function mergeOverlapping(spans: readonly Span[]): Span[] {
  const merged: Span[] = [];
  for (const span of sortBy(spans, ({ start }) => start)) {
    const last = merged[merged.length - 1];
    if (last && span.start < last.end) last.end = Math.max(last.end, span.end);
    else merged.push({ ...span });
  }
  return merged;
}

/** Where a line of text holds resident registration numbers, whole or in part. */
export function findIdNumberSpans(text: string, today: IsoDate): Span[] {
  if (countDigits(text) < MIN_TRUE_DIGITS) return [];
  const simple = simplify(text);
  const spans: Span[] = [];
  for (const { pattern, fits } of SHAPES) {
    for (let match = pattern.exec(simple); match; match = pattern.exec(simple)) {
      const [whole, birth = '', tail = ''] = match;
      const halves = { birth: asDigits(birth), tail: asDigits(tail) };
      if (countDigits(whole) >= MIN_TRUE_DIGITS && fits(halves, today)) {
        spans.push({ start: match.index, end: match.index + whole.length });
      }
      // A match that began on a look-alike may overlap the true number.
      pattern.lastIndex = match.index + 1;
    }
  }
  return mergeOverlapping(spans);
}

/** Turns each digit within the spans into a star, so the text keeps its length. */
export function starDigits(text: string, spans: readonly Span[]): string {
  return spans.reduce(
    (starred, { start, end }) =>
      starred.slice(0, start) +
      starred.slice(start, end).replace(FULL_WIDTH_DIGITS, '*').replace(ANY_DIGIT, '*') +
      starred.slice(end),
    text,
  );
}

/** For names and notes that the user types. */
export function redactIdNumbers(text: string, today: IsoDate): string {
  return starDigits(text, findIdNumberSpans(text, today));
}
