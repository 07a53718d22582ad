import { LedgerBuilder } from '../../../dev/seed/ledger-builder';
import { estimateYear } from '../claims/estimate';
import { rulesFor } from '../claims/plan-year';
import { workOut } from '../claims/work-out';
import { unmarkedExports } from '../report/choice';
import { mergeCases, moveDocument } from './cases';
import { deleteCase, deleteDocument, editDocument } from './documents';
import { markExportSubmitted, markReturned, markSubmitted, recordExport, reopenCase } from './submissions';

let builder;
beforeEach(() => (builder = new LedgerBuilder().rules({ deductiblePerCase: 10_000 })));

const estimate = () => estimateYear(builder.ledger, 2025, '2025-06-01');
const submit = ({ caseId }) => builder.apply(markSubmitted([caseId]));
const exportAll = () => builder.apply(recordExport(workOut(builder.ledger, builder.ledger.cases.values())));

describe('submitting', () => {
  test('freezes what the cover showed, whatever the rules become', () => {
    const document = builder.add({ patientPaid: 30_000 });
    exportAll().rules({ deductiblePerCase: 25_000 });
    submit(document).rules({ deductiblePerCase: 0 });
    expect(estimate()).toMatchObject({ submitted: 20_000, expected: 0 });
    builder.apply(reopenCase(document.caseId));
    expect(estimate()).toMatchObject({ submitted: 0, expected: 30_000 });
  });

  test('works a case out again if it has changed since its export', () => {
    const document = builder.add({ patientPaid: 30_000 });
    exportAll().add({ patientPaid: 5_000 });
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

describe('a PDF that is marked some time after it was made', () => {
  let first, second;
  beforeEach(() => {
    first = builder.add({ patientPaid: 30_000 });
    second = builder.add({ patientPaid: 50_000, treatmentDate: '2025-04-01' });
    exportAll();
  });
  const markPdf = () => builder.apply(markExportSubmitted(unmarkedExports(builder.ledger)[0].caseIds));

  test('submits what it held, and leaves a receipt that came later to a supplement', () => {
    const late = builder.add({ patientPaid: 5_000 });
    builder.add({ type: 'prescription', patientPaid: 0 });
    expect(unmarkedExports(builder.ledger)).toEqual([
      { caseIds: [first.caseId, second.caseId], claim: 60_000 },
    ]);
    markPdf();
    expect(estimate()).toMatchObject({ submitted: 60_000, expected: 5_000 });
    expect(estimate().cases.filter((each) => !each.submitted)).toMatchObject([
      { supplementOf: first.caseId, documents: [{ id: late.id }, { type: 'prescription' }] },
    ]);
  });

  test('keeps a later paper with no amount in its case', () => {
    builder.add({ type: 'prescription', patientPaid: 0 });
    markPdf();
    expect(estimate().cases.map((each) => each.status)).toEqual(['submitted', 'submitted']);
  });

  test('leaves open a case that has none of its papers any more', () => {
    builder.add({ patientPaid: 15_000 });
    builder.apply(deleteDocument(first.id));
    markPdf();
    expect(estimate()).toMatchObject({ submitted: 40_000, expected: 5_000 });
    expect(estimate().cases[0].supplementOf).toBeNull();
    expect(unmarkedExports(builder.ledger)).toEqual([]);
  });

  test('is one submission, even where an amount has been corrected since', () => {
    builder.apply(editDocument(first.id, { ...first, patientPaid: 31_000 }));
    markPdf();
    expect(estimate()).toMatchObject({ submitted: 61_000, expected: 0 });
    expect(builder.ledger.submissions.size).toBe(1);
  });
});

test('a year with no rules uses the nearest earlier year’s, else the nearest later one’s', () => {
  const { ledger } = builder.rules({ deductiblePerCase: 1 }, 2022).rules({ deductiblePerCase: 2 }, 2028);
  const deductibles = [2020, 2024, 2027, 2030].map((year) => rulesFor(ledger, year).deductiblePerCase);
  expect(deductibles).toEqual([1, 1, 10_000, 2]);
});
