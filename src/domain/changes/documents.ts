import type { Document, DocumentFields } from '../model/document';
import { documentsOf, laterPagesOf } from '../model/ledger';
import { rowOf, withoutRows, withRows } from '../model/rows';
import { inSequence, type Change } from './change';
import { caseFor } from './grouping';
import { settleStay } from './interim-bills';
import { redactedFields } from './typed-text';

export type NewDocument = Omit<Document, 'caseId' | 'createdAt' | 'savedAt'>;

/** Saves a reviewed document into the case where it belongs. A later page follows its first. */
export function addDocument(fields: NewDocument): Change {
  return (ledger, context) => {
    const firstPage = ledger.documents.get(fields.continues ?? '');
    const home = firstPage ? rowOf(ledger.cases, firstPage.caseId) : caseFor(ledger, fields, context);
    const document: Document = {
      ...redactedFields(fields, context),
      caseId: home.id,
      continues: firstPage ? (firstPage.continues ?? firstPage.id) : null,
      createdAt: context.now,
      savedAt: context.now,
    };
    const cases = withRows(ledger.cases, [home]);
    return settleStay({ ...ledger, cases, documents: withRows(ledger.documents, [document]) }, document);
  };
}

/** Changes a document's fields. It stays in its case, whatever its new date or patient. */
export function editDocument(id: string, fields: DocumentFields): Change {
  return (ledger, context) => {
    const before = rowOf(ledger.documents, id);
    const isSame = (...names: (keyof DocumentFields)[]): boolean =>
      names.every((name) => before[name] === fields[name]);
    // A later page with a patient, a date or an amount of its own was another paper all along.
    const continues = isSame('personId', 'treatmentDate', 'paymentDate', 'patientPaid')
      ? before.continues
      : null;
    const after = { ...before, ...redactedFields(fields, context), continues, savedAt: context.now };
    const { personId, institutionKind, institutionName, treatmentDate, paymentDate } = after;
    const laterPages = laterPagesOf(ledger, before).map((page) => ({
      ...page,
      personId,
      institutionKind,
      institutionName,
      treatmentDate,
      paymentDate,
    }));
    const edited = { ...ledger, documents: withRows(ledger.documents, [after, ...laterPages]) };

    // While it is the same bill, the parts stay as the user left them.
    const isSameBill = isSame('personId', 'institutionName', 'treatmentDate', 'paymentDate', 'patientPaid');
    return isSameBill ? edited : settleStay(settleStay(edited, before), after);
  };
}

/** Deletes one page. Its later pages stay, as documents of their own. */
export function deleteDocument(id: string): Change {
  return (ledger) => {
    const document = rowOf(ledger.documents, id);
    const freed = laterPagesOf(ledger, document).map((page) => ({ ...page, continues: null }));
    const documents = withoutRows(withRows(ledger.documents, freed), [document]);
    return settleStay({ ...ledger, documents }, document);
  };
}

export function deleteCase(id: string): Change {
  return (ledger, context) =>
    inSequence(documentsOf(ledger, id).map((document) => deleteDocument(document.id)))(ledger, context);
}
