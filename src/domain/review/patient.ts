import { sortBy, unique } from '../collections';
import { peopleOf, type Ledger } from '../model/ledger';

/** What papers print in place of a syllable that they hide (김*준). */
const HIDDEN = /[*○]/;

const plain = (name: string): string => name.normalize('NFKC').replace(/\s/g, '');

export function isWholeName(printed: string | undefined): boolean {
  return printed !== undefined && !HIDDEN.test(printed);
}

/** Whether two names can be one person's. A hidden syllable fits any. */
export function namesFit(a: string, b: string): boolean {
  const [left, right] = [[...plain(a)], [...plain(b)]];
  return (
    left.length === right.length &&
    left.every((syllable, at) => syllable === right[at] || HIDDEN.test(`${syllable}${right[at]}`))
  );
}

/** The person whom a printed name stands for, or null where the user has to say. */
export function patientFor(ledger: Ledger, printedName: string | undefined): string | null {
  const people = peopleOf(ledger);
  const ids =
    people.length === 1 ? people.map(({ id }) => id) : printedName ? whoFits(ledger, printedName) : [];
  return ids.length === 1 ? (ids[0] ?? null) : null;
}

function whoFits(ledger: Ledger, printed: string): string[] {
  // A label may say more than the name: "첫째 (김서준)", the first child.
  const labelled = peopleOf(ledger)
    .filter(({ label }) => [label, ...label.split(/[\s(),/]+/)].some((word) => namesFit(word, printed)))
    .map(({ id }) => id);
  const saved = sortBy(
    [...ledger.documents.values()].filter(({ marks }) => marks.patientName?.length === printed.length),
    (document) => document.savedAt,
  );
  const lastSavedUnder = new Map(saved.map(({ marks, personId }) => [marks.patientName ?? '', personId]));

  if (isWholeName(printed)) {
    const remembered = lastSavedUnder.get(printed);
    return labelled.length !== 1 && remembered ? [remembered] : labelled;
  }
  // Siblings share a hidden name, so everyone whom it has fitted counts.
  return unique([
    ...labelled,
    ...[...lastSavedUnder].flatMap(([name, id]) => (isWholeName(name) && namesFit(name, printed) ? id : [])),
    ...saved.flatMap(({ marks, personId }) => (marks.patientName === printed ? personId : [])),
  ]);
}
