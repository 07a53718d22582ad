import type { Out, Type } from 'arktype';

import { unique } from '../collections';
import type { Rules } from '../model/plan';
import type { Settings } from '../model/settings';
import { countField, textField, type, wonField, type FieldProblems } from './field-rules';
import { amountText } from './won';

const MAX_WINDOW_MONTHS = 120;
const MAX_LEAD_DAYS = 365;
const MAX_WORDS_LENGTH = 1000;

export interface TypedRules {
  deductiblePerCase: string;
  annualLimit: string;
  claimWindowMonths: string;
  upgradedRoomDailyLimit: string;
  herbalAnnualLimit: string;
  requirePrescription: boolean;
  requireItemized: boolean;
  itemizedAbove: string;
  planYearStartMonth: number;
  reminderLeadDays: string;
  excludedWords: string;
}

export interface CheckedRules {
  rules: Rules;
  settings: Pick<Settings, 'planYearStartMonth' | 'reminderLeadDays' | 'excludedWords'>;
}

export function asTypedRules(rules: Rules, settings: Settings): TypedRules {
  return {
    deductiblePerCase: amountText(rules.deductiblePerCase),
    annualLimit: amountText(rules.annualLimit),
    claimWindowMonths: String(rules.claimWindowMonths || ''),
    upgradedRoomDailyLimit: amountText(rules.upgradedRoomDailyLimit),
    herbalAnnualLimit: amountText(rules.herbalAnnualLimit),
    requirePrescription: rules.requirePrescription,
    requireItemized: rules.requireItemizedAbove !== null,
    itemizedAbove: amountText(rules.requireItemizedAbove),
    planYearStartMonth: settings.planYearStartMonth,
    reminderLeadDays: String(settings.reminderLeadDays),
    excludedWords: settings.excludedWords.join(', '),
  };
}

export function rulesForm(
  problems: FieldProblems & { wordTooShort(word: string): string },
): Type<(typed: TypedRules) => Out<CheckedRules>> {
  const won = wonField(problems);
  const words = textField(problems, { max: MAX_WORDS_LENGTH }).pipe((text, context) => {
    const list = unique(text.split(/[,，、;\n]/).map((word) => word.trim())).filter(Boolean);
    // One syllable is part of too many items' names, and would take covered money off the claim.
    const short = list.find((word) => word.length < 2);
    return short ? context.error({ message: problems.wordTooShort(short) }) : list;
  });

  return type({
    deductiblePerCase: won,
    annualLimit: won,
    claimWindowMonths: countField(problems, { unit: 'months', min: 0, max: MAX_WINDOW_MONTHS, whenEmpty: 0 }),
    upgradedRoomDailyLimit: won,
    herbalAnnualLimit: won,
    requirePrescription: 'boolean',
    requireItemized: 'boolean',
    itemizedAbove: won,
    planYearStartMonth: '1 <= number.integer <= 12',
    reminderLeadDays: countField(problems, { unit: 'days', min: 0, max: MAX_LEAD_DAYS }),
    excludedWords: words,
  }).pipe(
    ({ requireItemized, itemizedAbove, planYearStartMonth, reminderLeadDays, excludedWords, ...rules }) => ({
      rules: { ...rules, requireItemizedAbove: requireItemized ? itemizedAbove : null },
      settings: { planYearStartMonth, reminderLeadDays, excludedWords },
    }),
  );
}
