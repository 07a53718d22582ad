import type { Database } from '@/db/database';
import { readLedger } from '@/db/ledger';
import { openDatabase } from '@/db/open';
import { savePerson } from '@/domain/changes/people';
import { deviceLanguage } from '@/i18n/language';
import { terms } from '@/i18n/terms';
import type { Platform } from '@/platform';
import { ClaimsStore } from '@/stores/claims-store';
import { ClockStore } from '@/stores/clock-store';
import { LedgerStore } from '@/stores/ledger-store';
import { PagesStore } from '@/stores/pages-store';
import { QueueStore } from '@/stores/queue-store';
import { RemindersStore } from '@/stores/reminders-store';

export interface App {
  platform: Platform;
  database: Database;
  clock: ClockStore;
  pages: PagesStore;
  ledger: LedgerStore;
  claims: ClaimsStore;
  reminders: RemindersStore;
  queue: QueueStore;
  stop(): Promise<void>;
}

/** Opens the stored data and builds the stores on it. */
export async function startApp(platform: Platform): Promise<App> {
  const { files, cryptography, notifications } = platform;
  await files.prepare();
  const database = await openDatabase();

  const clock = new ClockStore();
  const pages = new PagesStore(database, platform);
  const ledger = new LedgerStore(await database.read(readLedger), database, pages, cryptography.randomId);
  const claims = new ClaimsStore(ledger, clock);
  const reminders = new RemindersStore(database, notifications, { ledger, claims, clock });
  const queue = new QueueStore(database, platform, { ledger, pages, claims, clock });

  if (ledger.current.people.size === 0) {
    await ledger.apply(
      savePerson({ id: cryptography.randomId(), label: terms[deviceLanguage()].me, sharePercent: 100 }),
    );
  }
  const running = [await queue.start(), clock.start(), reminders.start()];
  // The first screen does not wait for the sweeps, and what they fail to remove waits for the next start.
  const swept = Promise.allSettled([pages.sweep(), files.sweepTemporary()]);

  const stop = async (): Promise<void> => {
    for (const stopStore of running) stopStore();
    await swept;
    await database.close();
  };
  return { platform, database, clock, pages, ledger, claims, reminders, queue, stop };
}
