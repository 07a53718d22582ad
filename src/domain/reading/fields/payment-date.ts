import { daysBetween, type IsoDate } from '../../dates';
import type { LabelName } from '../labels';
import { linesApart, type Spot } from '../layout/spot';
import type { Sheet } from '../sheet';
import { findTraces, mayBeMisreadAs } from '../text/dates';
import { differsByOneDigit } from '../text/digits';
import type { Form } from './form';
import type { PaperDate } from './paper-dates';
import type { Treatment } from './treatment-date';
import type { Verdict } from './verdict';

type Choice = Omit<Verdict<IsoDate>, 'others'>;

/** A pharmacy issues its receipt on payment. A hospital prints one whenever it is asked, even years later. */
const LABELS_BY_FORM: Partial<Record<Form, LabelName[]>> = {
  hospitalReceipt: ['paymentDate'],
  pharmacyReceipt: ['paymentDate', 'printDate'],
  cardSlip: ['paymentDate'],
  unknown: ['paymentDate'],
};

/** A payment later than this after the treatment is more likely a misread digit. */
const USUAL_DAYS_TO_PAY = 62;

export function readPaymentDate(
  sheet: Sheet,
  form: Form,
  dates: readonly PaperDate[],
  treatment: Treatment,
): Verdict<IsoDate> {
  const labels = LABELS_BY_FORM[form];
  if (!labels) return { doubt: null, others: [] };
  const others = [...dates].reverse();
  const [labelled] = labels.flatMap((name) => dates.filter((date) => date.label === name));
  if (labelled) return { ...checkLabelled(sheet, labelled, dates, treatment), others };
  if (form === 'cardSlip') return { chosen: dates[0], doubt: dates[0] ? 'noLabel' : 'notFound', others };
  return { ...fromDayOfPrinting(sheet, labels, others, treatment), others };
}

function checkLabelled(
  sheet: Sheet,
  chosen: PaperDate,
  dates: readonly PaperDate[],
  { chosen: visit, lastDay }: Treatment,
): Choice {
  if (dates.some((date) => date !== chosen && date.value === chosen.value)) return { chosen, doubt: null };
  if (visit && isMisreadVisit(chosen, visit)) return asVisit(chosen, visit);
  const isOdd =
    visit &&
    (chosen.value < visit.value ||
      mayBeMisreadAs(visit.value, chosen.value) ||
      daysBetween((lastDay ?? visit).value, chosen.value) > USUAL_DAYS_TO_PAY);
  return { chosen, doubt: isOdd || chosen.isDoubtful || sheet.quality === 'poor' ? 'unconfirmed' : null };
}

/** A later day of printing would move the deadline later, so only the day of the visit is taken. */
function fromDayOfPrinting(
  sheet: Sheet,
  labels: readonly LabelName[],
  dates: readonly PaperDate[],
  { chosen: visit, doubt }: Treatment,
): Choice {
  if (!visit) return { doubt: null };
  const isElsewhere = (spot: Spot) => linesApart(visit, spot) > 1;
  const printDays = dates.filter((date) => isElsewhere(date) && (!date.label || date.label === 'printDate'));
  const sameDay = printDays.find((date) => date.value === visit.value);
  if (sameDay) return { chosen: sameDay, doubt };

  const [trace] = [
    ...printDays.filter((date) => isMisreadVisit(date, visit)),
    ...findTraces(sheet.rows, visit.value).filter(
      (each) => isElsewhere(each) && !sheet.dates.some((date) => date.row === each.row),
    ),
    ...sheet.labelsFor(...labels.filter((name) => name === 'printDate')),
  ];
  return trace ? asVisit(trace, visit) : { doubt: null };
}

/** It is one digit off the visit, and either unclear or before it, when nothing is paid or printed. */
function isMisreadVisit({ value, isDoubtful }: PaperDate, visit: PaperDate): boolean {
  return (isDoubtful || value < visit.value) && differsByOneDigit(value, visit.value);
}

function asVisit(spot: Spot, visit: PaperDate): Choice {
  return { chosen: { ...spot, value: visit.value }, doubt: 'hardToRead' };
}
