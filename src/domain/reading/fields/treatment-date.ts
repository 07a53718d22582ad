import { sortBy } from '../../collections';
import { daysBetween, type IsoDate } from '../../dates';
import type { LabelName } from '../labels';
import { gapBetween, isRightOf, linesApart, linesBelow, type Spot } from '../layout/spot';
import type { Doubt } from '../reading';
import type { Sheet } from '../sheet';
import { findSerialDates, mayBeMisreadAs } from '../text/dates';
import type { Form } from './form';
import { labelDates, type PaperDate } from './paper-dates';
import type { Verdict } from './verdict';

export interface Treatment extends Verdict<IsoDate, PaperDate> {
  /** The end of the period billed, where that is longer than a day. */
  lastDay?: PaperDate;
}

/** The labels of the day of treatment, best first. */
const LABELS_BY_FORM: Partial<Record<Form, LabelName[]>> = {
  pharmacyReceipt: ['dispensingDate', 'treatmentDate'],
  prescription: ['issueNumber', 'treatmentDate', 'printDate'],
};
const USUAL_LABELS: LabelName[] = ['treatmentDate', 'dispensingDate'];

const MOST_CANDIDATES = 8;
const LONGEST_PERIOD_DAYS = 366;
/** In heights of the text: how far apart a period's two days are printed, at most. */
const PERIOD = { gap: 6, sameLine: 0.6, nextLine: 1.6 };

/** The first day of the period billed. */
export function readTreatmentDate(sheet: Sheet, form: Form, dates: readonly PaperDate[]): Treatment {
  if (form === 'cardSlip') return { doubt: null, others: dates };
  const printed = [...dates, ...labelDates(sheet, findSerialDates(sheet.rows))];
  const times = (date: PaperDate) => printed.filter((other) => other.value === date.value).length;
  const firstDays = datesInPlace(sheet, form, form === 'prescription' ? printed : dates)
    .slice(0, MOST_CANDIDATES)
    .map((date) => dates.find((other) => isPeriod(other, date) && !isMisreadCopy(other, date)) ?? date);
  const [chosen, ...rest] = sortBy(
    firstDays,
    (date) => -times(date),
    (date) => Number(date.isDoubtful),
  );
  if (!chosen) {
    const guess = dates.find((date) => !date.label && !hasTime(date)) ?? printed[0];
    return { chosen: guess, doubt: guess ? 'noLabel' : 'notFound', others: printed };
  }

  const doubtOf = (): Doubt | null => {
    if (endsPeriod(chosen) && !dates.some((date) => follows(date, chosen))) return 'hardToRead';
    if (rest.some((date) => date.value !== chosen.value && times(date) === times(chosen)))
      return 'severalCandidates';
    if (rest.some((date) => isPeriod(date, chosen))) return 'severalCandidates';
    return times(chosen) > 1 ? null : doubtOfLoneDate(sheet, chosen, dates);
  };
  const lastDay = dates.find((date) => isPeriod(chosen, date));
  return { chosen, doubt: doubtOf(), others: [...rest, ...printed], lastDay };
}

function datesInPlace(sheet: Sheet, form: Form, dates: readonly PaperDate[]): PaperDate[] {
  const labelled = (LABELS_BY_FORM[form] ?? USUAL_LABELS)
    .map((name) => dates.filter((date) => date.label === name))
    .find((group) => group.length > 0);
  if (labelled) return labelled;

  // Above a hospital form's table, the only date without a label of its own is the day of treatment.
  const body = sheet.labelsFor('totalCost', 'copayment', 'uninsured', 'gridRow');
  if (form === 'pharmacyReceipt' || body.length === 0) return [];
  return dates.filter((date) => !date.label && !hasTime(date) && body.every((label) => label.y > date.y));
}

/** Nothing confirms the digits of a date that is printed once, but the paper's other dates can speak against it. */
function doubtOfLoneDate(sheet: Sheet, date: PaperDate, dates: readonly PaperDate[]): Doubt | null {
  if (date.isDoubtful || sheet.quality === 'poor') return 'hardToRead';
  return dates.some((other) => other.value < date.value || mayBeMisreadAs(other.value, date.value))
    ? 'unconfirmed'
    : null;
}

function hasTime({ row, end }: PaperDate): boolean {
  return /^\s?\d\d[: ]\d\d/.test(row.text.slice(end));
}

function isPeriod(first: PaperDate, last: PaperDate): boolean {
  return (
    last.value > first.value &&
    follows(first, last) &&
    (last.label ?? 'treatmentDate') === 'treatmentDate' &&
    daysBetween(first.value, last.value) <= LONGEST_PERIOD_DAYS
  );
}

/** A single visit is printed as a period from its day to the same day. */
function isMisreadCopy(first: PaperDate, last: PaperDate): boolean {
  return first.isDoubtful && !last.isDoubtful && mayBeMisreadAs(last.value, first.value);
}

/** The next date stands beside the first, or under it where a narrow cell wraps the period. */
function follows(first: PaperDate, next: PaperDate): boolean {
  if (linesApart(first, next) < PERIOD.sameLine)
    return isRightOf(first, next) && gapBetween(first, next) < PERIOD.gap;
  return isUnder(first, next) && (startsPeriod(first) || endsPeriod(next));
}

function isUnder(first: Spot, next: Spot): boolean {
  return next.y > first.y && linesBelow(first, next) < PERIOD.nextLine && gapBetween(first, next) === 0;
}

/** "~" or 부터 (from) comes after it, and no date after that. */
function startsPeriod({ row, end }: PaperDate): boolean {
  return /^[일.\s]*(?:~|부터)(?!\s*\d)/.test(row.text.slice(end));
}

/** It comes after "~" or before 까지 (until). */
function endsPeriod({ row, start, end }: PaperDate): boolean {
  return /~ ?$/.test(row.text.slice(0, start)) || /^[일.\s]*까/.test(row.text.slice(end));
}
