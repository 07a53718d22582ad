import { CLAIMANT_FIELDS, pagesOf, type Claim } from '../claim';
import { pageStamp } from '../page-layout';
import { casesTable } from './cases-table';
import { factsTable } from './facts-table';
import { peopleTable } from './people-table';
import { COVER_STYLE, PAGE } from './style';
import { linesIn, printable, table, TABLE, together, type Block, type LongTable } from './table';
import type { CoverWords } from './words';

const ROOM = PAGE.height - PAGE.top - PAGE.foot;

/**
 * The HTML of each page of a claim's cover. `sheets` is how many sheets those pages took, for when a printer
 * has let one run over: every page number depends on it.
 */
export function coverPages(claim: Claim, words: CoverWords, sheets?: number): string[] {
  // Page numbers never wrap, so any will do to count the pages.
  const coverLength = sheets ?? layOut(claim, words, 1).length;
  const pageCount = coverLength + pagesOf(claim).length;
  return layOut(claim, words, coverLength).map(
    ({ html }, index) =>
      `${COVER_STYLE}<section class="page">${html}<footer>${pageStamp(index + 1, pageCount)}</footer></section>`,
  );
}

function layOut(claim: Claim, words: CoverWords, coverLength: number): Block[] {
  const { cases, claimant, part } = claim;
  const title = part ? `${words.title} ${words.part(part.number, part.of)}` : words.title;
  const runningTitle = [title, ...CLAIMANT_FIELDS.map((field) => claimant[field])]
    .filter(Boolean)
    .join(' · ');
  const laterTop = {
    html: `<p>${printable(runningTitle)}</p>`,
    height: linesIn(runningTitle, TABLE.width) * TABLE.lineHeight,
  };

  const pages: Block[] = [];
  let page = together([
    { html: `<h1>${printable(title)}</h1>`, height: PAGE.title },
    factsTable(claim, words),
  ]);
  for (const long of [peopleTable(cases, words), casesTable(cases, coverLength + 1, words)]) {
    let rows: Block[] = [];
    const pageWith = (shown: Block[]): Block =>
      shown.length > 0 ? together([page, stretchOf(long, shown, words)]) : page;
    for (const row of long.rows) {
      if (pageWith([...rows, row]).height > ROOM) {
        pages.push(pageWith(rows));
        page = laterTop;
        rows = [];
      }
      rows.push(row);
    }
    page = pageWith(rows);
  }
  return [...pages, page];
}

/** Some of a table's rows, under its title and its head. */
function stretchOf({ title, widths, head }: LongTable, rows: readonly Block[], words: CoverWords): Block {
  const heading = `<h2>${printable(title)}<small>${printable(words.unit)}</small></h2>`;
  return together([{ html: heading, height: PAGE.heading }, table(widths, [head, ...rows])]);
}
