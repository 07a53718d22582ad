// The cover is cut into pages before anything lays it out, because its rows name the pages that follow it.
// So each piece of its HTML comes with a cautious guess at its height.
import { encode } from 'html-entities';

import { sumBy } from '../../collections';
import { redactIdNumbers } from '../../masking/id-number-text';

/** In CSS pixels. */
export const TABLE = { width: 714, fontSize: 12, lineHeight: 17, paddingX: 5, paddingY: 5 };

export interface Block {
  html: string;
  height: number;
}

export interface Cell {
  lines: readonly string[];
  /** An amount is set to the right, and never wraps. */
  look?: `${'label ' | 'strong ' | ''}${'left' | 'centred' | 'amount'}` | 'remark';
  span?: number;
}

/** No birth date is ruled out for lying ahead. */
const LAST_DAY = '9999-12-31';

/** The only way that text gets onto the cover: as text, and without any ID number that was typed into it. */
export function printable(text: string): string {
  return encode(redactIdNumbers(text, LAST_DAY));
}

export function cell(text: string, look?: Cell['look'], span?: number): Cell {
  return { lines: [text], look, span };
}

/** In ems, on the wide side for any of the three systems' fonts. */
function emsOf(character: string): number {
  if (/[ .,:;'!|()fijlrt-]/.test(character)) return 0.42;
  if (/[\da-ln-vx-z]/.test(character)) return 0.65;
  if (/[A-LN-VX-Z]/.test(character)) return 0.78;
  return /[ -~가-힣]/.test(character) ? 1 : 1.4;
}

/** How wide a column has to be for a text to stay on one line. */
export function columnFor(text: string): number {
  return Math.ceil(sumBy(text, emsOf) * TABLE.fontSize) + 2 * TABLE.paddingX;
}

export function linesIn(text: string, column: number): number {
  const ems = sumBy(text, emsOf);
  const perLine = (column - 2 * TABLE.paddingX) / TABLE.fontSize;
  // A line that wraps loses up to a character at its end.
  return ems <= perLine ? 1 : Math.ceil(ems / Math.max(1, Math.floor(perLine)));
}

/** `widths` are those of the table's columns. */
export function tableRow(widths: readonly number[], cells: readonly Cell[], look = ''): Block {
  let column = 0;
  let tallest = 1;
  const tags = cells.map(({ lines, look: cellLook = '', span = 1 }) => {
    const width = sumBy(widths.slice(column, (column += span)), (each) => each);
    tallest = Math.max(
      tallest,
      sumBy(lines, (line) => (cellLook.endsWith('amount') ? 1 : linesIn(line, width))),
    );
    const content = lines.map((line) => `<p>${printable(line)}</p>`);
    return `<td class="${cellLook}" colspan="${span}">${content.join('')}</td>`;
  });
  return {
    html: `<tr class="${look}">${tags.join('')}</tr>`,
    height: tallest * TABLE.lineHeight + 2 * TABLE.paddingY + 1,
  };
}

/** Blocks that stay on one page. */
export function together(blocks: readonly Block[]): Block {
  return { html: blocks.map(({ html }) => html).join('\n'), height: sumBy(blocks, ({ height }) => height) };
}

export function table(widths: readonly number[], rows: readonly Block[]): Block {
  const { html, height } = together(rows);
  const columns = widths.map((width) => `<col style="width: ${width}px">`).join('');
  return { html: `<table><colgroup>${columns}</colgroup>${html}</table>`, height: height + 2 };
}

/** A table that can run on over several pages, each of which repeats its title and its head. */
export interface LongTable {
  title: string;
  widths: readonly number[];
  head: Block;
  rows: readonly Block[];
}
