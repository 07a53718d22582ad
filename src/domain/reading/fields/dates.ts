import { groupBy, sortBy } from '../../collections';
import { daysBetween, type IsoDate } from '../../dates';
import { DATES, namesOf, type LabelName } from '../labels';
import { distanceBelow, distanceBeside, nearest } from '../layout/neighbours';
import type { Printed } from '../layout/rows';
import { gapBetween, isRightOf, linesApart, type Spot } from '../layout/spot';
import type { Doubt } from '../reading';
import type { Sheet } from '../sheet';
import { findSerialDates, findTraces, mayBeMisreadAs } from '../text/dates';
import { isInSentence } from '../text/prose';
import type { Form } from './form';
import type { Verdict } from './verdict';

interface PaperDate extends Printed<IsoDate> {
  label?: LabelName;
}

export interface PaperDates {
  treatment: Verdict<IsoDate>;
  payment: Verdict<IsoDate>;
  /** The end of the period billed, where that is longer than a day. */
  lastDay?: Printed<IsoDate>;
}

const DATE_LABELS: LabelName[] = [...namesOf(DATES), 'receiptNumber', 'patientNumber'];
const DECOYS: LabelName[] = ['otherDate', 'patientNumber'];

/** The labels of the day of treatment, best first. */
const TREATMENT_LABELS: Partial<Record<Form, LabelName[]>> = {
  pharmacyReceipt: ['dispensingDate', 'treatmentDate'],
  prescription: ['issueNumber', 'treatmentDate', 'printDate'],
};
const USUAL_TREATMENT_LABELS: LabelName[] = ['treatmentDate', 'dispensingDate'];

/** In heights of the text: the widest gap between a period's two days. */
const PERIOD_GAP = 6;
/** A payment later than this after the treatment is more likely a misread digit. */
const USUAL_DAYS_TO_PAY = 62;
const LONGEST_PERIOD_DAYS = 366;

export function readDates(sheet: Sheet, form: Form): PaperDates {
  const dates = labelDates(sheet, sheet.dates);
  if (form === 'cardSlip') return { treatment: { doubt: null, others: dates }, payment: readSlipDate(dates) };
  const treatment = readTreatmentDate(sheet, form, dates);
  const first = treatment.chosen;
  const lastDay = first && dates.find((date) => isPeriod(first, date));
  return { treatment, payment: readPaymentDate(sheet, form, dates, treatment, lastDay), lastDay };
}

/** A label claims its nearest date, or both of a period. The nearest claim holds, and decoys are dropped. */
function labelDates(sheet: Sheet, dates: readonly Printed<IsoDate>[]): PaperDate[] {
  const distance = (label: Spot, date: Spot) =>
    Math.min(distanceBeside(label, date), distanceBelow(label, date));
  const claims = groupBy(sheet.labelsFor(...DATE_LABELS), (label) =>
    nearest(dates, (date) => distance(label, date)),
  );
  const periods = sheet.labelsFor('treatmentDate');
  return dates
    .map((date) => ({
      ...date,
      label: nearest(periods.concat(claims.get(date) ?? []), (label) => distance(label, date))?.value,
    }))
    .filter((date) => (date.label ? !DECOYS.includes(date.label) : !isInSentence(date)));
}

function follows(first: Spot, next: Spot): boolean {
  return isRightOf(first, next) && linesApart(first, next) < 0.6 && gapBetween(first, next) < PERIOD_GAP;
}

function isPeriod(first: PaperDate, last: PaperDate): boolean {
  if (last.value <= first.value || !follows(first, last)) return false;
  return (
    (last.label ?? 'treatmentDate') === 'treatmentDate' &&
    daysBetween(first.value, last.value) <= LONGEST_PERIOD_DAYS
  );
}

/** It comes after "~" or before 까지 (until). */
function endsPeriod({ row, start, end }: PaperDate): boolean {
  return /~\s*$/.test(row.text.slice(0, start)) || /^[일.\s]*까지/.test(row.text.slice(end));
}

