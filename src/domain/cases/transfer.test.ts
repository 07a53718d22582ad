import { LedgerBuilder } from '../../../dev/seed/ledger-builder';
import { refusalOf } from '../changes/refusal';
import { markSubmitted } from '../changes/submissions';
import { estimateShift } from '../claims/estimate-shift';
import { workOut } from '../claims/work-out';
import { mismatchesOf, nearestFirst } from './placement';
import { summarize } from './summary';
import { transferOf } from './transfer';

const TODAY = '2026-01-07';
const family = () => new LedgerBuilder().person('child', 'Child 1').rules({ deductiblePerCase: 10_000 });

function caseOf({ ledger }, { caseId }) {
  return summarize(ledger, workOut(ledger, [ledger.cases.get(caseId)])[0], TODAY);
}

test('nothing happens to a case put on itself or on empty space, or to its only paper there', () => {
  const data = family();
  const document = data.add();
  const laterPage = data.add({ continues: document.id, patientPaid: 0 });
  const summary = caseOf(data, document);

  expect(transferOf({ summary }, summary)).toBeNull();
  expect(transferOf({ summary }, 'newCase')).toBeNull();
  expect(transferOf({ summary, document }, 'newCase')).toBeNull();
  expect(transferOf({ summary, document: laterPage }, 'newCase').effect).toBe('split');
});

test('a merge across people and years names the stranger, and shifts the estimate of both years', () => {
  const data = family();
  const mine = data.add({ treatmentDate: '2025-12-31' });
  const theirs = data.add({ personId: 'child', treatmentDate: '2026-01-01' });
  data.add({ treatmentDate: '2024-06-01' });
  const before = data.ledger;

  const { change, stranger } = transferOf({ summary: caseOf(data, theirs) }, caseOf(data, mine));
  expect(stranger).toBe(theirs);
  expect(estimateShift(before, data.apply(change).ledger)).toEqual({ from: 40_000, to: 50_000 });
  expect(mismatchesOf(theirs, caseOf(data, mine))).toEqual(['date', 'patient']);
});

test('a submitted case refuses money, and takes a paper that has none', () => {
  const data = family();
  const sent = data.add({ treatmentDate: '2025-03-01' });
  data.apply(markSubmitted([sent.caseId]));
  const refusalFor = (document) =>
    refusalOf(
      data.ledger,
      transferOf({ summary: caseOf(data, document), document }, caseOf(data, sent)).change,
    );

  expect(refusalFor(data.add()).code).toBe('caseSubmitted');
  expect(refusalFor(data.add({ type: 'prescription', patientPaid: 0 }))).toBeNull();
});

test('the nearest case is offered first, and the same patient’s before another’s', () => {
  const data = family();
  const far = data.add({ treatmentDate: '2025-02-20' });
  const theirs = data.add({ treatmentDate: '2025-02-28', personId: 'child' });
  const near = data.add({ treatmentDate: '2025-03-02' });

  const offered = nearestFirst(data.ledger.cases.values(), 'me', '2025-03-01');
  expect(offered.map(({ id }) => id)).toEqual([near.caseId, theirs.caseId, far.caseId]);
});
