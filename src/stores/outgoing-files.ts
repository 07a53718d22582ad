import { reaction } from 'mobx';

import type { Files } from '@/platform/files/types';

import type { LedgerStore } from './ledger-store';

/**
 * A PDF or a backup that was shared waits for the next start to be swept, and may hold a document that the
 * user deletes before then. Returns a function that stops watching.
 */
export function sweepOutgoingOnDelete(ledger: LedgerStore, files: Files): () => void {
  return reaction(
    () => ledger.current.documents.size,
    (count, before) => {
      if (count < before) files.sweepOutgoing().catch(() => {});
    },
  );
}
