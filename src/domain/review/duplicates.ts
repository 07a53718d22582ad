import { maxBy } from '../collections';
import { isSameImage } from '../image-hash';
import type { Document, PaperMarks } from '../model/document';
import type { Ledger } from '../model/ledger';
import { isWholeName, namesFit } from './patient';
import type { PaperSoFar } from './typed-fields';

export interface Duplicate {
  of: Document;
  kind: 'samePhoto' | 'sameReceipt';
}

type Match = 'same' | 'different' | 'unknown';

/** The saved document that this paper may be a second copy of, in any case, submitted or not. */
export function findDuplicate(ledger: Ledger, incoming: PaperSoFar): Duplicate | null {
  const found: Duplicate[] = [];
  for (const saved of ledger.documents.values()) {
    if (saved.id === incoming.id) continue;
    if (isSamePhoto(incoming, saved)) found.push({ of: saved, kind: 'samePhoto' });
    else if (isSameReceipt(incoming, saved)) found.push({ of: saved, kind: 'sameReceipt' });
  }
  return maxBy(found, ({ kind }) => Number(kind === 'samePhoto')) ?? null;
}

function isSamePhoto(a: PaperSoFar, b: Document): boolean {
  if (!a.imageHash || !b.imageHash || !isSameImage(a.imageHash, b.imageHash)) return false;
  // Clean scans of one form look alike, whatever is filled in.
  const matches = [matchDay(a, b), matchAmount(a, b), matchMark(a, b, 'receiptNumber'), matchPatient(a, b)];
  return !matches.includes('different');
}

function isSameReceipt(a: PaperSoFar, b: Document): boolean {
  if (a.patientPaid === 0 || b.patientPaid === 0 || matchDay(a, b) !== 'same') return false;
  const [amount, issuer, number] = [matchAmount(a, b), matchIssuer(a, b), matchMark(a, b, 'receiptNumber')];
  if (number !== 'unknown') return number === 'same' && (issuer === 'same' || amount === 'same');
  return amount === 'same' && issuer !== 'different' && a.type === b.type && mayBeSamePatient(a, b);
}

/** Siblings share a hidden name, so only a whole one outweighs the person chosen. */
function mayBeSamePatient(a: PaperSoFar, b: Document): boolean {
  if (matchPatient(a, b) === 'different') return false;
  return (
    (a.personId ?? b.personId) === b.personId || [a, b].every(({ marks }) => isWholeName(marks.patientName))
  );
}

/** Each side gives its value as confirmed and as read, so that a corrected misreading still matches. */
function match<Value>(left: readonly Value[], right: readonly Value[]): Match {
  if (!left.some(Boolean) || !right.some(Boolean)) return 'unknown';
  return left.some((value) => value && right.includes(value)) ? 'same' : 'different';
}

function matchDay(a: PaperSoFar, b: PaperSoFar): Match {
  const days = (paper: PaperSoFar) => [
    paper.treatmentDate ?? paper.paymentDate,
    paper.marks.asRead?.treatmentDate,
  ];
  return match(days(a), days(b));
}

function matchAmount(a: PaperSoFar, b: PaperSoFar): Match {
  const amounts = (paper: PaperSoFar) => [paper.patientPaid, paper.marks.asRead?.patientPaid];
  return match(amounts(a), amounts(b));
}

type Marked = { marks: PaperMarks };

export function matchMark(a: Marked, b: Marked, mark: 'receiptNumber' | 'businessNumber'): Match {
  return match([a.marks[mark]?.replace(/\W/g, '')], [b.marks[mark]?.replace(/\W/g, '')]);
}

export function matchPatient({ marks: a }: Marked, { marks: b }: Marked): Match {
  if (!a.patientName || !b.patientName) return 'unknown';
  return namesFit(a.patientName, b.patientName) ? 'same' : 'different';
}

/** Without business numbers, one photo may have lost the start of the name or misread a syllable of it. */
function matchIssuer(a: PaperSoFar, b: PaperSoFar): Match {
  const byNumber = matchMark(a, b, 'businessNumber');
  if (byNumber !== 'unknown' || !a.institutionName || !b.institutionName) return byNumber;
  const fromEnd = ({ institutionName }: PaperSoFar) => [...institutionName.replace(/\s/g, '')].reverse();
  const other = fromEnd(b);
  const misread = fromEnd(a).filter((syllable, at) => syllable !== (other[at] ?? syllable));
  if (misread.length <= 1) return 'same';
  return a.institutionKind === b.institutionKind && [a, b].some(hasShakyName) ? 'unknown' : 'different';
}

function hasShakyName({ institutionName, marks: { asRead } }: PaperSoFar): boolean {
  return Boolean(asRead?.isNameDoubtful) && institutionName === asRead?.institutionName;
}
