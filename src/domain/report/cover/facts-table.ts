import { sumBy } from '../../collections';
import { CLAIMANT_FIELDS, pagesOf, periodOf, type Claim } from '../claim';
import { cell, table, TABLE, tableRow, type Block, type Cell } from './table';
import type { CoverWords } from './words';

const LABEL_WIDTH = 118;
const WIDTHS = [LABEL_WIDTH, TABLE.width / 2 - LABEL_WIDTH, LABEL_WIDTH, TABLE.width / 2 - LABEL_WIDTH];

type Fact = [label: string, value: string, look?: Cell['look']];

/** Two facts to a row. One that is left over takes the whole row. */
function rowsOf(facts: readonly Fact[]): Block[] {
  if (facts.length === 0) return [];
  const span = facts.length === 1 ? 3 : 1;
  const cells = facts
    .slice(0, 2)
    .flatMap(([label, value, look]) => [cell(label, 'label centred'), cell(value, look, span)]);
  return [tableRow(WIDTHS, cells, 'facts'), ...rowsOf(facts.slice(2))];
}

/** Who claims how much, for which days. */
export function factsTable(claim: Claim, words: CoverWords): Block {
  const { claimant, cases, madeOn } = claim;
  const given = CLAIMANT_FIELDS.filter((field) => claimant[field] !== '');
  return table(WIDTHS, [
    ...rowsOf(given.map((field) => [words.claimant[field], claimant[field]])),
    ...rowsOf([
      [words.period, periodOf(claim).join(' ~ ')],
      [words.madeOn, madeOn],
      [words.claimed, words.won(sumBy(cases, (each) => each.figures.claim)), 'strong left'],
      [words.attached, `${words.caseCount(cases.length)}, ${words.pageCount(pagesOf(claim).length)}`],
    ]),
  ]);
}
