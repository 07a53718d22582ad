import { sumBy, unique } from '../collections';
import type { Ledger } from '../model/ledger';
import { difference } from '../model/rows';
import { planYearOf } from './plan-year';
import { casesInYear, workOut } from './work-out';

/** The expected reimbursement before and after a change, over the plan years that the change touched. */
export function estimateShift(before: Ledger, after: Ledger): { from: number; to: number } {
  const documents = difference(before.documents, after.documents);
  const cases = difference(before.cases, after.cases);
  const homes = [before, after].flatMap((ledger) =>
    [...documents.changed, ...documents.removed].flatMap(
      ({ id }) => ledger.cases.get(ledger.documents.get(id)?.caseId ?? '') ?? [],
    ),
  );
  const years = unique([...cases.changed, ...homes].map((each) => planYearOf(after, each.serviceDate)));
  const expectedIn = (ledger: Ledger): number => {
    const open = years.flatMap((year) => casesInYear(ledger, year)).filter((each) => !each.submitted);
    return sumBy(workOut(ledger, open), (each) => each.figures.claim);
  };
  return { from: expectedIn(before), to: expectedIn(after) };
}
