import { REHEARSAL } from '../changes/change';
import { caseFor, casesOfSameDay } from '../changes/grouping';
import { isStayBill, settleStay } from '../changes/interim-bills';
import { repeatedOf } from '../changes/stay-bill';
import { sumBy } from '../collections';
import { visitOf } from '../model/case';
import type { Document } from '../model/document';
import { documentsOf, type Ledger } from '../model/ledger';
import { rowOf, withRows } from '../model/rows';
import type { PaperSoFar } from './typed-fields';

/** What saving a document would do that its fields do not show. */
export interface Consequences {
  /** Another document of the visit with the same amount. Both would count. */
  repeats: Document | null;
  /** Its day's case is submitted, so it would start a supplement. */
  startsSupplement: boolean;
  /** What would be taken off a stay's bills because two of them hold it. */
  onEarlierReceipt: number;
}

const NO_CONSEQUENCES: Consequences = { repeats: null, startsSupplement: false, onEarlierReceipt: 0 };

/** For a new document, or for new fields of a saved one. */
export function consequencesOf(ledger: Ledger, paper: PaperSoFar): Consequences {
  if (!paper.personId || !(paper.treatmentDate ?? paper.paymentDate)) return NO_CONSEQUENCES;
  const fields = { ...paper, personId: paper.personId };
  const saved = ledger.documents.get(fields.id);
  const home = saved ? rowOf(ledger.cases, saved.caseId) : caseFor(ledger, fields, REHEARSAL);
  const visit = [home, ...casesOfSameDay(ledger, fields).filter((each) => visitOf(each) === visitOf(home))];
  const repeats = visit
    .flatMap(({ id }) => documentsOf(ledger, id))
    .find(({ id, patientPaid }) => id !== fields.id && patientPaid > 0 && patientPaid === fields.patientPaid);
  return {
    repeats: repeats ?? null,
    startsSupplement: !ledger.cases.has(home.id) && home.supplementOf !== null,
    onEarlierReceipt: saved
      ? 0
      : newlyRepeated(ledger, { ...fields, caseId: home.id, createdAt: 0, savedAt: 0 }),
  };
}

function newlyRepeated(ledger: Ledger, document: Document): number {
  if (!isStayBill(document)) return 0;
  const repeatedIn = ({ documents }: Ledger): number => sumBy(documents.values(), repeatedOf);
  const added = { ...ledger, documents: withRows(ledger.documents, [document]) };
  return Math.max(0, repeatedIn(settleStay(added, document)) - repeatedIn(added));
}
