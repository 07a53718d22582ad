import { groupBy, sortBy, sumBy } from '../collections';
import type { Person } from '../model/person';
import type { WorkedCase } from './work-out';

export interface Spending {
  person: Person;
  paid: number;
  /** All twelve, in the plan year's order. A month runs from 1 to 12. */
  months: { month: number; paid: number }[];
}

/** What was paid in one plan year's cases, by person and month. */
export function spendingOf(cases: readonly WorkedCase[], firstMonth: number): Spending[] {
  const paidIn = (some: readonly WorkedCase[] = []): number => sumBy(some, (each) => each.figures.paid);
  const months = Array.from({ length: 12 }, (_, index) => ((firstMonth - 1 + index) % 12) + 1);

  const spending = Array.from(
    groupBy(cases, (each) => each.person),
    ([person, theirs]) => {
      const byMonth = groupBy(theirs, (each) => Number(each.serviceDate.slice(5, 7)));
      return {
        person,
        paid: paidIn(theirs),
        months: months.map((month) => ({ month, paid: paidIn(byMonth.get(month)) })),
      };
    },
  );
  return sortBy(
    spending.filter(({ paid }) => paid > 0),
    ({ person }) => person.createdAt,
  );
}
