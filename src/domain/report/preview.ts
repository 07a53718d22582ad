import { pagesOf, type Claim, type ClaimPage } from './claim';
import { coverPages } from './cover/cover';
import type { CoverWords } from './cover/words';
import { pageStamp } from './page-layout';

/** A page of a cover or a document's page, with its place in its file. */
export type PreviewPage = ({ html: string } | ClaimPage) & { part: Claim['part']; stamp: string };

/** Every page of the files, in order. */
export function previewOf(parts: readonly Claim[], words: CoverWords): PreviewPage[] {
  return parts
    .filter(({ cases }) => cases.length > 0)
    .flatMap((claim) => {
      const pages = [...coverPages(claim, words).map((html) => ({ html })), ...pagesOf(claim)];
      return pages.map((page, index) => ({
        ...page,
        part: claim.part,
        stamp: pageStamp(index + 1, pages.length),
      }));
    });
}
