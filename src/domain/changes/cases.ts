import { unique } from '../collections';
import { visitOf, type Case } from '../model/case';
import type { Document } from '../model/document';
import { documentsOf, laterPagesOf, type Ledger } from '../model/ledger';
import { rowOf, withRows } from '../model/rows';
import { inSequence, type Change } from './change';
import { caseFor, newCaseFor } from './grouping';
import { redacted } from './typed-text';

/**
 * A first page takes its later pages along, and a case's last paper takes its note. A later page that is moved
 * alone stops being one.
 */
function moveInto(ledger: Ledger, document: Document, target: Case): Ledger {
  if (document.caseId === target.id) return ledger;
  const pages = [{ ...document, continues: null }, ...laterPagesOf(ledger, document)];
  const moved = pages.map((page) => ({ ...page, caseId: target.id }));
  const home = isWholeCase(ledger, document)
    ? withNoteOf(rowOf(ledger.cases, document.caseId), target)
    : target;
  return { ...ledger, cases: withRows(ledger.cases, [home]), documents: withRows(ledger.documents, moved) };
}

function isWholeCase(ledger: Ledger, document: Document): boolean {
  return documentsOf(ledger, document.caseId).length === 1 + laterPagesOf(ledger, document).length;
}

function withNoteOf(source: Case, target: Case): Case {
  return { ...target, note: unique([target.note, source.note]).filter(Boolean).join('\n') };
}

export function moveDocument(documentId: string, caseId: string): Change {
  return (ledger) => moveInto(ledger, rowOf(ledger.documents, documentId), rowOf(ledger.cases, caseId));
}

/** Splits a document off into a new case, with the document's own patient and day. */
export function splitDocument(documentId: string): Change {
  return (ledger, context) => {
    const document = rowOf(ledger.documents, documentId);
    return isWholeCase(ledger, document) ? ledger : moveInto(ledger, document, newCaseFor(document, context));
  };
}

/** Gives each paper a case of its own. The first keeps this case, with its note. */
export function splitAll(caseId: string): Change {
  return (ledger, context) => {
    const papers = documentsOf(ledger, caseId).filter((document) => !document.continues);
    return inSequence(papers.slice(1).map((document) => splitDocument(document.id)))(ledger, context);
  };
}

/** Moves a document whose date or patient differs from its case's to where a new one would go. */
export function regroupDocument(documentId: string): Change {
  return (ledger, context) => {
    const document = rowOf(ledger.documents, documentId);
    return moveInto(ledger, document, caseFor(ledger, document, context));
  };
}

/** The merged case keeps the target's person and date, and both notes. */
export function mergeCases(sourceId: string, targetId: string): Change {
  return (ledger) => {
    const source = rowOf(ledger.cases, sourceId);
    const target = rowOf(ledger.cases, targetId);
    if (source === target) return ledger;

    const merged = {
      ...withNoteOf(source, target),
      supplementOf: target.supplementOf === sourceId ? null : target.supplementOf,
    };
    const supplements = [...ledger.cases.values()]
      .filter((each) => each.supplementOf === sourceId)
      .map((each) => ({ ...each, supplementOf: visitOf(merged) }));
    const moved = documentsOf(ledger, sourceId).map((document) => ({ ...document, caseId: targetId }));
    return {
      ...ledger,
      cases: withRows(ledger.cases, [...supplements, merged]),
      documents: withRows(ledger.documents, moved),
    };
  };
}

export function setNote(caseId: string, note: string): Change {
  return (ledger, context) => {
    const noted = { ...rowOf(ledger.cases, caseId), note: redacted(note, context) };
    return { ...ledger, cases: withRows(ledger.cases, [noted]) };
  };
}