function readTreatmentDate(
  sheet: Sheet,
  form: Form,
  dates: readonly PaperDate[],
): Verdict<IsoDate, PaperDate> {
  const printed = [...dates, ...labelDates(sheet, findSerialDates(sheet.rows))];
  const times = (date: PaperDate) => printed.filter((other) => other.value === date.value).length;
  const pool = form === 'prescription' ? printed : dates;
  const groups = (TREATMENT_LABELS[form] ?? USUAL_TREATMENT_LABELS).map((name) =>
    pool.filter((date) => date.label === name),
  );
  const placed = ([...groups, datesInHead(sheet, form, dates)].find((group) => group.length > 0) ?? []).slice(
    0,
    8,
  );
  const firstDays = placed.map((date) => dates.find((other) => isPeriod(other, date)) ?? date);
  const [chosen, ...rest] = sortBy(firstDays, (date) => -times(date));
  if (!chosen) {
    const guess = dates.find((date) => !date.label) ?? printed[0];
    return { chosen: guess, doubt: guess ? 'noLabel' : 'notFound', others: printed };
  }
  const others = [...rest, ...printed];
  if (endsPeriod(chosen) && !dates.some((date) => follows(date, chosen)))
    return { chosen, doubt: 'hardToRead', others };
  if (rest.some((date) => date.value !== chosen.value && times(date) === times(chosen)))
    return { chosen, doubt: 'severalCandidates', others };
  return { chosen, doubt: times(chosen) > 1 ? null : doubtOfLoneDate(sheet, chosen, dates), others };
}

/** Above a hospital form's table, the only date without a label of its own is the day of treatment. */
function datesInHead(sheet: Sheet, form: Form, dates: readonly PaperDate[]): PaperDate[] {
  const body = sheet.labelsFor('totalCost', 'medicineCost', 'copayment', 'uninsured', 'gridRow');
  if (form === 'pharmacyReceipt' || body.length === 0) return [];
  const hasTime = ({ row, end }: PaperDate) => /^\s?\d\d[: ]\d\d/.test(row.text.slice(end));
  return dates.filter((date) => !date.label && !hasTime(date) && body.every((label) => label.y > date.y));
}

/** Nothing confirms the digits of a date that is printed once, but the paper's other dates can speak against it. */
function doubtOfLoneDate(sheet: Sheet, date: PaperDate, dates: readonly PaperDate[]): Doubt | null {
  if (date.isDoubtful || sheet.quality === 'poor') return 'hardToRead';
  return dates.some((other) => other.value < date.value || mayBeMisreadAs(other.value, date.value))
    ? 'unconfirmed'
    : null;
}

function readSlipDate(dates: readonly PaperDate[]): Verdict<IsoDate> {
  const labelled = dates.find((date) => date.label === 'paymentDate');
  const chosen = labelled ?? dates[0];
  return { chosen, doubt: labelled ? null : chosen ? 'noLabel' : 'notFound', others: dates };
}

function readPaymentDate(
  sheet: Sheet,
  form: Form,
  dates: readonly PaperDate[],
  treatment: Verdict<IsoDate>,
  lastDay?: PaperDate,
): Verdict<IsoDate> {
  if (form !== 'hospitalReceipt' && form !== 'pharmacyReceipt' && form !== 'unknown')
    return { doubt: null, others: [] };
  const others = [...dates].reverse();
  const visit = treatment.chosen;
  // A pharmacy issues its receipt on payment. A hospital prints one whenever it is asked, even years later.
  const names: LabelName[] = form === 'pharmacyReceipt' ? ['paymentDate', 'printDate'] : ['paymentDate'];
  const [labelled] = names.flatMap((name) => dates.filter((date) => date.label === name));
  if (labelled) {
    if (labelled.value === visit?.value || labelled.value === lastDay?.value)
      return { chosen: labelled, doubt: null, others };
    const isOdd =
      visit &&
      (labelled.value < visit.value ||
        mayBeMisreadAs(visit.value, labelled.value) ||
        daysBetween((lastDay ?? visit).value, labelled.value) > USUAL_DAYS_TO_PAY);
    const isRepeated = dates.some((date) => date !== labelled && date.value === labelled.value);
    return {
      chosen: labelled,
      doubt: !isRepeated && (isOdd || labelled.isDoubtful || sheet.quality === 'poor') ? 'unconfirmed' : null,
      others,
    };
  }
  if (!visit) return { doubt: null, others };

  const isElsewhere = (spot: Spot) => linesApart(visit, spot) > 1;
  const printDays = others.filter((date) => isElsewhere(date) && (!date.label || date.label === 'printDate'));
  const sameDay = printDays.find((date) => date.value === visit.value);
  if (sameDay) return { chosen: sameDay, doubt: treatment.doubt, others };
  const traces = [
    ...findTraces(sheet.rows, visit.value).filter(
      (trace) => isElsewhere(trace) && !sheet.dates.some((date) => date.row === trace.row),
    ),
    ...(form === 'pharmacyReceipt' ? sheet.labelsFor('printDate') : []),
  ];
  const [trace] = traces;
  return trace
    ? { chosen: { ...trace, value: visit.value }, doubt: 'hardToRead', others }
    : { doubt: null, others };
}
