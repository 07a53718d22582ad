import { sortBy, unique } from '../../collections';
import type { InstitutionKind } from '../../model/document';
import { isRightOf, linesApart } from '../layout/spot';
import {
  endsLikeName,
  isAllKnownWords,
  isCommonNoun,
  isPharmacyName,
  mendEnding,
  tidyName,
  withCommonWords,
} from '../names/spelling';
import type { Doubt, FieldReading } from '../reading';
import type { Sheet } from '../sheet';
import type { Cell } from '../text/cells';
import { syllablesOf } from '../text/hangul';
import { isInSentence } from '../text/prose';
import type { Form } from './form';
import { judged, type Verdict } from './verdict';
import { nearestBelow, nearestBeside } from '../layout/neighbours';

interface Name extends Cell {
  /** It stands beside the issuer's label, or where the form puts that label's value. */
  isInPlace: boolean;
  endsWell: boolean;
  isMended: boolean;
}

const WEIGHTS = { place: 3, ending: 2, copy: 1 };
/** A name that is cut short or smudged at its end still has this many syllables. */
const SHORTEST_NAME = 3;
const MOST_NAMES = 12;

export function readName(sheet: Sheet, form: Form): Verdict<string> {
  const names = namesOn(sheet, form);
  const copiesOf = (name: Name) =>
    names.filter((other) => other !== name && syllablesOf(other.value).endsWith(syllablesOf(name.value)))
      .length;
  const scoreOf = (name: Name) =>
    (name.isInPlace ? WEIGHTS.place : 0) +
    (name.endsWell ? WEIGHTS.ending : 0) +
    WEIGHTS.copy * copiesOf(name);
  // The law has every pharmacy call itself one, so nothing else beside its label is its name.
  const ranked = sortBy(
    names,
    (name) => Number(form === 'pharmacyReceipt' && !name.endsWell),
    (name) => -scoreOf(name),
    (name) => -name.height,
  );
  const [best] = ranked;
  if (!best) return { doubt: 'notFound', others: [] };

  if (copiesOf(best) > 0 || isAllKnownWords(best.value))
    return { chosen: best, doubt: doubtOf(best, ranked), others: ranked };
  const isShaky = best.isMended || best.isDoubtful || sheet.quality === 'poor';
  const value = isShaky || sheet.quality === 'flawed' ? withCommonWords(best.value) : best.value;
  const doubt = isShaky || value !== best.value ? 'hardToRead' : doubtOf(best, ranked);
  return { chosen: { ...best, value }, doubt, others: ranked };
}

function doubtOf(name: Name, all: readonly Name[]): Doubt | null {
  if (!name.endsWell) return 'hardToRead';
  if (name.isInPlace) return null;
  return all.some((other) => other.endsWell && other.value !== name.value) ? 'severalCandidates' : 'noLabel';
}

function namesOn(sheet: Sheet, form: Form): Name[] {
  const cells = sheet.cells.filter((cell) => syllablesOf(cell.value).length >= SHORTEST_NAME);
  const inPlace = cellsInPlace(sheet, cells);
  const othersNames = sheet
    .labelsFor('prescriber', 'department')
    .flatMap((label) => [nearestBeside(label, cells), nearestBelow(label, cells)]);
  const elsewhere = cells.filter(
    (cell) =>
      !inPlace.includes(cell) &&
      (form === 'pharmacyReceipt' || !othersNames.includes(cell)) &&
      endsLikeName(tidyName(cell.value)) &&
      !isInSentence(cell),
  );
  return [...inPlace, ...elsewhere.slice(-MOST_NAMES)]
    .map((cell): Name => {
      const asRead = tidyName(cell.value);
      const value = endsLikeName(asRead) && asRead.endsWith('의') ? asRead : mendEnding(asRead);
      return {
        ...cell,
        value,
        isInPlace: inPlace.includes(cell),
        endsWell: endsLikeName(value),
        isMended: value !== asRead,
      };
    })
    .filter((name) => !isCommonNoun(name.value) && (!name.endsWell || canIssue(name.value, form)));
}

/** The label is two small syllables and often misread. The name then still lies between two other cells. */
function cellsInPlace(sheet: Sheet, cells: readonly Cell[]): Cell[] {
  const labelled = sheet.labelsFor('issuer').flatMap((label) => nearestBeside(label, cells) ?? []);
  if (labelled.length > 0) return unique(labelled);
  const [before] = sheet.labelsFor('businessNumber');
  const after = before && sheet.labelsFor('telephone').find((label) => linesApart(before, label) < 0.6);
  if (!before || !after) return [];
  return cells
    .filter((cell) => linesApart(after, cell) < 0.6 && isRightOf(before, cell) && isRightOf(cell, after))
    .slice(-1);
}

/** A pharmacy's receipt names the prescribing clinic too, and a prescription may name the pharmacy. */
function canIssue(name: string, form: Form): boolean {
  if (form === 'pharmacyReceipt') return isPharmacyName(name);
  return form !== 'prescription' || !isPharmacyName(name);
}

export function readKind(form: Form, name: string | undefined): FieldReading<InstitutionKind> {
  if (form === 'pharmacyReceipt' || (name && isPharmacyName(name))) return judged('pharmacy', null);
  const isHospitalForm = form === 'hospitalReceipt' || form === 'itemized' || form === 'prescription';
  if (isHospitalForm || (name && endsLikeName(name))) return judged('hospital', null);
  return judged<InstitutionKind>(null, 'notFound');
}
