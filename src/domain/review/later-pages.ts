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
  const isSameFile = follows?.isSameFile;
  if (!reading || reading.legibility === 'noText') return isSameFile ? 'unsure' : 'ownPaper';
  const { type, treatmentDate, patientPaid } = reading.fields;
  if ([matchMark(first, reading, 'businessNumber'), matchPatient(first, reading)].includes('different'))
    return 'ownPaper';

  const number = matchMark(first, reading, 'receiptNumber');
  const isOtherVisit = number === 'different' || !isDayOf(first, treatmentDate.value);
  const hasOwnTotal = patientPaid.value !== null && patientPaid.doubt !== 'largestAmount';
  if (hasOwnTotal) {
    if (isOtherVisit || first.patientPaid === 0) return 'ownPaper';
    const repeatsTotal = patientPaid.value === first.patientPaid;
    if (isSameFile) return repeatsTotal && number === 'same' ? 'laterPage' : 'unsure';
    // A photo that repeats the total is pointed out as a duplicate instead.
    return number === 'same' && !repeatsTotal ? 'unsure' : 'ownPaper';
  }

  const form = sure(type);
  const standsAlone = form !== null && treatmentDate.value !== null;
  if (standsAlone && (form !== first.type || (isOtherVisit && !isSameFile))) return 'ownPaper';
  if (form === 'receipt' || (standsAlone && isOtherVisit)) return 'unsure';
  if (isSameFile || (form === 'itemized' && first.type === 'itemized')) return 'laterPage';
  return isOtherVisit || reading.legibility !== 'legible' ? 'ownPaper' : 'unsure';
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
