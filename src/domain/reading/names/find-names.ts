import { unique } from '../../collections';
import { distanceBeside, nearestBelow, nearestBeside } from '../layout/neighbours';
import { gapBetween, isRightOf, linesApart, linesBelow } from '../layout/spot';
import type { Label, Sheet } from '../sheet';
import type { Cell } from '../text/cells';
import { syllablesOf } from '../text/hangul';
import { isInSentence } from '../text/prose';
import { endsLikeName, holdsEnding, isCommonNoun, isPharmacyName, mendEnding } from './endings';
import { withUnreadableSyllables } from './spelling';
import { withoutLabel, withoutLetterSpacing, withoutOwner, withoutSpecks } from './tidy';

/** Text that may be the name of the institution that issued the paper. */
export interface Name extends Cell {
  /** It stands beside the issuer's label, or where the form puts that label's value. */
  isInPlace: boolean;
  endsWell: boolean;
  /** How much of its ending had to be put right, in syllables. */
  mending: number;
}

/** In syllables. */
const SHORTEST_NAME = 3;
const MOST_NAMES = 12;
/** In heights of the text. */
const SAME_LINE = 0.6;
const HALF_LINE = { from: 0.2, to: 0.9 };
const WIDEST_GAP = 10;
/** The grid has a row "flat rate (nursing hospital)". */
const BRACKETED_END = /[([][^)]*원[^가-힣]*$/;

export function findNames(sheet: Sheet): Name[] {
  const cells = sheet.cells.filter((cell) => syllablesOf(cell.value).length >= SHORTEST_NAME);
  const named = cells.filter((cell) => holdsEnding(cell.value) && !isInSentence(cell));
  const besideLabel = (label: Label) => {
    const near = cells.filter((cell) => gapBetween(label, cell) < WIDEST_GAP);
    return valueOf(sheet, label, named) ?? valueOf(sheet, label, near) ?? [];
  };
  const labelled = unique(sheet.labelsFor('issuer').flatMap(besideLabel));
  const inPlace = labelled.length > 0 ? labelled : betweenNumberAndPhone(sheet, cells);
  const departments = sheet
    .labelsFor('department')
    .flatMap((label) => [nearestBeside(label, cells), nearestBelow(label, cells)]);
  const elsewhere = named.filter(
    (cell) => !inPlace.includes(cell) && !departments.includes(cell) && !BRACKETED_END.test(cell.value),
  );
  const toName = (cell: Cell): Name => {
    const text = labelled.includes(cell)
      ? withoutSpecks(withOtherLine(sheet, cell))
      : withoutLabel(withoutSpecks(cell.value));
    const { name, cost } = mendEnding(text);
    const value = withUnreadableSyllables(withoutOwner(withoutLetterSpacing(name)));
    return {
      ...cell,
      value,
      isInPlace: inPlace.includes(cell),
      endsWell: endsLikeName(value),
      mending: cost,
    };
  };
  return [...inPlace, ...elsewhere.slice(-MOST_NAMES)]
    .map(toName)
    .filter((name) => (name.isInPlace || (name.endsWell && name.mending < 1)) && !isCommonNoun(name.value));
}

/** The text on a label's right, unless the next label comes first, as it does where the cell is empty. */
function valueOf(sheet: Sheet, label: Label, cells: readonly Cell[]): Cell | undefined {
  const cell = nearestBeside(label, cells);
  const next = nearestBeside(
    label,
    sheet.labelsFor('telephone', 'staffName', 'itemizedWord').filter((other) => other.row === label.row),
  );
  return cell && next && isRightOf(next, cell) ? undefined : cell;
}

/** The label is two small syllables and often misread. The usual form then still shows where the name is. */
function betweenNumberAndPhone(sheet: Sheet, cells: readonly Cell[]): Cell[] {
  const [number] = sheet.labelsFor('businessNumber');
  const phone = number && sheet.labelsFor('telephone').find((label) => linesApart(number, label) < SAME_LINE);
  if (!phone) return [];
  return cells
    .filter(
      (cell) => linesApart(phone, cell) < SAME_LINE && isRightOf(number, cell) && isRightOf(cell, phone),
    )
    .slice(-1);
}

/** A long name takes two lines of its cell, one half a line above its label and one half a line below. */
function withOtherLine(sheet: Sheet, cell: Cell): string {
  const label = sheet.labelsFor('issuer').find((each) => distanceBeside(each, cell) < Infinity);
  if (!label) return cell.value;
  const [upper, lower] = [-1, 1].map((side) =>
    sheet.cells.find((other) => {
      const lines = side * linesBelow(label, other);
      const isInCell = other.left > label.left && gapBetween(cell, other) === 0;
      return isInCell && lines > HALF_LINE.from && lines < HALF_LINE.to;
    }),
  );
  if (!upper || !lower || ![upper, lower].includes(cell)) return cell.value;
  const whole = upper.value + lower.value;
  // On a medicine bag, the drifting address and name lie like that too.
  return endsLikeName(whole) && !isPharmacyName(whole) ? whole : cell.value;
}
