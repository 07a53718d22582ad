import { sortBy, sumBy } from '../collections';
import { isSameInstitution, serviceDateOf, type Document, type Part } from '../model/document';
import type { Ledger } from '../model/ledger';
import { withRows } from '../model/rows';

/** A bill, and how much of it another bill also holds. */
interface Bill {
  document: Document;
  isFrozen: boolean;
  repeated: number;
}

const isRepeat = (part: Part): boolean => part.category === 'uncovered' && part.reason === 'earlierReceipt';
const ownParts = (document: Document): Part[] => document.parts.filter((part) => !isRepeat(part));
const amountOf = (parts: readonly Part[]): number => sumBy(parts, (part) => part.amount);

/** How much has been taken off a bill because another bill holds it too. */
export const repeatedOf = (document: Document): number => amountOf(document.parts.filter(isRepeat));

/**
 * A stay's final bill includes its interim bills. After `changed` was added, edited or deleted, this takes
 * the repeated money off the final bill, or off the interim ones where the final bill is already submitted.
 */
export function settleStay(ledger: Ledger, changed: Document): Ledger {
  if (!isStayBill(changed)) return ledger;
  const stay = [...ledger.documents.values()].filter((each) => isStayBill(each) && isSameStay(each, changed));
  if (![changed, ...stay].some(mayBeInterim)) return ledger;

  const bills = sortBy(
    stay,
    (document) => Number(document.marks.bill !== 'interim'),
    (document) => document.patientPaid,
  ).map((document): Bill => {
    const isFrozen = Boolean(ledger.cases.get(document.caseId)?.submitted);
    return { document, isFrozen, repeated: isFrozen ? repeatedOf(document) : 0 };
  });
  bills.forEach((bill, index) => takeOffRepeats(bill, bills.slice(0, index)));

  return {
    ...ledger,
    documents: withRows(ledger.documents, bills.filter((bill) => !bill.isFrozen).map(toDocument)),
  };
}

function takeOffRepeats(bill: Bill, earlier: readonly Bill[]): void {
  const included = earlier.filter(({ document }) => isInterimOf(bill.document, document));
  const claimedElsewhere = sumBy(included, ({ document, repeated }) => document.patientPaid - repeated);
  let twice = Math.min(bill.document.marks.alreadyPaid ?? 0, claimedElsewhere) - bill.repeated;

  for (const carrier of [bill, ...included]) {
    if (carrier.isFrozen || twice <= 0) continue;
    const room = carrier.document.patientPaid - amountOf(ownParts(carrier.document)) - carrier.repeated;
    const taken = Math.min(twice, room);
    carrier.repeated += taken;
    twice -= taken;
  }
}

function toDocument({ document, repeated }: Bill): Document {
  const repeat: Part = { category: 'uncovered', amount: repeated, reason: 'earlierReceipt', item: '' };
  return { ...document, parts: repeated > 0 ? [...ownParts(document), repeat] : ownParts(document) };
}

/** The tick that tells an interim bill from a final one is often not read. */
function mayBeInterim({ type, marks }: Document): boolean {
  return marks.bill ? marks.bill === 'interim' : type === 'receipt' && marks.lastDay !== undefined;
}

function isInterimOf(final: Document, bill: Document): boolean {
  const endsEarlier = (bill.marks.lastDay ?? '') < (final.marks.lastDay ?? '');
  return mayBeInterim(bill) && covers(final, bill) && (bill.marks.bill === 'interim' || endsEarlier);
}

export function isStayBill(document: Document): boolean {
  return mayBeInterim(document) || Boolean(document.marks.alreadyPaid);
}

function isSameStay(a: Document, b: Document): boolean {
  return a.personId === b.personId && isSameInstitution(a, b) && (covers(a, b) || covers(b, a));
}

/** Whether one bill's period holds the first day of the other's. */
function covers(outer: Document, inner: Document): boolean {
  const first = serviceDateOf(outer);
  const last = outer.marks.lastDay ?? outer.paymentDate ?? first;
  return first <= serviceDateOf(inner) && serviceDateOf(inner) <= last;
}
