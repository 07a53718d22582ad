import { makeObservable, observable, reaction, runInAction } from 'mobx';
import pLimit from 'p-limit';

import type { Database } from '@/db/database';
import { remindersTable } from '@/db/reminders';
import { groupBy } from '@/domain/collections';
import { planReminders, SCHEDULING_MARGIN_MS, type Reminder } from '@/domain/deadlines/reminders';
import { deviceLanguage } from '@/i18n/language';
import { reminderText } from '@/i18n/reminders';
import type { NotificationPermission, Notifications } from '@/platform/notifications/types';

import type { ClaimsStore } from './claims-store';
import type { ClockStore } from './clock-store';
import type { LedgerStore } from './ledger-store';

/** Keeps the system's scheduled notifications equal to the reminders that are due. */
export class RemindersStore {
  permission: NotificationPermission = 'undetermined';
  private readonly inTurn = pLimit(1);
  /** Android drops the alarms of an app that is stopped by force, but still lists them. So each start sets all. */
  private isListTrusted = false;

  constructor(
    private readonly database: Database,
    private readonly notifications: Notifications,
    private readonly stores: { ledger: LedgerStore; claims: ClaimsStore; clock: ClockStore },
  ) {
    makeObservable(this, { permission: observable });
  }

  /** Reconciles now, after each change and on each return to the app. Returns a function that stops. */
  start(): () => void {
    const { claims, clock } = this.stores;
    let hasAsked = false;
    return reaction(
      () => ({ at: clock.lastTick, deadlines: claims.deadlines }),
      ({ deadlines }, previous) => {
        // Permission is asked for once, after a change that leaves a deadline to remind of, never at launch.
        const isChange = previous !== undefined && previous.deadlines !== deadlines;
        const mayAsk = !hasAsked && isChange && deadlines.some(({ deadline }) => deadline >= clock.today);
        hasAsked ||= mayAsk;
        // The badges show every deadline regardless, and the next change or return tries again.
        this.reconcile({ mayAsk }).catch(() => {});
      },
      { fireImmediately: true },
    );
  }

  reconcile({ mayAsk = false } = {}): Promise<void> {
    return this.inTurn(async () => {
      await this.refreshPermission(mayAsk);
      const now = Date.now();
      const stored = await this.database.read((sql) => remindersTable.all(sql));
      const leadDays = this.stores.ledger.current.settings.reminderLeadDays;
      const deadlines = this.permission === 'granted' ? this.stores.claims.deadlines : [];
      const wanted = planReminders(deadlines, { stored, leadDays, now });
      // A row says that its reminder was handed to the system, so it is stored last.
      await this.schedule(wanted, now);
      await this.store(wanted, stored);
    });
  }

  private async refreshPermission(mayAsk: boolean): Promise<void> {
    let permission = await this.notifications.permission();
    if (permission === 'undetermined' && mayAsk) {
      permission = await this.notifications.requestPermission(reminderText[deviceLanguage()].channel);
    }
    runInAction(() => (this.permission = permission));
  }

  private async schedule(wanted: readonly Reminder[], now: number): Promise<void> {
    const text = reminderText[deviceLanguage()];
    const byNotification = groupBy(wanted, (reminder) => reminder.notificationId);
    const scheduled = await this.notifications.scheduledIds();
    for (const id of scheduled) if (!byNotification.has(id)) await this.notifications.cancel(id);

    for (const [id, [first, ...others]] of byNotification) {
      if (!first || first.fireAt <= now + SCHEDULING_MARGIN_MS) continue;
      if (this.isListTrusted && scheduled.includes(id)) continue;
      const route = others.length > 0 ? '/due' : `/case/${first.id}`;
      const content = { title: text.title, body: text.body(others.length + 1) };
      await this.notifications.schedule(
        { id, fireAt: new Date(first.fireAt), route, ...content },
        text.channel,
      );
    }
    this.isListTrusted = true;
  }

  private async store(wanted: readonly Reminder[], stored: readonly Reminder[]): Promise<void> {
    const dropped = except(stored, wanted);
    const added = except(wanted, stored);
    if (dropped.length + added.length === 0) return;
    await this.database.write(async (sql) => {
      for (const reminder of dropped) await remindersTable.remove(sql, reminder.id);
      for (const reminder of added) await remindersTable.put(sql, reminder);
    });
  }
}

function except(reminders: readonly Reminder[], others: readonly Reminder[]): Reminder[] {
  const keyOf = ({ id, deadline, notificationId }: Reminder): string => `${id} ${deadline} ${notificationId}`;
  const keys = new Set(others.map(keyOf));
  return reminders.filter((reminder) => !keys.has(keyOf(reminder)));
}
