import { serviceDateOf, type Document, type DocumentFields } from '../model/document';
import type { Ledger } from '../model/ledger';
import type { FieldReading, Reading } from '../reading/reading';
import type { Draft } from './draft';
import { matchMark, matchPatient } from './duplicates';

export type Continuation = 'laterPage' | 'ownPaper' | 'unsure';

/** The first page of the saved paper that a draft came in after. */
export function paperBefore(ledger: Ledger, { follows }: Pick<Draft, 'follows'>): Document | undefined {
  const previous = ledger.documents.get(follows?.id ?? '');
  return ledger.documents.get(previous?.continues ?? '') ?? previous;
}

const sure = <Value>({ value, doubt }: FieldReading<Value>): Value | null => (doubt ? null : value);

/** Taking a receipt for a later page loses its money, and the reverse claims twice, so doubt is left to the user. */
export function continuationOf(
  { follows, isLaterPage }: Pick<Draft, 'follows' | 'isLaterPage'>,
  first: Document,
  reading: Reading | null,
): Continuation {
  if (isLaterPage !== null) return isLaterPage ? 'laterPage' : 'ownPaper';
  const isSameFile = follows?.isSameFile ?? false;
  if (!reading || reading.legibility === 'noText') return isSameFile ? 'unsure' : 'ownPaper';
  const { pageNumber = 0 } = reading.marks;
  const issuedTo = [matchMark(first, reading, 'businessNumber'), matchPatient(first, reading)];
  if (pageNumber === 1 || issuedTo.includes('different')) return 'ownPaper';

  const { patientPaid, treatmentDate } = reading.fields;
  const number = matchMark(first, reading, 'receiptNumber');
  const signs = {
    isBound: isSameFile || pageNumber > 1,
    isNumbered: number === 'same' || pageNumber > 1,
    isOtherVisit: number === 'different' || !isDayOf(first, treatmentDate.value),
  };
  const total = patientPaid.doubt === 'largestAmount' ? null : patientPaid.value;
  return total === null ? withoutTotal(first, reading, signs) : withTotal(first, total, signs);
}

interface Signs {
  /** It came in one file with the page before, or prints a page number past the first. */
  isBound: boolean;
  /** It has the first page's receipt number, or such a page number. */
  isNumbered: boolean;
  isOtherVisit: boolean;
}

function withTotal(
  first: Document,
  total: number,
  { isBound, isNumbered, isOtherVisit }: Signs,
): Continuation {
  if (isOtherVisit || first.patientPaid === 0) return 'ownPaper';
  const repeatsTotal = total === first.patientPaid;
  if (isBound) return repeatsTotal && isNumbered ? 'laterPage' : 'unsure';
  // A photo that repeats the total is pointed out as a duplicate instead.
  return isNumbered && !repeatsTotal ? 'unsure' : 'ownPaper';
}

function withoutTotal(first: Document, reading: Reading, { isBound, isOtherVisit }: Signs): Continuation {
  const { type, treatmentDate } = reading.fields;
  const isOtherForm = (sure(type) ?? first.type) !== first.type && treatmentDate.value !== null;
  if (isOtherForm || (isOtherVisit && !isBound)) return 'ownPaper';
  // It may be a receipt whose total was not found.
  if (isOtherVisit || type.value === 'receipt') return 'unsure';
  return isBound || (type.value === 'itemized' && first.type === 'itemized') ? 'laterPage' : 'unsure';
}

/** A day that was not read speaks against nothing. */
function isDayOf(paper: Document, day: string | null): boolean {
  const firstDay = serviceDateOf(paper);
  return (
    day === null || day === paper.paymentDate || (firstDay <= day && day <= (paper.marks.lastDay ?? firstDay))
  );
}

/** A later page takes its first page's patient, institution and dates, and adds no money. */
export function laterPageFields(first: Document, reading: Reading | null): DocumentFields {
  const { personId, institutionKind, institutionName, treatmentDate, paymentDate } = first;
  return {
    personId,
    institutionKind,
    institutionName,
    treatmentDate,
    paymentDate,
    type: (reading && sure(reading.fields.type)) ?? first.type,
    patientPaid: 0,
    category: 'general',
    roomDays: null,
    parts: [],
  };
}
