import { planYearOf } from '../claims/plan-year';
import { workOut, type WorkedCase } from '../claims/work-out';
import { unique } from '../collections';
import { localDay, type IsoDate } from '../dates';
import { redactIdNumbers } from '../masking/id-number-text';
import type { Case } from '../model/case';
import type { Document } from '../model/document';
import type { Ledger } from '../model/ledger';
import type { Claimant } from '../model/settings';
import type { WeighedImage } from './grades';

export const CLAIMANT_FIELDS = ['name', 'department', 'employeeNumber'] as const satisfies (keyof Claimant)[];

export interface ClaimPage {
  document: Document;
  caseNumber: number;
  image: WeighedImage;
}

export interface ClaimCase extends WorkedCase {
  /** From 1. The numbers run on through the parts of a split claim. */
  number: number;
  planYear: number;
  pages: readonly ClaimPage[];
  /** The documents whose image is gone or damaged. They keep their money and get no page. */
  withoutImage: readonly Document[];
}

/** What one PDF holds. */
export interface Claim {
  claimant: Claimant;
  madeOn: IsoDate;
  /** Oldest first. */
  cases: readonly ClaimCase[];
  /** Set where the cases were split over several files. */
  part: { number: number; of: number } | null;
}

/** `imageOf` gives null for a document whose image cannot be had. */
export function draftClaim(
  ledger: Ledger,
  chosen: Iterable<Case>,
  today: IsoDate,
  imageOf: (document: Document) => WeighedImage | null,
): Claim {
  const cases = workOut(ledger, chosen).map((each, index) => ({
    ...each,
    number: index + 1,
    planYear: planYearOf(ledger, each.serviceDate),
    pages: each.documents.flatMap((document) => {
      const image = imageOf(document);
      return image ? { document, image, caseNumber: index + 1 } : [];
    }),
    withoutImage: each.documents.filter((document) => !imageOf(document)),
  }));
  // A submission's PDF keeps its date when it is made again.
  const submittedAt = cases[0]?.submitted?.at;
  const madeOn = submittedAt === undefined ? today : localDay(submittedAt);
  return { claimant: ledger.settings.claimant, madeOn, cases, part: null };
}

/** In the order of the PDF. */
export function pagesOf({ cases }: Pick<Claim, 'cases'>): ClaimPage[] {
  return cases.flatMap((each) => each.pages);
}

/** The first and the last day of care, or the one day where they are the same. */
export function periodOf({ cases }: Claim): IsoDate[] {
  const days = unique(cases.map((each) => each.serviceDate));
  return days.filter((_, index) => index === 0 || index === days.length - 1);
}

/** Leaves room for the period and the part in a name that a file system takes. */
const LONGEST_NAME = 12;

/** Such as `의료비청구_홍길동_2025-03-10_2025-04-02_1of2.pdf`. It names no patient and no institution. */
export function fileNameOf(claim: Claim, title: string): string {
  const { claimant, madeOn, part } = claim;
  const name = [...redactIdNumbers(claimant.name, madeOn)].slice(0, LONGEST_NAME).join('').trim();
  const words = [title, name, ...periodOf(claim), part && `${part.number}of${part.of}`];
  return `${words.filter(Boolean).join('_').replace(/\s+/g, '-')}.pdf`;
}
