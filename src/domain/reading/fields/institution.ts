import { sortBy } from '../../collections';
import type { InstitutionKind } from '../../model/document';
import { linesApart } from '../layout/spot';
import { endsLikeName, isPharmacyName } from '../names/endings';
import { findNames, type Name } from '../names/find-names';
import { correctOwnerPrefix, looksMisread, unconfirmedPart, withCommonWords } from '../names/spelling';
import { withLatinInitial } from '../names/tidy';
import type { Doubt, FieldReading } from '../reading';
import type { Sheet } from '../sheet';
import type { Cell } from '../text/cells';
import { alignWord, syllablesOf } from '../text/hangul';
import type { Form } from './form';
import { judged, type Verdict } from './verdict';

const WEIGHTS = { place: 2, ending: 3, guess: -2, copy: 1, clarity: 0.5 };
/** The address and the owner stand this near. */
const LINES_AROUND = 3;
/** In syllables: an ending that needed more mending than this is a guess. */
const SLIGHT_MENDING = 0.5;

export function readName(sheet: Sheet, form: Form): Verdict<string> {
  const names = findNames(sheet).filter((name) => canIssue(name, form));
  const ranked = sortBy(
    names,
    (name) => -scoreOf(name, names),
    (name) => -name.height,
  );
  const [best] = ranked;
  if (!best) return { doubt: 'notFound', others: [] };
  const verdict = { chosen: best, doubt: doubtOf(best, names), others: ranked };
  const nearbyCells = findNearbyCells(sheet, best);
  const unconfirmed = unconfirmedPart(best.value, nearbyCells.map((cell) => cell.value).join());
  if (copiesOf(best, names) > 0 || unconfirmed.trim() === '') return verdict;

  const confidentTexts = nearbyCells.filter((cell) => !cell.isDoubtful).map((cell) => cell.value);
  const corrected = withLatinInitial(withCommonWords(best.value, unconfirmed));
  const guess = { ...best, value: correctOwnerPrefix(corrected, confidentTexts) };
  if (!isClear(best)) return { ...verdict, chosen: guess, doubt: 'hardToRead' };
  // Where the recognizer does not say how sure it is, its slips on the labels show how far to trust it.
  const isTrusted = sheet.hasConfidence
    ? sheet.quality !== 'poor'
    : sheet.quality === 'clean' && guess.value === best.value;
  const doubt = isTrusted && !looksMisread(unconfirmed) ? verdict.doubt : 'hardToRead';
  return { chosen: best, doubt, others: [guess, ...ranked] };
}

function scoreOf(name: Name, all: readonly Name[]): number {
  const isInPlace = all.some(
    (other) => other.isInPlace && (other === name || differsByOneSyllable(name.value, other.value)),
  );
  return (
    WEIGHTS.place * Number(isInPlace) +
    WEIGHTS.ending * Number(name.endsWell) +
    WEIGHTS.guess * Number(name.mending > SLIGHT_MENDING) +
    WEIGHTS.copy * copiesOf(name, all) +
    WEIGHTS.clarity * Number(isClear(name))
  );
}

function isClear({ isDoubtful, mending }: Name): boolean {
  return !isDoubtful && mending === 0;
}

function copiesOf(name: Name, all: readonly Name[]): number {
  const syllables = syllablesOf(name.value);
  return all.filter((other) => other !== name && syllablesOf(other.value).endsWith(syllables)).length;
}

function differsByOneSyllable(a: string, b: string): boolean {
  const [first, second] = [syllablesOf(a), syllablesOf(b)];
  return first !== second && first.length === second.length && alignWord(first, second, 0, 1) !== null;
}

/**
 * Whether `all` has a copy of `name` that differs by one syllable. Unless there is also an exact copy, that
 * includes low-confidence copies and those with a prefix, such as an address.
 */
function hasConflictingCopy(name: Name, all: readonly Name[]): boolean {
  if (all.some((other) => isClear(other) && differsByOneSyllable(name.value, other.value))) return true;
  if (copiesOf(name, all) > 0) return false;
  const syllableCount = syllablesOf(name.value).length;
  return all.some((other) =>
    differsByOneSyllable(name.value, syllablesOf(other.value).slice(-syllableCount)),
  );
}

function findNearbyCells(sheet: Sheet, name: Name): Cell[] {
  return sheet.cells
    .filter((cell) => linesApart(name, cell) < LINES_AROUND && !name.value.endsWith(cell.value))
    .filter((cell) => cell.row !== name.row || cell.start !== name.start);
}

function doubtOf(name: Name, all: readonly Name[]): Doubt | null {
  if (!name.endsWell || name.mending > SLIGHT_MENDING) return 'hardToRead';
  if (hasConflictingCopy(name, all)) return 'severalCandidates';
  if (name.isInPlace) return null;
  return all.some((other) => other.endsWell && other.value !== name.value) ? 'severalCandidates' : 'noLabel';
}

/** A pharmacy's receipt names the prescribing clinic too, and a prescription may name the pharmacy. */
function canIssue({ value, endsWell }: Name, form: Form): boolean {
  if (form === 'pharmacyReceipt') return !endsWell || isPharmacyName(value);
  return form !== 'prescription' || !isPharmacyName(value);
}

export function readKind(form: Form, name: string | undefined): FieldReading<InstitutionKind> {
  if (form === 'pharmacyReceipt' || (name && isPharmacyName(name))) return judged('pharmacy', null);
  const isHospitalForm = form === 'hospitalReceipt' || form === 'itemized' || form === 'prescription';
  if (isHospitalForm || (name && endsLikeName(name))) return judged('hospital', null);
  return judged<InstitutionKind>(null, 'notFound');
}
