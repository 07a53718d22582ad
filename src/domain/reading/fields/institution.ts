import { sortBy } from '../../collections';
import type { InstitutionKind } from '../../model/document';
import { linesApart } from '../layout/spot';
import { findNames, type Name } from '../names/find-names';
import { endsLikeName, isPharmacyName, unconfirmedPart, withCommonWords } from '../names/spelling';
import type { Doubt, FieldReading } from '../reading';
import type { Sheet } from '../sheet';
import { syllablesOf } from '../text/hangul';
import type { Form } from './form';
import { judged, type Verdict } from './verdict';

const WEIGHTS = { place: 2, ending: 3, copy: 1 };
/** The address and the owner stand this near. */
const LINES_AROUND = 3;

export function readName(sheet: Sheet, form: Form): Verdict<string> {
  const names = findNames(sheet).filter((name) => canIssue(name, form));
  const copiesOf = (name: Name) =>
    names.filter((other) => other !== name && syllablesOf(other.value).endsWith(syllablesOf(name.value)))
      .length;
  const scoreOf = (name: Name) =>
    (name.isInPlace ? WEIGHTS.place : 0) +
    (name.endsWell ? WEIGHTS.ending : 0) +
    WEIGHTS.copy * copiesOf(name);
  const ranked = sortBy(
    names,
    (name) => -scoreOf(name),
    (name) => -name.height,
  );
  const [best] = ranked;
  if (!best) return { doubt: 'notFound', others: [] };

  const around = sheet.cells.filter(
    (cell) => linesApart(best, cell) < LINES_AROUND && !(cell.row === best.row && cell.start === best.start),
  );
  const unconfirmed = unconfirmedPart(
    best.value,
    around
      .map((cell) => cell.value)
      .filter((text) => !best.value.endsWith(text))
      .join(),
  );
  if (copiesOf(best) > 0 || unconfirmed.trim() === '')
    return { chosen: best, doubt: doubtOf(best, ranked), others: ranked };
  const isShaky = best.isMended || best.isDoubtful || sheet.quality === 'poor';
  const value = isShaky || sheet.quality === 'flawed' ? withCommonWords(best.value, unconfirmed) : best.value;
  const doubt = isShaky || value !== best.value ? 'hardToRead' : doubtOf(best, ranked);
  return { chosen: { ...best, value }, doubt, others: ranked };
}

function doubtOf(name: Name, all: readonly Name[]): Doubt | null {
  if (!name.endsWell) return 'hardToRead';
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
