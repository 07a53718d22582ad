import fc from 'fast-check';

import { LedgerBuilder } from '../../../dev/seed/ledger-builder';
import { estimateYear } from '../claims/estimate';
import { restOf } from '../review/typed-fields';
import { deleteDocument, editDocument } from './documents';
import { markSubmitted } from './submissions';

let builder;
beforeEach(
  () => (builder = new LedgerBuilder().rules({ deductiblePerCase: 10_000, upgradedRoomDailyLimit: 100_000 })),
);

const estimate = () => estimateYear(builder.ledger, 2025, '2025-06-01');
const room = (amount, roomDays) => ({ category: 'upgradedRoom', amount, roomDays });
const herbal = (amount) => ({ category: 'herbal', amount });
const uncovered = (reason, amount, item = '') => ({ category: 'uncovered', amount, reason, item });

const interim = { patientPaid: 400_000, marks: { bill: 'interim', lastDay: '2025-03-14' } };
const final = {
  patientPaid: 1_000_000,
  marks: { bill: 'final', lastDay: '2025-03-20', alreadyPaid: 400_000 },
};

describe.each([
  ['plain bills', interim, final, 990_000],
  ['a tick that was not read', { ...interim, marks: { lastDay: '2025-03-14' } }, final, 990_000],
  [
    'a room on both',
    { ...interim, parts: [room(300_000, 2)] },
    { ...final, parts: [room(750_000, 5)] },
    740_000,
  ],
  [
    'herbal care on both',
    { ...interim, parts: [herbal(400_000)] },
    { ...final, parts: [herbal(1_000_000)] },
    990_000,
  ],
  [
    'an excluded item on both',
    { ...interim, parts: [uncovered('excludedItem', 50_000, '영양주사')] },
    { ...final, parts: [uncovered('excludedItem', 50_000, '영양주사')] },
    940_000,
  ],
  [
    'a discount on both',
    { ...interim, patientPaid: 440_000, parts: [uncovered('notPaid', 40_000)] },
    { ...final, parts: [uncovered('notPaid', 100_000)] },
    890_000,
  ],
])('a stay is worth its final bill alone, with %s', (_, interim, final, claim) => {
  test.each([
    ['interim first', interim, final, false],
    ['final first', final, interim, false],
    ['interim first and submitted', interim, final, true],
    ['final first and submitted', final, interim, true],
  ])('%s', (_, first, second, isSubmitted) => {
    const { caseId } = builder.add(first);
    if (isSubmitted) builder.apply(markSubmitted([caseId]));
    builder.add(second);
    expect(estimate().claim).toBe(claim);
  });

  test('and the final bill is whole again once the interim one is deleted', () => {
    const { id, parts } = builder.add(final);
    builder.apply(deleteDocument(builder.add(interim).id));
    expect(builder.ledger.documents.get(id).parts).toEqual(parts);
  });
});

test.each(['012', '021', '102', '120', '201', '210'])(
  'bills for one week each count once, in order %s',
  (order) => {
    const bills = [
      interim,
      {
        patientPaid: 300_000,
        treatmentDate: '2025-03-15',
        marks: { bill: 'interim', lastDay: '2025-03-18' },
      },
      { ...final, marks: { ...final.marks, alreadyPaid: 700_000 } },
    ];
    for (const place of order) builder.add(bills[place]);
    expect(estimate()).toMatchObject({ paid: 1_700_000, excluded: 700_000 });
  },
);

test('whatever their parts, no bill gives up more than it has, and the last one left is whole again', () => {
  const won = fc.integer({ min: 1, max: 500_000 });
  const bill = fc
    .tuple(won, won, won, won, fc.integer({ min: 1, max: 9 }))
    .map(([a, b, rest, alreadyPaid, days]) => ({
      patientPaid: a + b + rest - 1,
      parts: [room(a, days), herbal(b)],
      marks: { bill: 'interim', lastDay: `2025-03-1${days}`, alreadyPaid },
    }));
  const property = fc.property(fc.array(bill, { minLength: 2, maxLength: 4 }), (bills) => {
    builder = new LedgerBuilder();
    const [kept, ...others] = bills.map((each) => builder.add(each));
    for (const document of builder.ledger.documents.values()) {
      expect(restOf(document)).toBeGreaterThanOrEqual(0);
      expect(document.parts.filter(({ amount, roomDays = 1 }) => amount < 1 || roomDays < 1)).toEqual([]);
    }
    for (const { id } of others) builder.apply(deleteDocument(id));
    const { parts } = builder.ledger.documents.get(kept.id);
    expect(new Set(parts)).toEqual(new Set(kept.parts));
  });
  fc.assert(property, { seed: 1 });
});

test('what the user takes off as on an earlier receipt stays off, and is not taken off twice', () => {
  const saved = builder.add({
    ...final,
    marks: { lastDay: '2025-03-20', alreadyPaid: 400_000 },
    parts: [uncovered('earlierReceipt', 400_000)],
  });
  expect(estimate().excluded).toBe(400_000);
  builder.apply(editDocument(saved.id, { ...saved, patientPaid: 1_100_000 })).add(interim);
  expect(estimate().excluded).toBe(400_000);
});

test('another bill for the same days is no interim bill', () => {
  builder.add({ ...interim, marks: { lastDay: final.marks.lastDay } });
  builder.add(final);
  expect(estimate().excluded).toBe(0);
});
