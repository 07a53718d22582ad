import { dateFromParts, type IsoDate } from '../dates';
import { countDigits, DIGIT, DIGITS } from './id-symbols';

const GAP = '\\s{0,3}';
const DASH = '\\s{0,12}-(?: ?-)?\\s{0,12}';
const spaced = (symbol: string, count: number) => `${symbol}(?:${GAP}${symbol}){${count - 1}}`;
const BIRTH = `(${spaced(DIGIT, 6)})`;
/** What a digit becomes under a rule, a fold or a seal. A closing bracket is no such thing: it ends a number. */
const BLOT = `[^${DIGITS}\\s)-]`;
/** More digits here make it an account, a card number or an amount. */
const END = '(?![-,.]?\\d)';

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

/** For simplified text. Each pattern captures the two halves. */
export const SHAPES: readonly Shape[] = [
  // 900101-1234567, whatever the date: one misread digit must not hide the other twelve.
  shape(`${BIRTH}${DASH}(${spaced(DIGIT, 7)})(?!\\d)`, (halves, today) =>
    isRecentYear(halves.birth.slice(0, 4), today) ? isBorn(halves, today) : /^[1-8]/.test(halves.tail),
  ),
  // 900101-1******, 900101-.......
  shape(`${BIRTH}${DASH}((?:${DIGIT}${GAP}){0,6}[*.](?:${GAP}[*.]){2,11})(?![*.]*-?\\d)`, () => true),
  // ******-1234567, 900101-****567
  shape(`([*${DIGITS}]{6})${DASH}([*${DIGITS}]{7})(?!\\*)${END}`, ({ birth, tail }) =>
    (birth + tail).includes('*'),
  ),
  // 9001011234567, 900101 1234567, 900101.1234567
  shape(`(${DIGIT}{6})\\s{0,12}[.,:~=*/]?${GAP}(${DIGIT}{7})(?!\\d)`, isBorn),
  // 900101는1234567
  shape(`(${DIGIT}{6})${BLOT}(${DIGIT}{7})(?!\\d)`, isBorn),
  // 9001011******, 900101123****, 900101****567
  shape(`(${DIGIT}{6})${GAP}(${DIGIT}?${GAP}[*.]{5,8})(?![*.])${END}`, isBorn),
  shape(`(${DIGIT}{6})([*${DIGITS}]{7})(?!\\*)${END}`, isBorn),
  // 9 0 0 1 0 1 1 2 3 4 5 6 7
  shape(`(?<!\\b\\d )((?:${DIGIT} ){6})${GAP}((?:${DIGIT} ){6}${DIGIT})(?!\\d| \\d\\b)`, isBorn),
  // 900101-1
  shape(`${BIRTH}${DASH}(${DIGIT})(?!${DIGIT}*\\d)${END}`, isBorn),
  // 900101-12 4567, 90 101-1234567: a digit has faded away.
  shape(
    `(?<!\\d-)${BIRTH}${DASH}(${spaced(DIGIT, 6)})${END}`,
    (halves, today) => isBorn(halves, today) && !startsLikeReceiptNumber(halves.birth, today),
  ),
  shape(`(?<!\\d[-.,/])(${spaced(DIGIT, 5)})-([1-8]${DIGIT}{6})${END}`, () => true),
  // 900101-, 900101-12367, 900101-1그34567, 1900101-12345671: only the first half is whole.
  shape(
    `(?<!\\d-)1?(${DIGIT}{6}) ?-((?: ?${BLOT}{0,2}${DIGIT}(?:${BLOT}{0,2}${DIGIT}){0,7})?)(?![*.]*-?\\d)`,
    isBornWithDamagedTail,
  ),
  // 00101-1234567, 90그101-1******: only the second half is whole.
  shape(
    `(?<!\\d[-.,/])(${DIGIT}{1,7}(?:${BLOT}{1,2}${DIGIT}{0,5})?)${DASH}([1-8](?:${DIGIT}{6}|[*.]{3,8})|\\*{6,8})(?![*.])${END}`,
    ({ birth }, today) =>
      countDigits(birth) >= 4 &&
      birth.length >= 5 &&
      birth.length <= 7 &&
      !startsLikeReceiptNumber(birth, today),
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

function isBornWithDamagedTail({ birth, tail }: Halves, today: IsoDate): boolean {
  // A child's number starts as a receipt number does, so its tail has to have its full length.
  if (startsLikeReceiptNumber(birth, today))
    return /^[3478].*\D/.test(tail) && tail.length >= 7 && isBorn({ birth, tail }, today);
  const isOldSerial = /^[01]/.test(birth) && tail.startsWith('0');
  return !isOldSerial && isBorn({ birth, tail: '' }, today);
}

function isRecentYear(year: string, today: IsoDate): boolean {
  const age = Number(today.slice(0, 4)) - Number(year);
  return age >= 0 && age <= RECEIPT_YEARS;
}

/** Receipt numbers start with a recent YYMMDD or YYYYMM. */
function startsLikeReceiptNumber(digits: string, today: IsoDate): boolean {
  return [`20${digits.slice(0, 2)}`, digits.slice(0, 4)].some((year) => isRecentYear(year, today));
}
