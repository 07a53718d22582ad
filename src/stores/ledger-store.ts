import { makeObservable, observableRef, runInAction } from 'mobx';
import pLimit from 'p-limit';

import type { Alongside, Database } from '@/db/database';
import { writeLedger } from '@/db/ledger';
import { applyChange, type Change } from '@/domain/changes/change';
import type { Ledger } from '@/domain/model/ledger';
import { difference } from '@/domain/model/rows';

import type { PagesStore } from './pages-store';

interface UndoOffer {
  message: string;
  before: Ledger;
}

interface ApplyOptions {
  /** Offers to undo the change, under this message, until the next change. */
  undoMessage?(before: Ledger, after: Ledger): string;
  alongside?: Alongside;
}

/** Holds the ledger. Changes take turns, and each shows only once its transaction has committed. */
export class LedgerStore {
  undoOffer: UndoOffer | null = null;
  private readonly inTurn = pLimit(1);
  private lastChangeAt = 0;

  constructor(
    public current: Ledger,
    private readonly database: Database,
    private readonly pages: PagesStore,
    private readonly newId: () => string,
  ) {
    makeObservable(this, { current: observableRef, undoOffer: observableRef });
  }

  apply(change: Change, { undoMessage, alongside }: ApplyOptions = {}): Promise<void> {
    return this.inTurn(async () => {
      // Records are ordered by their times, so no two changes may share one.
      this.lastChangeAt = Math.max(Date.now(), this.lastChangeAt + 1);
      const before = this.current;
      const after = applyChange(before, change, { now: this.lastChangeAt, newId: this.newId });
      await this.commit(
        after,
        undoMessage ? { before, message: undoMessage(before, after) } : null,
        alongside,
      );
    });
  }

  undo(): Promise<void> {
    return this.endOffer((offer) => offer.before);
  }

  /** Makes the last change final. */
  dismissUndo(): Promise<void> {
    return this.endOffer(() => this.current);
  }

  private endOffer(outcome: (offer: UndoOffer) => Ledger): Promise<void> {
    const offer = this.undoOffer;
    return this.inTurn(async () => {
      if (offer && offer === this.undoOffer) await this.commit(outcome(offer), null);
    });
  }

  private async commit(next: Ledger, undoOffer: UndoOffer | null, alongside?: Alongside): Promise<void> {
    const held = [this.current, this.undoOffer?.before ?? next];
    if (next !== this.current || alongside) {
      await this.database.write(async (sql) => {
        await writeLedger(sql, this.current, next);
        await alongside?.(sql);
      });
    }
    runInAction(() => {
      this.current = next;
      this.undoOffer = undoOffer;
    });

    // A deleted document's page is kept for as long as Undo can bring the document back.
    const gone = held
      .flatMap((ledger) => difference(ledger.documents, next.documents).removed)
      .map((document) => document.id)
      .filter((id) => !undoOffer?.before.documents.has(id));
    // The change has been made either way: the sweep at the next start takes what is left.
    if (gone.length > 0) await this.pages.remove(gone).catch(() => {});
  }
}
