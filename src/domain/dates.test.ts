/** @jest-environment ./test/support/time-zone-environment.js */
import fc from 'fast-check';

import { LedgerBuilder } from '../../dev/seed/ledger-builder';
import { changeSettings } from './changes/settings';
import { planYearOf, planYearPeriod } from './claims/plan-year';
import { addDays, addMonths, dateFromParts, daysBetween, localDay } from './dates';
import { urgencyOf } from './deadlines/deadline';
import { planReminders } from './deadlines/reminders';

const DAY_MS = 86_400_000;
const utcDay = (days) => new Date(days * DAY_MS).toISOString().slice(0, 10);

describe.each([
  { zone: 'Asia/Seoul', winter: '+09:00', summer: '+09:00' },
  { zone: 'UTC', winter: 'Z', summer: 'Z' },
  { zone: 'America/Los_Angeles', winter: '-08:00', summer: '-07:00' },
])('in $zone', ({ zone, winter, summer }) => {
  beforeAll(() => globalThis.setTimeZone(zone));

  test.each([
    ['2024-02-28', '2024-02-29'],
    ['2024-02-29', '2024-03-01'],
    ['2025-02-28', '2025-03-01'],
    ['2025-11-30', '2025-12-01'],
    ['2025-12-31', '2026-01-01'],
  ])('%s ends at local midnight, and a deadline on it expires only then', (day, next) => {
    const midnight = Date.parse(`${next}T00:00${winter}`);
    expect([localDay(midnight - 1), localDay(midnight)]).toEqual([day, next]);
    expect(urgencyOf(day, localDay(midnight - 1), 0)).toBe('dueSoon');
    expect(urgencyOf(day, localDay(midnight), 0)).toBe('expired');
  });

  test.each([
    ['2025-11-30', 3, '2026-02-28'],
    ['2023-11-30', 3, '2024-02-29'],
    ['2024-02-29', 12, '2025-02-28'],
    ['2024-02-29', 48, '2028-02-29'],
    ['2025-01-31', 3, '2025-04-30'],
    ['2025-02-28', 1, '2025-03-28'],
  ])('%s and %i months is %s', (date, months, expected) => {
    expect(addMonths(date, months)).toBe(expected);
  });

  test('29 February exists in leap years alone', () => {
    expect([2024, 2025, 2100].map((year) => dateFromParts(year, 2, 29))).toEqual(['2024-02-29', null, null]);
  });

  test('days are counted as the calendar has them, across changes of the clocks', () => {
    const day = fc.integer({ min: 18_000, max: 23_000 });
    const property = fc.property(day, day, (from, to) => {
      expect(addDays(utcDay(from), to - from)).toBe(utcDay(to));
      expect(daysBetween(utcDay(from), utcDay(to)) + 0).toBe(to - from);
    });
    fc.assert(property, { seed: 1 });
  });

  test('a plan year that starts in March ends on the last day of February', () => {
    const { ledger } = new LedgerBuilder().apply(changeSettings({ planYearStartMonth: 3 }));
    expect(planYearPeriod(ledger, 2023)).toEqual({ first: '2023-03-01', last: '2024-02-29' });
    expect(['2024-02-29', '2024-03-01'].map((date) => planYearOf(ledger, date))).toEqual([2023, 2024]);
  });

  test.each([
    ['on a leap day', '2024-03-07', `2024-02-01T12:00${winter}`, `2024-02-29T09:00${winter}`],
    [
      'on the day that summer time starts',
      '2025-03-16',
      `2025-03-01T12:00${winter}`,
      `2025-03-09T09:00${summer}`,
    ],
    ['late, just before midnight', '2025-01-02', `2024-12-31T23:59${winter}`, `2025-01-01T09:00${winter}`],
    ['late, just after midnight', '2025-01-01', `2025-01-01T00:00${winter}`, `2025-01-01T09:00${winter}`],
  ])('a reminder comes at 9:00 local time: %s', (_, deadline, now, expected) => {
    const reminders = planReminders([{ caseId: 'a', deadline }], {
      stored: [],
      leadDays: 7,
      now: Date.parse(now),
    });
    expect(reminders.map(({ fireAt }) => fireAt)).toEqual([Date.parse(expected)]);
  });
});
