import type { Database, DatabaseFailure } from '@/db/database';
import { readLedger, writeLedger } from '@/db/ledger';
import { openDatabase } from '@/db/open';
import { Failure } from '@/domain/failure';
import type { Ledger } from '@/domain/model/ledger';
import { finishErasing } from '@/jobs/erase';
import { firstLedger } from '@/jobs/first-ledger';
import type { Platform } from '@/platform';
import { IMAGES_FOLDER } from '@/platform/files/path';
import { ClaimsStore } from '@/stores/claims-store';
import { ClockStore } from '@/stores/clock-store';
import { LedgerStore } from '@/stores/ledger-store';
import { LockStore } from '@/stores/lock-store';
import { sweepOutgoingOnDelete } from '@/stores/outgoing-files';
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
  lock: LockStore;
  stop(): Promise<void>;
}

/** Opens the stored data and builds the stores on it. Data that cannot be opened is left as it is. */
export async function startApp(platform: Platform): Promise<App> {
  await platform.files.prepare();
  await finishErasing(platform);
  const database = await openDatabase();
  try {
    return await startStores(platform, database, await openLedger(platform, database));
  } catch (error) {
    await database.close();
    throw error;
  }
}

async function openLedger({ files, cryptography }: Platform, database: Database): Promise<Ledger> {
  const stored = await database.read(readLedger).catch((cause: unknown) => {
    throw new Failure<DatabaseFailure>('databaseDamaged', { cause });
  });
  if (stored.people.size > 0) return stored;

  // Every ledger has a person, so images without one have lost their rows, and the sweep would take them all.
  if ((await files.list(IMAGES_FOLDER)).length > 0) throw new Failure<DatabaseFailure>('databaseMissing');
  const first = firstLedger(cryptography.randomId);
  await database.write((sql) => writeLedger(sql, stored, first));
  return first;
}

async function startStores(platform: Platform, database: Database, stored: Ledger): Promise<App> {
  const { files, cryptography, notifications } = platform;
  const clock = new ClockStore();
  const pages = new PagesStore(database, platform);
  const ledger = new LedgerStore(stored, database, pages, cryptography.randomId);
  const claims = new ClaimsStore(ledger, clock);
  const reminders = new RemindersStore(database, notifications, { ledger, claims, clock });
  const queue = new QueueStore(database, platform, { ledger, pages, clock });
  const lock = new LockStore(platform.lock, ledger);

  const running = [
    await queue.start(),
    clock.start(),
    reminders.start(),
    lock.start(),
    sweepOutgoingOnDelete(ledger, files),
  ];
  // The first screen does not wait for the sweeps, and what they fail to remove waits for the next start.
  const swept = Promise.allSettled([pages.sweep(), files.sweepTemporary()]);

  const stop = async (): Promise<void> => {
    for (const stopStore of running) stopStore();
    await swept;
    await database.close();
  };
  return { platform, database, clock, pages, ledger, claims, reminders, queue, lock, stop };
}
