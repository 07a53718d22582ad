import { mergeCases, moveDocument, splitDocument } from '../changes/cases';
import type { Change } from '../changes/change';
import type { Document } from '../model/document';
import type { CaseSummary } from './summary';

/** What a drag or a menu acts on: a whole case, or one of its documents. */
export interface Subject {
  summary: CaseSummary;
  document?: Document;
}

export type Destination = CaseSummary | 'newCase';

/** Papers on their way to another case, by a drag or a menu alike. */
export interface Transfer {
  effect: 'merge' | 'move' | 'split';
  change: Change;
  /** Null where a new case is made. */
  target: CaseSummary | null;
  /** A document that would land in another patient's case. */
  stranger?: Document;
}

/** What putting a case or a document somewhere would do. Null where it would change nothing. */
export function transferOf({ summary, document }: Subject, to: Destination): Transfer | null {
  if (to === 'newCase') {
    const staysBehind = (other: Document): boolean =>
      ![other.id, other.continues].includes(document?.id ?? '');
    if (!document || !summary.documents.some(staysBehind)) return null;
    return { effect: 'split', change: splitDocument(document.id), target: null };
  }
  if (to.id === summary.id) return null;

  const stranger = (document ? [document] : summary.documents).find((each) => each.personId !== to.personId);
  return document
    ? { effect: 'move', change: moveDocument(document.id, to.id), target: to, stranger }
    : { effect: 'merge', change: mergeCases(summary.id, to.id), target: to, stranger };
}
