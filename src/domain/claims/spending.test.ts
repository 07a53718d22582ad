import { LedgerBuilder } from '../../../dev/seed/ledger-builder';
import { spendingOf } from './spending';
import { workOut } from './work-out';

test('months run from the plan year’s first, for each person who paid anything', () => {
  const data = new LedgerBuilder().person('child', 'Child 1').person('spouse', 'Spouse');
  data.add({ personId: 'child', treatmentDate: '2025-04-01', patientPaid: 500 });
  data.add({ personId: 'spouse', treatmentDate: '2025-04-01', patientPaid: 0 });
  data.add({ treatmentDate: '2025-04-02', patientPaid: 1_000 });
  data.add({ treatmentDate: '2025-04-30', patientPaid: 2_000 });
  data.add({ treatmentDate: '2026-03-31', patientPaid: 4_000 });

  const [mine, ...others] = spendingOf(workOut(data.ledger, data.ledger.cases.values()), 4);
  expect(mine.months.map(({ month }) => month)).toEqual([4, 5, 6, 7, 8, 9, 10, 11, 12, 1, 2, 3]);
  expect(mine.months.map(({ paid }) => paid)).toEqual([3_000, 0, 0, 0, 0, 0, 0, 0, 0, 0, 0, 4_000]);
  expect(others).toMatchObject([{ person: { id: 'child' }, paid: 500 }]);
});
