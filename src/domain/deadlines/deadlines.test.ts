import { LedgerBuilder } from '../../../dev/seed/ledger-builder';
import { markSubmitted } from '../changes/submissions';
import { addDays } from '../dates';
import { openDeadlines, urgencyOf } from './deadline';
import { planReminders } from './reminders';

const deadlinesOf = ({ ledger }) => openDeadlines(ledger).map(({ deadline }) => deadline);
const at = (time) => new Date(time).getTime();

describe('a deadline', () => {
  test('counts from the earliest payment, and not from a statement dated at admission', () => {
    const builder = new LedgerBuilder().rules({ claimWindowMonths: 3 });
    builder.add({ type: 'itemized', patientPaid: 0 });
    expect(deadlinesOf(builder)).toEqual(['2025-06-10']);
    builder.add({ paymentDate: '2025-04-20' });
    builder.add({ paymentDate: '2025-04-15' });
    expect(deadlinesOf(builder)).toEqual(['2025-07-15']);
  });

  test('does not exist without a claim window, or once submitted', () => {
    const builder = new LedgerBuilder();
    const { caseId } = builder.add();
    expect(deadlinesOf(builder)).toEqual([]);
    expect(deadlinesOf(builder.rules({ claimWindowMonths: 1 }))).toEqual(['2025-04-10']);
    expect(deadlinesOf(builder.apply(markSubmitted([caseId])))).toEqual([]);
  });

  test('follows the rules of the case’s own plan year', () => {
    const builder = new LedgerBuilder()
      .rules({ claimWindowMonths: 6 }, 2024)
      .rules({ claimWindowMonths: 1 }, 2025);
    builder.add({ treatmentDate: '2024-12-31' });
    builder.add({ treatmentDate: '2025-01-01' });
    expect(deadlinesOf(builder)).toEqual(['2025-02-01', '2025-06-30']);
  });

  test('is due soon from the lead days before it', () => {
    expect(['2025-06-02', '2025-06-03'].map((today) => urgencyOf('2025-06-10', today, 7))).toEqual([
      null,
      'dueSoon',
    ]);
  });
});

describe('a reminder', () => {
  const plan = (now, stored = [], deadlines = [{ caseId: 'a', deadline: '2025-06-10' }]) =>
    planReminders(deadlines, { stored, leadDays: 7, now: at(now) });

  test('whose time has passed comes once, the next morning', () => {
    const planned = plan('2025-06-05T15:00');
    expect(planned).toMatchObject([{ fireAt: at('2025-06-06T09:00') }]);
    expect(plan('2025-06-06T10:00', planned)).toEqual(planned);
  });

  test('comes again after the deadline was changed', () => {
    const moved = [{ caseId: 'a', deadline: '2025-06-11' }];
    expect(plan('2025-06-06T10:00', plan('2025-06-01T10:00'), moved)).toMatchObject([
      { fireAt: at('2025-06-07T09:00') },
    ]);
  });

  test('never comes after the deadline', () => {
    expect(plan('2025-06-10T08:00')).toMatchObject([{ fireAt: at('2025-06-10T09:00') }]);
    expect(plan('2025-06-10T09:30')).toEqual([]);
  });

  test('is shared by cases due together, and only the nearest 60 are planned', () => {
    const deadlines = Array.from({ length: 200 }, (_, index) => ({
      caseId: `case-${index}`,
      deadline: addDays('2025-06-10', 99 - (index % 100)),
    }));
    const planned = plan('2025-01-01T12:00', [], deadlines);
    expect(planned).toHaveLength(120);
    expect(new Set(planned.map(({ notificationId }) => notificationId)).size).toBe(60);
    expect(planned.at(-1).deadline).toBe(addDays('2025-06-10', 59));
  });
});
