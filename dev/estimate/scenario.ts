import { newCaseFor } from '@/domain/changes/grouping';
import { changeSettings } from '@/domain/changes/settings';
import { markSubmitted } from '@/domain/changes/submissions';
import { estimateYear } from '@/domain/claims/estimate';
import { sumBy } from '@/domain/collections';
import { dateFromParts } from '@/domain/dates';
import { deadlineOf } from '@/domain/deadlines/deadline';
import { CATEGORIES } from '@/domain/model/document';
import { withRows } from '@/domain/model/rows';
import { type, wonField } from '@/domain/typing/field-rules';
import { fieldProblems } from '@/i18n/field-problems';

import { LedgerBuilder, receipt } from '../seed/ledger-builder';

const won = type('number | string | null')
  .pipe((amount) => String(amount ?? ''))
  .to(wonField(fieldProblems.en));

const date = type('string').pipe((text, context) => {
  const [, year, month, day] =
    /^(\d{4})\D+(\d\d?)\D+(\d\d?)\D*$/.exec(text) ?? /^(\d{4})(\d\d)(\d\d)$/.exec(text) ?? [];
  return dateFromParts(Number(year), Number(month), Number(day)) ?? context.error('a real date, year first');
});

const roomDays = type('number.integer >= 1').default(1);

const Document = type({
  patientPaid: won,
  category: type.enumerated(...CATEGORIES).default('general'),
  roomDays,
  treatmentDate: date.or('null').default(null),
  paymentDate: date.or('null').default(null),
  parts: type({ category: "'upgradedRoom' | 'herbal' | 'uncovered'", amount: won, roomDays })
    .array()
    .default(() => []),
}).narrow(
  ({ parts, patientPaid }, context) =>
    sumBy(parts, (part) => part.amount) <= patientPaid || context.mustBe('no less than its parts'),
);

const Scenario = type({
  year: '1900 <= number.integer <= 9000',
  rules: {
    'deductiblePerCase?': won,
    'annualLimit?': won,
    'claimWindowMonths?': 'number.integer >= 0',
    'upgradedRoomDailyLimit?': won,
    'herbalAnnualLimit?': won,
    planYearStartMonth: '1 <= number.integer <= 12 = 1',
  },
  cases: type({
    serviceDate: date,
    submitted: 'boolean = false',
    supplementOf: 'number.integer >= 0 | null = null',
    documents: Document.array().atLeastLength(1),
  })
    .array()
    .narrow(
      (cases, context) =>
        cases.every(({ supplementOf }) => (supplementOf ?? 0) < cases.length) ||
        context.reject({ message: 'supplementOf must be the place of a case in the list' }),
    ),
});

/** Works a scenario out with the app's own rules. It throws where the scenario is not valid. */
export function estimateScenario(input: unknown): Record<string, unknown> {
  const {
    year,
    rules: { planYearStartMonth, ...rules },
    cases,
  } = Scenario.assert(input);
  const builder = new LedgerBuilder().rules(rules, year).apply(changeSettings({ planYearStartMonth }));

  cases.forEach(({ serviceDate, supplementOf, documents }, place) =>
    builder.apply((ledger, context) => {
      const caseId = String(place);
      const first =
        supplementOf === null
          ? null
          : (ledger.cases.get(`${supplementOf}`)?.supplementOf ?? `${supplementOf}`);
      const added = {
        ...newCaseFor(receipt({ treatmentDate: serviceDate }), context),
        id: caseId,
        supplementOf: first,
      };
      const saved = documents.map((document) => ({
        ...receipt({ id: context.newId() }),
        ...document,
        treatmentDate: document.treatmentDate ?? serviceDate,
        parts: document.parts.map((part) => ({ ...part, reason: 'excludedItem' as const, item: '' })),
        caseId,
        createdAt: context.now,
        savedAt: context.now,
      }));
      return {
        ...ledger,
        cases: withRows(ledger.cases, [added]),
        documents: withRows(ledger.documents, saved),
      };
    }),
  );
  cases.forEach(({ submitted }, place) => submitted && builder.apply(markSubmitted([String(place)])));

  const { ledger } = builder;
  const { paid, excluded, deductible, overLimit, submitted, expected, remaining } = estimateYear(
    ledger,
    year,
    `${year}-01-01`,
  );
  const deadlines = [...ledger.cases.values()].map((each) => deadlineOf(ledger, each));
  return { paid, excluded, deductible, overLimit, submitted, expected, remaining, deadlines };
}
