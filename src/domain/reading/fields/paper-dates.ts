import { groupBy } from '../../collections';
import type { IsoDate } from '../../dates';
import { DATES, namesOf, type LabelName } from '../labels';
import { distanceBelow, distanceBeside, nearest } from '../layout/neighbours';
import type { Printed } from '../layout/rows';
import type { Label, Sheet } from '../sheet';
import { adjoins, isInSentence } from '../text/prose';

export interface PaperDate extends Printed<IsoDate> {
  label?: LabelName;
}

/** Their values can look like dates. */
const NUMBER_LABELS: LabelName[] = ['receiptNumber', 'patientNumber'];
const DECOYS: LabelName[] = ['otherDate', 'patientNumber'];

/** A label claims its nearest date, or both of a period. The nearest claim holds, and decoys are dropped. */
export function labelDates(sheet: Sheet, dates: readonly Printed<IsoDate>[]): PaperDate[] {
  const claims = groupBy(sheet.labelsFor(...namesOf(DATES), ...NUMBER_LABELS), (label) =>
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

function distance(label: Label, date: Printed<IsoDate>): number {
  const below = distanceBelow(label, date);
  if (!NUMBER_LABELS.includes(label.value)) return Math.min(below, distanceBeside(label, date));
  if (/\D/.test(date.row.text.slice(date.start, date.end))) return Infinity;
  return label.row === date.row && adjoins(label, date) ? distanceBeside(label, date) : below;
}
