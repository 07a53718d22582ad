import { maxBy } from '../collections';
import type { Instant } from '../dates';
import type { Ledger } from '../model/ledger';
import type { TypedFields } from './typed-fields';

/** A page that waits to be cropped, read and reviewed. Its image is the page with the same id. */
export interface Draft {
  id: string;
  /** Its number in the batch, from 1. */
  position: number;
  isCropped: boolean;
  /** The page that came in just before, of whose paper this may be a later page. */
  follows: { id: string; isSameFile: boolean } | null;
  /** The user's answer. Null until they give one. */
  isLaterPage: boolean | null;
  /** What the user changed in Review. */
  edits: Partial<TypedFields>;
}

/** The pages of one paper are photographed within about this long of each other. */
const ONE_SITTING_MS = 10 * 60_000;

/** What a new photo follows while the queue is empty: the document that was saved a moment ago. */
export function justSaved(ledger: Ledger, now: Instant): string | undefined {
  const latest = maxBy(ledger.documents.values(), (document) => document.createdAt);
  return latest && now - latest.createdAt < ONE_SITTING_MS ? latest.id : undefined;
}
