import { LedgerBuilder } from '../../../dev/seed/ledger-builder';
import { estimateYear } from '../claims/estimate';
import { rulesFor } from '../claims/plan-year';
import { workOut } from '../claims/work-out';
import { mergeCases, moveDocument } from './cases';
import { deleteCase, deleteDocument, editDocument } from './documents';
import { markReturned, markSubmitted, recordExport, reopenCase } from './submissions';

let builder;
beforeEach(() => (builder = new LedgerBuilder().rules({ deductiblePerCase: 10_000 })));

const estimate = () => estimateYear(builder.ledger, 2025, '2025-06-01');
const submit = ({ caseId }) => builder.apply(markSubmitted([caseId]));
const exportCase = ({ caseId }) =>
  builder.apply(recordExport(workOut(builder.ledger, [builder.ledger.cases.get(caseId)])));

describe('submitting', () => {
  test('freezes what the cover showed, whatever the rules become', () => {
    const document = builder.add({ patientPaid: 30_000 });
    exportCase(document).rules({ deductiblePerCase: 25_000 });
    submit(document).rules({ deductiblePerCase: 0 });
    expect(estimate()).toMatchObject({ submitted: 20_000, expected: 0 });
    builder.apply(reopenCase(document.caseId));
    expect(estimate()).toMatchObject({ submitted: 0, expected: 30_000 });
  });

  test('works a case out again if it has changed since its export', () => {
    const document = builder.add({ patientPaid: 30_000 });
    exportCase(document).add({ patientPaid: 5_000 });
    submit(document);
    expect(estimate().submitted).toBe(25_000);
  });

  test('refuses whatever would alter a frozen figure', () => {
    const frozen = builder.add();
    const open = submit(frozen).add({ treatmentDate: '2025-04-01' });
    for (const change of [
      editDocument(frozen.id, { ...frozen, patientPaid: 1 }),
      editDocument(frozen.id, { ...frozen, category: 'herbal' }),
      deleteDocument(frozen.id),
      deleteCase(frozen.caseId),
      mergeCases(open.caseId, frozen.caseId),
      mergeCases(frozen.caseId, open.caseId),
      moveDocument(open.id, frozen.caseId),
    ]) {
      expect(() => builder.apply(change)).toThrow('caseSubmitted');
    }
  });

  test('makes a late receipt a supplement, which bears what is left of the deductible', () => {
    const first = builder.add({ patientPaid: 6_000 });
    expect(submit(first).add({ type: 'prescription', patientPaid: 0 }).caseId).toBe(first.caseId);
    const late = builder.add({ patientPaid: 9_000 });
    expect(builder.ledger.cases.get(late.caseId).supplementOf).toBe(first.caseId);
    expect(estimate()).toMatchObject({ deductible: 10_000, expected: 5_000 });
  });

  test('is undone for every case by a return, which stays on record', () => {
    const caseIds = ['2025-03-10', '2025-03-11'].map(
      (treatmentDate) => builder.add({ treatmentDate }).caseId,
    );
    const [id] = builder.apply(markSubmitted(caseIds)).ledger.submissions.keys();
    builder.apply(markReturned(id));
    expect(estimate()).toMatchObject({ submitted: 0, expected: 40_000 });
    expect(builder.ledger.submissions.get(id).claims).toHaveLength(2);
  });
});

describe('a stay’s interim bill is claimed once', () => {
  const interim = { patientPaid: 400_000, marks: { bill: 'interim', lastDay: '2025-03-14' } };
  const final = {
    patientPaid: 1_000_000,
    marks: { bill: 'final', lastDay: '2025-03-20', alreadyPaid: 400_000 },
  };

  test.each([
    ['interim first', interim, final, false],
    ['final first', final, interim, false],
    ['with its tick unread', { ...interim, marks: { lastDay: '2025-03-14' } }, final, false],
    ['interim first and submitted', interim, final, true],
    ['final first and submitted', final, interim, true],
  ])('%s', (_, first, second, isSubmitted) => {
    const saved = builder.add(first);
    if (isSubmitted) submit(saved);
    builder.add(second);
    expect(estimate()).toMatchObject({ paid: 1_400_000, excluded: 400_000, claim: 990_000 });
  });

  test('but another bill for the same days is no interim bill', () => {
    builder.add({ ...interim, marks: { lastDay: final.marks.lastDay } });
    builder.add(final);
    expect(estimate().excluded).toBe(0);
  });

  test('and counts again in the final bill once it is deleted', () => {
    builder.add(final);
    builder.apply(deleteDocument(builder.add(interim).id));
    expect(estimate()).toMatchObject({ excluded: 0, claim: 990_000 });
  });
});

test('a year with no rules uses the nearest earlier year’s, else the nearest later one’s', () => {
  const { ledger } = builder.rules({ deductiblePerCase: 1 }, 2022).rules({ deductiblePerCase: 2 }, 2028);
  const deductibles = [2020, 2024, 2027, 2030].map((year) => rulesFor(ledger, year).deductiblePerCase);
  expect(deductibles).toEqual([1, 1, 10_000, 2]);
});
