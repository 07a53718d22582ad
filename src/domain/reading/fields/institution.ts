import { maxBy, sortBy } from '../../collections';
import type { InstitutionKind } from '../../model/document';
import { gapBetween, isRightOf, linesApart, type Found, type Spot } from '../layout/spot';
import type { Doubt, FieldReading } from '../reading';
import type { Sheet } from '../sheet';
import type { Cell } from '../text/cells';
import { syllablesOf } from '../text/hangul';
import { endsLikeName, isCommonNoun, isPharmacyName, tidyName } from '../text/institution-names';
import { isInSentence } from '../text/prose';
import type { Form } from './form';
import { judged, type Verdict } from './verdict';

interface Name extends Found<string> {
  isLabelled: boolean;
  endsWell: boolean;
}

export function readName(sheet: Sheet, form: Form): Verdict<string> {
  const labelled = new Set(sheet.labelsFor('issuer').map((label) => cellBeside(sheet, label)));
  const names = sheet.cells
    .filter((cell) => labelled.has(cell) || (endsLikeName(cell.value) && !isInSentence(cell)))
    .map((cell): Name => {
      const value = tidyName(cell.value);
      return { ...cell, value, isLabelled: labelled.has(cell), endsWell: endsLikeName(value) };
    })
    .filter((name) => !isCommonNoun(name.value) && (!name.endsWell || canIssue(name.value, form)));
  const ranked = sortBy(
    names,
    (name) => -(2 * Number(name.isLabelled) + 3 * Number(name.endsWell)),
    (name) => -name.y,
  );
  const [chosen] = ranked;
  return { chosen, doubt: chosen ? doubtOf(chosen) : 'notFound', others: ranked };
}

function doubtOf(name: Name): Doubt | null {
  if (!name.endsWell) return 'hardToRead';
  return name.isLabelled ? null : 'noLabel';
}

function canIssue(name: string, form: Form): boolean {
  if (form === 'pharmacyReceipt') return isPharmacyName(name);
  return form !== 'prescription' || !isPharmacyName(name);
}

export function cellBeside(sheet: Sheet, label: Spot): Cell | undefined {
  const near = sheet.cells.filter(
    (cell) =>
      linesApart(label, cell) < 1 &&
      isRightOf(label, cell) &&
      gapBetween(label, cell) < 14 &&
      syllablesOf(cell.value).length > 1,
  );
  return maxBy(near, (cell) => -gapBetween(label, cell) - 8 * linesApart(label, cell));
}

export function readKind(form: Form, name: string | undefined): FieldReading<InstitutionKind> {
  if (form === 'pharmacyReceipt' || (name && isPharmacyName(name))) return judged('pharmacy', null);
  const isHospitalForm = form === 'hospitalReceipt' || form === 'itemized' || form === 'prescription';
  if (isHospitalForm || (name && endsLikeName(name))) return judged('hospital', null);
  return judged<InstitutionKind>(null, 'notFound');
}
