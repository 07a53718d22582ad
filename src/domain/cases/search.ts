import { sumBy } from '../collections';
import type { Case } from '../model/case';
import { documentsByCase, type Ledger } from '../model/ledger';
import { rowOf } from '../model/rows';
import { parseWon } from '../typing/won';

/** One thing that a case must have: in its words, or as one of its amounts. */
interface Term {
  isIn(text: string): boolean;
  isAmount: ((amount: number) => boolean) | null;
}

/** As in "1억 2천 3백만 4천 5백 원". */
const MAX_WORDS_IN_AMOUNT = 8;
const NOT_AN_INITIAL = /[^\u1100-\u1112]/g;

/**
 * Tests a case against typed words. Each must be in an institution, the person or the note, or be the amount
 * of a document, of the case or of its claim.
 */
export function caseMatcher(
  ledger: Ledger,
  query: string,
  claimOf: (open: Case) => number,
): (claimCase: Case) => boolean {
  const terms = phrasesOf(query).map(termOf);
  return (claimCase) => {
    const documents = documentsByCase(ledger).get(claimCase.id) ?? [];
    const hasWords = ({ isIn }: Term): boolean =>
      documents.some((document) => isIn(document.institutionName)) ||
      isIn(rowOf(ledger.people, claimCase.personId).label) ||
      isIn(claimCase.note);
    const hasAmount = ({ isAmount }: Term): boolean =>
      isAmount !== null &&
      (documents.some((document) => isAmount(document.patientPaid)) ||
        isAmount(sumBy(documents, (document) => document.patientPaid)) ||
        isAmount(claimCase.submitted?.figures.claim ?? claimOf(claimCase)));
    return terms.every((term) => hasWords(term) || hasAmount(term));
  };
}

/** The query's words, except that an amount with spaces in it (1만 2천, ₩ 12,000) stays together. */
function phrasesOf(query: string): string[] {
  const words = query.split(/\s+/).filter(Boolean);
  const phrases: string[] = [];
  while (words.length > 0) {
    let count = Math.min(words.length, MAX_WORDS_IN_AMOUNT);
    while (count > 1 && parseWon(words.slice(0, count).join(' ')) === null) count--;
    phrases.push(words.splice(0, count).join(' '));
  }
  return phrases;
}

function termOf(phrase: string): Term {
  const letters = lettersOf(phrase);
  // Koreans also search by a name's first consonants: ㅅㅂ finds 새봄.
  const isInitials = letters.search(NOT_AN_INITIAL) < 0;
  // The same few names come up in thousands of cases.
  const answers = new Map<string, boolean>();
  const isIn = (text: string): boolean => {
    const answer =
      answers.get(text) ??
      (isInitials ? lettersOf(text).replace(NOT_AN_INITIAL, '') : lettersOf(text)).includes(letters);
    answers.set(text, answer);
    return answer;
  };

  // Bare digits may be only the start of an amount, so that results come while it is typed.
  const digits = /^[₩\\]?([1-9][\d,]*)$/.exec(letters)?.[1]?.replace(/,/g, '');
  if (digits) return { isIn, isAmount: (amount) => String(amount).startsWith(digits) };
  const won = parseWon(phrase);
  return { isIn, isAmount: won ? (amount) => amount === won : null };
}

/** Without case or spaces, and with Hangul in letters, so that a half-typed syllable matches too. */
function lettersOf(text: string): string {
  return text.normalize('NFKD').toLowerCase().replace(/\s/g, '');
}
