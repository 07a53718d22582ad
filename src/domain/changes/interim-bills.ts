import { sortBy, sumBy } from '../collections';
import { wasExported } from '../model/case';
import { isSameInstitution, serviceDateOf, type Document } from '../model/document';
import type { Ledger } from '../model/ledger';
import { withRows } from '../model/rows';
import { repeatedOf, StayBill } from './stay-bill';

/**
 * A stay's final bill includes its interim bills. After `changed` was added, edited or deleted, this takes
 * the repeated money off the final bill, or off the interim ones where the final bill has already gone out.
 */
export function settleStay(ledger: Ledger, changed: Document): Ledger {
  if (!isStayBill(changed)) return ledger;
  const stay = stayOf(ledger, changed);
  if (![changed, ...stay].some(mayBeInterim)) return ledger;

  const bills = sortBy(
    stay,
    (document) => Number(document.marks.bill !== 'interim'),
    (document) => document.patientPaid,
  ).map((document) => new StayBill(document, Boolean(ledger.cases.get(document.caseId)?.submitted)));
  bills.forEach((bill, index) => takeOffRepeats(ledger, bill, bills.slice(0, index)));

  const settled = bills.filter((bill) => !bill.isFrozen).map((bill) => bill.settled());
  return { ...ledger, documents: withRows(ledger.documents, settled) };
}

/** Interim bills for one week each share no day, and belong together only through their final bill. */
function stayOf({ documents }: Ledger, bill: Document): Document[] {
  const bills = [...documents.values()].filter(isStayBill);
  const besides = (one: Document): Document[] => bills.filter((each) => isSameStay(each, one));
  const stay = new Set(besides(bill));
  stay.forEach((member) => besides(member).forEach((each) => stay.add(each)));
  return [...stay];
}

function takeOffRepeats({ cases }: Ledger, bill: StayBill, earlier: readonly StayBill[]): void {
  const included = earlier.filter(({ document }) => isInterimOf(bill.document, document));
  const claimedElsewhere = sumBy(included, (each) => each.counted);
  const repeatedParts = included.flatMap((each) => each.countedParts);
  let twice = Math.min(bill.document.marks.alreadyPaid ?? 0, claimedElsewhere) - repeatedOf(bill.settled());

  const carriers = sortBy([bill, ...included], ({ document }) =>
    Number(wasExported(cases.get(document.caseId), document)),
  );
  for (const carrier of carriers) {
    if (!carrier.isFrozen && twice > 0) twice -= carrier.takeOff(twice, repeatedParts);
  }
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
