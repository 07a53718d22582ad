import { unique } from '../../collections';
import type { PaperMarks } from '../../model/document';
import { distanceBelow, distanceBeside, nearest, nearestBeside } from '../layout/neighbours';
import { findInRows, type Printed } from '../layout/rows';
import type { Label, Sheet } from '../sheet';

/** Other papers are matched by these marks and nobody checks them, so each is left out unless it is sure. */

const BUSINESS_NUMBER = /(?<!\d-?)(\d{3})[ -]{0,3}(\d{2})[ -]{0,3}(\d{5})(?!-?\d)/g;
const CHECK_WEIGHTS = [1, 3, 7, 1, 3, 7, 1, 3, 5];

const SERIAL = /(?<![\w*][ ,.~-]{0,3}|\d\S)[A-Z]{0,2}\d{3,}(?: ?- ?\d+){0,2}(?![ ,.~-]{0,3}[\w*년]|\S\d)/g;
const DATE = /^\d{4}-\d\d-\d\d$/;

/** "2 / 3 페이지" (page), "Page 2 of 3", "페이지: 2/3". */
const PAGE_WORD = '(?:페이지|쪽|page)';
const PAGE_OF = '(\\d\\d?) ?(?:/|of) ?(\\d\\d?)';
const PAGE = new RegExp(`${PAGE_WORD}[\\s:]*${PAGE_OF}(?![\\d/])|(?<![\\d/])${PAGE_OF} ?${PAGE_WORD}`, 'gi');

/** The family names of nearly everyone in Korea. */
const FAMILY_NAMES =
  '김이박최정강조윤장임한오서신권황안송전홍유류고문양손배백허남심노하곽성차주우구나라민진지엄채원천방공현함변염여추도소석선설마길연위표명기반왕금옥육인맹제모탁국어은편용예봉경';
/** Two to four syllables, of which some may be hidden, and then perhaps 님 (Mr, Ms) or details in brackets. */
const PERSON = new RegExp(`^([${FAMILY_NAMES}][가-힣*○]{1,3}?)(?:님|귀하)?(?:\\(|$)`);

export function readBusinessNumber(sheet: Sheet): PaperMarks['businessNumber'] {
  const numbers = findInRows(sheet.rows, BUSINESS_NUMBER, ([, ...groups]) =>
    hasRightCheckDigit(groups.join('')) ? groups.join('-') : null,
  );
  const labelled = sheet.labelsFor('businessNumber').flatMap((label) => nearestBeside(label, numbers) ?? []);
  const hyphenated = numbers.filter((number) => number.row.text.includes(number.value));
  return agreed((labelled.length > 0 ? labelled : hyphenated).map((number) => number.value));
}

/** The last digit of a business number, from the nine before it. */
export function businessCheckDigit(digits: string): number {
  const sum = CHECK_WEIGHTS.reduce((total, weight, index) => total + weight * Number(digits[index]), 0);
  return (10 - ((sum + Math.floor(Number(digits[8]) / 2)) % 10)) % 10;
}

function hasRightCheckDigit(digits: string): boolean {
  return Number(digits) > 0 && digits.endsWith(String(businessCheckDigit(digits)));
}

export function readReceiptNumber(sheet: Sheet): PaperMarks['receiptNumber'] {
  const serials = findInRows(sheet.rows, SERIAL, ([text]) =>
    DATE.test(text) ? null : text.replace(/ /g, ''),
  );
  return agreed(sheet.labelsFor('receiptNumber').flatMap((label) => valueOf(sheet, label, serials) ?? []));
}

export function readPageNumber(sheet: Sheet): PaperMarks['pageNumber'] {
  const pages = findInRows(sheet.rows, PAGE, ([, ...groups]) => {
    const [page = 0, count = 0] = groups.filter(Boolean).map(Number);
    return page >= 1 && page <= count ? page : null;
  });
  return agreed(pages.map((page) => page.value));
}

export function readPatientName(sheet: Sheet): PaperMarks['patientName'] {
  const own = sheet.labelsFor('patientName');
  const footer = sheet.labelsFor('businessNumber', 'staffName', 'sum');
  const plain = sheet
    .labelsFor('personName')
    .filter((label) => footer.every((other) => other.y > label.y + label.height));
  const texts = (own.length > 0 ? own : plain.slice(0, 1)).flatMap(
    (label) => valueOf(sheet, label, sheet.cells) ?? [],
  );
  return agreed(texts.flatMap((text) => PERSON.exec(text.replace(/[\s|]/g, ''))?.[1] ?? []));
}

/** The text beside or under a label, unless another label comes first, as it does where the cell is empty. */
function valueOf(sheet: Sheet, label: Label, texts: readonly Printed<string>[]): string | undefined {
  const labels = sheet.labels.filter((other) => other !== label && other.value !== 'serialNote');
  const found = [distanceBeside, distanceBelow]
    .map((distance) => nearest<Printed<string>>([...labels, ...texts], (item) => distance(label, item)))
    .find((item) => item && texts.includes(item));
  const holdsLabel =
    found &&
    labels.some(({ row, start }) => row === found.row && start >= found.start && start < found.start + 4);
  return found && !holdsLabel && !found.isDoubtful && sheet.quality !== 'poor' ? found.value : undefined;
}

function agreed<Value>(values: readonly Value[]): Value | undefined {
  return unique(values).length === 1 ? values[0] : undefined;
}
