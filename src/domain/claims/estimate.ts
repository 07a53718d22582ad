import { summarize, type CaseSummary } from '../cases/summary';
import { sumBy } from '../collections';
import type { IsoDate } from '../dates';
import type { Category } from '../model/document';
import type { Ledger } from '../model/ledger';
import type { Rules } from '../model/plan';
import { totalsOf, type Totals } from './figures';
import { rulesFor } from './plan-year';
import { casesInYear, workOut } from './work-out';

export type UnsetRule = 'annualLimit' | 'claimWindowMonths' | 'upgradedRoomDailyLimit' | 'herbalAnnualLimit';

/** A plan year's money. `claim` is `submitted` plus `expected`. */
export interface Estimate extends Totals {
  year: number;
  rules: Rules;
  /** Oldest first. */
  cases: readonly CaseSummary[];
  submitted: number;
  /** The claims of the cases not yet submitted. */
  expected: number;
  /** How much of `expected` is past its deadline. */
  expired: number;
  /** What is left of the annual limit, or null where there is none. */
  remaining: number | null;
  /** Rules that this year needs and the user has not set. */
  unsetRules: UnsetRule[];
}

export function estimateYear(ledger: Ledger, year: number, today: IsoDate): Estimate {
  const rules = rulesFor(ledger, year);
  const cases = workOut(ledger, casesInYear(ledger, year)).map((each) => summarize(ledger, each, today));
  const totals = totalsOf(cases.map((each) => each.figures));
  const claimOf = (counts: (each: CaseSummary) => boolean): number =>
    sumBy(cases.filter(counts), (each) => each.figures.claim);

  return {
    ...totals,
    year,
    rules,
    cases,
    submitted: claimOf((each) => each.status === 'submitted'),
    expected: claimOf((each) => each.status !== 'submitted'),
    expired: claimOf((each) => each.urgency === 'expired'),
    remaining: rules.annualLimit === 0 ? null : Math.max(0, rules.annualLimit - totals.claim),
    unsetRules: neededRules(cases).filter((rule) => rules[rule] === 0),
  };
}

function neededRules(cases: readonly CaseSummary[]): UnsetRule[] {
  const paidFor = cases.flatMap((each) => each.documents).filter((document) => document.patientPaid > 0);
  const uses = (category: Category): boolean =>
    paidFor.some((document) => [document, ...document.parts].some((part) => part.category === category));

  const needed: UnsetRule[] = ['annualLimit', 'claimWindowMonths'];
  if (uses('upgradedRoom')) needed.push('upgradedRoomDailyLimit');
  if (uses('herbal')) needed.push('herbalAnnualLimit');
  return needed;
}
