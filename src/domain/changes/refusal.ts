import { Failure } from '../failure';
import type { Ledger } from '../model/ledger';
import { applyChange, REHEARSAL, type Change } from './change';

/** Tries a change out and says why it would be refused, so that the user can be told before committing to it. */
export function refusalOf(ledger: Ledger, change: Change): Failure | null {
  try {
    applyChange(ledger, change, REHEARSAL);
    return null;
  } catch (error) {
    if (error instanceof Failure) return error;
    throw error;
  }
}
