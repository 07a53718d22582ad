import { maxBy } from '../collections';
import { addDays, addMonths, type IsoDate } from '../dates';
import type { Ledger } from '../model/ledger';
import { UNSET_RULES, type Plan, type Rules } from '../model/plan';

/** A plan year is named after the year in which it starts. */
export function planYearOf({ settings }: Ledger, date: IsoDate): number {
  const year = Number(date.slice(0, 4));
  return Number(date.slice(5, 7)) < settings.planYearStartMonth ? year - 1 : year;
}

export function planYearPeriod({ settings }: Ledger, year: number): { first: IsoDate; last: IsoDate } {
  const first = addMonths(`${year}-01-01`, settings.planYearStartMonth - 1);
  return { first, last: addDays(addMonths(first, 12), -1) };
}

/** The year's own plan, else the nearest earlier year's, else the nearest later one's. */
export function planFor({ plans }: Ledger, year: number): Plan | undefined {
  return maxBy(plans.values(), ({ id }) => (Number(id) <= year ? Number(id) : -Number(id)));
}

export function rulesFor(ledger: Ledger, year: number): Rules {
  return planFor(ledger, year) ?? UNSET_RULES;
}

export function rulesOn(ledger: Ledger, date: IsoDate): Rules {
  return rulesFor(ledger, planYearOf(ledger, date));
}
