import { totalsOf, type Totals } from '../../claims/figures';
import { groupDigits } from '../../typing/won';
import type { ClaimCase } from '../claim';
import { cell, columnFor, type Cell } from './table';
import type { CoverWords } from './words';

/** The sum from paid to claim, as the columns that both of the cover's tables have. */
export interface FigureCells {
  widths: number[];
  head: Cell[];
  of(cases: readonly ClaimCase[]): Cell[];
}

export function figureCells(all: readonly ClaimCase[], words: CoverWords): FigureCells {
  const { figure } = words;
  const sumOf = (cases: readonly ClaimCase[]): Totals => totalsOf(cases.map((each) => each.figures));
  const total = sumOf(all);
  // Few claims have either of these two, so they share a column, and a case's remarks tell them apart.
  const otherCuts = ({ ownShare, overLimit }: Totals): number => ownShare + overLimit;
  const columns: { heading: string; amountOf(totals: Totals): number; look?: Cell['look'] }[] = [
    { heading: figure.paid, amountOf: ({ paid }) => paid },
    { heading: figure.excluded, amountOf: ({ excluded }) => excluded },
    { heading: figure.deductible, amountOf: ({ deductible }) => deductible },
    ...(otherCuts(total) > 0 ? [{ heading: words.otherCutsColumn, amountOf: otherCuts }] : []),
    { heading: figure.claim, amountOf: ({ claim }) => claim, look: 'strong amount' },
  ];
  return {
    widths: columns.map(({ heading, amountOf }) =>
      Math.max(columnFor(heading), columnFor(groupDigits(amountOf(total)))),
    ),
    head: columns.map(({ heading }) => cell(heading, 'label amount')),
    of: (cases) =>
      columns.map(({ amountOf, look = 'amount' }) => cell(groupDigits(amountOf(sumOf(cases))), look)),
  };
}
