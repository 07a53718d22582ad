import { planFor } from '../claims/plan-year';
import { UNSET_RULES, type Rules } from '../model/plan';
import { withoutRows, withRows } from '../model/rows';
import type { Settings } from '../model/settings';
import type { Change } from './change';
import { redacted } from './typed-text';

export function changeSettings(changed: Partial<Settings>): Change {
  return (ledger, context) => {
    const { claimant, excludedWords, ...others } = { ...ledger.settings, ...changed };
    const settings = {
      ...others,
      excludedWords: excludedWords.map((word) => redacted(word, context)),
      claimant: {
        name: redacted(claimant.name, context),
        department: redacted(claimant.department, context),
        employeeNumber: redacted(claimant.employeeNumber, context),
      },
    };
    return { ...ledger, settings };
  };
}

/** Gives a plan year rules of its own, unless they are those that it already follows. */
export function setRules(year: number, rules: Rules): Change {
  return (ledger) => {
    const followed = planFor(ledger, year);
    const names = Object.keys(UNSET_RULES) as (keyof Rules)[];
    if (names.every((name) => rules[name] === followed?.[name])) return ledger;
    return { ...ledger, plans: withRows(ledger.plans, [{ ...rules, id: String(year) }]) };
  };
}

/** Lets a plan year follow another year's rules again. */
export function removeRules(year: number): Change {
  return (ledger) => ({ ...ledger, plans: withoutRows(ledger.plans, [{ id: String(year) }]) });
}
