import { sumBy, unique } from '../collections';
import type { IsoDate } from '../dates';
import type { Ledger } from '../model/ledger';
import { difference } from '../model/rows';
import { estimateYear } from './estimate';
import { planYearOf } from './plan-year';

/** The expected reimbursement before and after a change, over the plan years that the change touched. */
export function estimateShift(before: Ledger, after: Ledger, today: IsoDate): { from: number; to: number } {
  const documents = difference(before.documents, after.documents);
  const cases = difference(before.cases, after.cases);
  const homes = [before, after].flatMap((ledger) =>
    [...documents.changed, ...documents.removed].flatMap(
      ({ id }) => ledger.cases.get(ledger.documents.get(id)?.caseId ?? '') ?? [],
    ),
  );
  const years = unique([...cases.changed, ...homes].map((each) => planYearOf(after, each.serviceDate)));
  const expectedIn = (ledger: Ledger): number =>
    sumBy(years, (year) => estimateYear(ledger, year, today).expected);
  return { from: expectedIn(before), to: expectedIn(after) };
}
