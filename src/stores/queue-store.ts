import type { Database } from '@/db/database';
import type { Platform } from '@/platform';

import type { ClaimsStore } from './claims-store';
import type { ClockStore } from './clock-store';
import type { LedgerStore } from './ledger-store';
import type { PagesStore } from './pages-store';

/** The photos that wait to be cropped, read and reviewed. */
export class QueueStore {
  constructor(
    private readonly database: Database,
    private readonly platform: Platform,
    private readonly stores: {
      ledger: LedgerStore;
      pages: PagesStore;
      claims: ClaimsStore;
      clock: ClockStore;
    },
  ) {}

  /** Takes up the drafts that were waiting when the app was closed. Returns a function that stops. */
  async start(): Promise<() => void> {
    return () => {};
  }
}
