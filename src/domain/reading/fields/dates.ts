import { maxBy, sortBy } from '../../collections';
import { daysBetween, type IsoDate } from '../../dates';
import type { LabelName } from '../labels';
import { gapBetween, isRightOf, linesApart, linesBelow, type Found, type Spot } from '../layout/spot';
import type { Doubt } from '../reading';
import type { Sheet } from '../sheet';
import { findSerialDates } from '../text/dates';
import type { Form } from './form';
import type { Verdict } from './verdict';

interface LabelledDate extends Found<IsoDate> {
  label: LabelName | undefined;
}

export interface PaperDates {
  treatment: Verdict<IsoDate>;
  payment: Verdict<IsoDate>;
  /** The end of the period billed, where that is longer than a day. */
  lastDay?: Found<IsoDate>;
}

const DATE_LABELS: LabelName[] = [
  'treatmentDate',
  'dispensingDate',
  'issueNumber',
  'paymentDate',
  'printDate',
  'otherDate',
  'receiptNumber',
];

/** The labels of the day of treatment, best first. */
const TREATMENT_LABELS: Partial<Record<Form, LabelName[]>> = {
  pharmacyReceipt: ['dispensingDate', 'treatmentDate'],
  prescription: ['issueNumber', 'treatmentDate', 'printDate'],
};
const USUAL_TREATMENT_LABELS: LabelName[] = ['treatmentDate', 'dispensingDate'];

/** In heights of the text. Overprinted values drift by more than a line. */
const BESIDE = { lines: 1.4, gap: 16 };
const BELOW = { lines: 3.5, gap: 4 };
const RANGE_GAP = 8;
/** A payment later than this after the treatment is more likely a misread digit. */
const USUAL_DAYS_TO_PAY = 62;
const LONGEST_PERIOD_DAYS = 366;

export function readDates(sheet: Sheet, form: Form): PaperDates {
  const labels = sheet.labelsFor(...DATE_LABELS);
  const dates = sheet.dates
    .map((date) => {
      const near = labels.filter((label) => distanceFrom(label, date) < Infinity);
      return { ...date, label: maxBy(near, (label) => -distanceFrom(label, date))?.value };
    })
    .filter((date) => date.label !== 'otherDate');
  const treatment = readTreatmentDate(sheet, form, dates);
  const lastDay = treatment.chosen && dates.find((date) => endsPeriod(treatment.chosen!, date));
  return { treatment, payment: readPaymentDate(form, dates, treatment, lastDay), lastDay };
}

/** A value stands right of its label or, in a table's head, under it. */
function distanceFrom(label: Spot, date: Spot): number {
  const gap = gapBetween(label, date);
  const lines = linesBelow(label, date);
  if (isRightOf(label, date) && Math.abs(lines) < BESIDE.lines && gap < BESIDE.gap)
    return Math.abs(lines) + gap / 6;
  return lines > 0.5 && lines < BELOW.lines && gap < BELOW.gap ? lines + gap / 6 : Infinity;
}

function followsOnLine(first: Spot, next: Spot): boolean {
  return isRightOf(first, next) && linesApart(first, next) < 0.6 && gapBetween(first, next) < RANGE_GAP;
}

function endsPeriod(first: Found<IsoDate>, date: LabelledDate): boolean {
  if (date.value <= first.value || !followsOnLine(first, date)) return false;
  return (
    (date.label ?? 'treatmentDate') === 'treatmentDate' &&
    daysBetween(first.value, date.value) <= LONGEST_PERIOD_DAYS
  );
}

function readTreatmentDate(sheet: Sheet, form: Form, dates: readonly LabelledDate[]): Verdict<IsoDate> {
  if (form === 'cardSlip') return { doubt: null, others: dates };
  const printed = [...dates, ...findSerialDates(sheet.rows)];
  const times = (date: Found<IsoDate>) => printed.filter((other) => other.value === date.value).length;
  const labelled =
    (TREATMENT_LABELS[form] ?? USUAL_TREATMENT_LABELS)
      .map((name) => dates.filter((date) => date.label === name))
      .find((found) => found.length > 0) ?? [];
  const firstDays = labelled.filter(
    (date) => !labelled.some((other) => other.value < date.value && followsOnLine(other, date)),
  );
  const [chosen, ...rest] = sortBy(firstDays, (date) => -times(date));
  if (chosen) {
    const isTied = rest.some((date) => date.value !== chosen.value && times(date) === times(chosen));
    return { chosen, doubt: isTied ? 'severalCandidates' : null, others: [...rest, ...printed] };
  }
  const guess = dates.find((date) => !date.label) ?? printed[0];
  return { chosen: guess, doubt: guess ? 'noLabel' : 'notFound', others: printed };
}

function readPaymentDate(
  form: Form,
  dates: readonly LabelledDate[],
  treatment: Verdict<IsoDate>,
  lastDay?: Found<IsoDate>,
): Verdict<IsoDate> {
  const fromFoot = [...dates].reverse();
  const isReceipt = form === 'hospitalReceipt' || form === 'pharmacyReceipt';
  if (!isReceipt && form !== 'cardSlip' && form !== 'unknown') return { doubt: null, others: [] };
  const visit = treatment.chosen;
  // A pharmacy issues its receipt on payment. A hospital prints one whenever it is asked, even years later.
  const labelled = dates.filter(
    ({ label }) => label === 'paymentDate' || (label === 'printDate' && form === 'pharmacyReceipt'),
  );
  const chosen = labelled.find((date) => date.label === 'paymentDate') ?? labelled[0];
  if (chosen)
    return {
      chosen,
      doubt: visit ? doubtOfPayment(chosen.value, visit.value, (lastDay ?? visit).value) : null,
      others: fromFoot,
    };
  if (form === 'cardSlip')
    return { chosen: dates[0], doubt: dates[0] ? 'noLabel' : 'notFound', others: dates };

  const printDays = fromFoot.filter(
    (date) => visit && linesApart(visit, date) > 1 && (!date.label || date.label === 'printDate'),
  );
  const sameDay = printDays.find((date) => date.value === visit?.value);
  return { chosen: sameDay, doubt: sameDay ? treatment.doubt : null, others: fromFoot };
}

function doubtOfPayment(paid: IsoDate, firstDay: IsoDate, lastDay: IsoDate): Doubt | null {
  return paid < firstDay || daysBetween(lastDay, paid) > USUAL_DAYS_TO_PAY ? 'unconfirmed' : null;
}
