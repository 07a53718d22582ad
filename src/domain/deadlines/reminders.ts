import dayjs from 'dayjs';

import { groupBy, sortBy } from '../collections';
import { addDays, localDay, type Instant, type IsoDate } from '../dates';
import type { CaseDeadline } from './deadline';

/** A case's reminder, under the case's id. It stays after it has fired, so that it does not come again. */
export interface Reminder {
  id: string;
  deadline: IsoDate;
  fireAt: Instant;
  /** Shared by the cases that are reminded of at the same moment. */
  notificationId: string;
}

const REMINDER_HOUR = 9;
/** iOS keeps 64 pending notifications. */
const MAX_NOTIFICATIONS = 60;
/** The systems drop or refuse a time that has passed by the moment it reaches them. */
export const SCHEDULING_MARGIN_MS = 60_000;

function morningOf(date: IsoDate): Instant {
  return dayjs(date).hour(REMINDER_HOUR).valueOf();
}

/** The reminders that should exist now, given those that already do. */
export function planReminders(
  deadlines: readonly CaseDeadline[],
  { stored, leadDays, now }: { stored: readonly Reminder[]; leadDays: number; now: Instant },
): Reminder[] {
  const today = localDay(now);
  const earliest = now + SCHEDULING_MARGIN_MS;
  const nextMorning = morningOf(morningOf(today) > earliest ? today : addDays(today, 1));
  const storedByCase = new Map(stored.map((reminder) => [reminder.id, reminder]));

  const fired: Reminder[] = [];
  const coming: Omit<Reminder, 'notificationId'>[] = [];
  for (const { caseId, deadline } of deadlines) {
    if (deadline < today) continue;
    const onTime = morningOf(addDays(deadline, -leadDays));
    const previous = storedByCase.get(caseId);
    if (onTime <= earliest && previous?.deadline === deadline && previous.fireAt <= earliest) {
      fired.push(previous);
    } else if (nextMorning <= morningOf(deadline)) {
      coming.push({ id: caseId, deadline, fireAt: Math.max(onTime, nextMorning) });
    }
  }

  const moments = groupBy(
    sortBy(coming, (each) => each.fireAt),
    (each) => each.fireAt,
  );
  const scheduled = [...moments.values()].slice(0, MAX_NOTIFICATIONS).flatMap((together) =>
    // The id names all that the notification says and opens, so one that is still there is still right.
    together.map((each) => ({
      ...each,
      notificationId: `${each.fireAt}/${together.length > 1 ? together.length : each.id}`,
    })),
  );
  return [...fired, ...scheduled];
}
