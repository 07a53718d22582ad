import { fieldProblems } from '@/i18n/field-problems';
import { rulesText } from '@/i18n/rules';

import { UNSET_RULES } from '../model/plan';
import { rulesForm } from './rules-form';

const check = (typed) =>
  rulesForm({ ...fieldProblems.en, ...rulesText.en })['~standard'].validate({
    deductiblePerCase: '',
    annualLimit: '',
    claimWindowMonths: '',
    upgradedRoomDailyLimit: '',
    herbalAnnualLimit: '',
    requirePrescription: false,
    requireItemized: false,
    itemizedAbove: '',
    planYearStartMonth: 1,
    reminderLeadDays: '7',
    excludedWords: '',
    ...typed,
  });

test('takes rules as people type them', () => {
  const typed = {
    annualLimit: '300만원',
    claimWindowMonths: '３개월',
    requireItemized: true,
    reminderLeadDays: ' 14일 ',
    excludedWords: '검진,  미용\n검진，도수 치료,',
  };
  expect(check(typed).value).toEqual({
    rules: { ...UNSET_RULES, annualLimit: 3_000_000, claimWindowMonths: 3, requireItemizedAbove: 0 },
    settings: { planYearStartMonth: 1, reminderLeadDays: 14, excludedWords: ['검진', '미용', '도수 치료'] },
  });
});

test.each([
  ['annualLimit', '100,000,001', /or less/],
  ['deductiblePerCase', '10.000', /whole won/],
  ['claimWindowMonths', '1.5', /whole number/],
  ['claimWindowMonths', '90일', /months/],
  ['reminderLeadDays', '1개월', /days/],
  ['excludedWords', '검진, 약', /“약”/],
])('refuses %s typed as %s', (field, typed, message) => {
  const issues = Array.from(check({ [field]: typed }).issues, (issue) => [...issue.path, issue.message]);
  expect(issues).toEqual([[field, expect.stringMatching(message)]]);
});
