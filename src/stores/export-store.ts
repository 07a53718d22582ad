import { makeAutoObservable, observableRef } from 'mobx';

import type { CaseSummary } from '@/domain/cases/summary';
import { recordExport } from '@/domain/changes/submissions';
import { planYearOf } from '@/domain/claims/plan-year';
import { sortBy, unique } from '@/domain/collections';
import { isFailure } from '@/domain/failure';
import { maskStateOf, type MaskState } from '@/domain/masking/mask-state';
import type { Case } from '@/domain/model/case';
import type { Document } from '@/domain/model/document';
import { casesToRepeat, firstChoice, type ExportRequest } from '@/domain/report/choice';
import { draftClaim, pagesOf, type Claim, type ClaimPage } from '@/domain/report/claim';
import type { CoverWords } from '@/domain/report/cover/words';
import { forecastSize, splitClaim, type SizeForecast } from '@/domain/report/file-size';
import { MEGABYTE } from '@/domain/report/grades';
import type { EncodedPage } from '@/jobs/pdf/encode-pages';
import { writeClaim } from '@/jobs/pdf/write-claim';
import type { Platform } from '@/platform';
import type { OutgoingFile } from '@/platform/sharing/types';

import type { ClaimsStore } from './claims-store';
import type { ClockStore } from './clock-store';
import { ExportImages } from './export-images';
import type { LedgerStore } from './ledger-store';
import type { PagesStore } from './pages-store';

interface ExportNeeds {
  platform: Platform;
  ledger: LedgerStore;
  claims: ClaimsStore;
  pages: PagesStore;
  clock: ClockStore;
}

export interface WriteOptions {
  words: CoverWords;
  signal: AbortSignal;
  onProgress(pagesDone: number): void;
}

/** What may come to light only while the pages are encoded. The next `refresh` brings it into the claim. */
export type Setback = 'imagesLost' | 'tooLarge';

/** One visit to Export: the cases chosen, and the PDF that they would make. */
export class ExportStore {
  /** Whether a claim that is over the size limit is split into several files. */
  maySplit = true;
  private chosenIds: ReadonlySet<string>;
  private readonly repeatedIds: ReadonlySet<string> | null;
  private readonly images: ExportImages;

  constructor(
    private readonly app: ExportNeeds,
    request: ExportRequest,
  ) {
    const repeated = casesToRepeat(app.ledger.current, request);
    this.repeatedIds = repeated && new Set(repeated.map(({ id }) => id));
    this.chosenIds = new Set(firstChoice(this.offered, request).map(({ id }) => id));
    this.images = new ExportImages(app.pages, app.platform.files);
    makeAutoObservable<this, 'app' | 'chosenIds' | 'repeatedIds' | 'pagesThatAre'>(this, {
      app: false,
      repeatedIds: false,
      chosenIds: observableRef,
      isChosen: false,
      pagesThatAre: false,
    });
  }

  /** Whether this is the PDF of cases that are already submitted. */
  get isRepeat(): boolean {
    return this.repeatedIds !== null;
  }

  /** From every plan year, oldest first. */
  get offered(): CaseSummary[] {
    const { ledger, claims } = this.app;
    const isOffered = ({ id, submitted }: Case): boolean => this.repeatedIds?.has(id) ?? !submitted;
    const cases = [...ledger.current.cases.values()].filter(isOffered);
    const years = unique(cases.map(({ serviceDate }) => planYearOf(ledger.current, serviceDate)));
    return sortBy(years, (year) => year).flatMap((year) => claims.estimateOf(year).cases.filter(isOffered));
  }

  get chosen(): CaseSummary[] {
    return this.offered.filter(({ id }) => this.isChosen(id));
  }

  isChosen(id: string): boolean {
    return this.chosenIds.has(id);
  }

  choose(cases: readonly { id: string }[], isChosen: boolean): void {
    const ids = new Set(this.chosenIds);
    for (const { id } of cases) ids[isChosen ? 'add' : 'delete'](id);
    this.chosenIds = ids;
  }

  allowSplit(maySplit: boolean): void {
    this.maySplit = maySplit;
  }

  /** A chosen case comes into it once its images have been weighed. */
  get claim(): Claim {
    const { ledger, clock } = this.app;
    const weighed = this.chosen.filter(({ documents }) =>
      documents.every(({ id }) => this.images.get(id) !== undefined),
    );
    return draftClaim(ledger.current, weighed, clock.today, ({ id }) => this.images.get(id) ?? null);
  }

  get claimByCase(): ReadonlyMap<string, number> {
    return new Map(this.claim.cases.map(({ id, figures }) => [id, figures.claim]));
  }

  get limit(): number {
    return this.app.ledger.current.settings.pdfLimitMegabytes * MEGABYTE;
  }

  /** Of the claim as one file. */
  get forecast(): SizeForecast {
    return forecastSize(this.claim, this.limit);
  }

  /** The files that would meet the limit. */
  get split(): Claim[] {
    return this.forecast.mayFit ? [this.claim] : splitClaim(this.claim, this.limit);
  }

  /** The files that will be made. */
  get parts(): Claim[] {
    return this.maySplit ? this.split : [this.claim];
  }

  get exposed(): ClaimPage[] {
    return this.pagesThatAre('exposed');
  }

  get unchecked(): ClaimPage[] {
    return this.pagesThatAre('unchecked');
  }

  get withoutImage(): Document[] {
    return this.claim.cases.flatMap((each) => each.withoutImage);
  }

  get documentIds(): string[] {
    return this.chosen.flatMap(({ documents }) => documents.map(({ id }) => id));
  }

  /** The documents whose images the claim does not yet show as they are. */
  get staleIds(): string[] {
    return this.documentIds.filter((id) => !this.images.isFresh(id));
  }

  refresh(ids = this.documentIds): Promise<void> {
    return this.images.weigh(ids);
  }

  /** Makes the files, and stores what their covers show. Unless it answers with files, it leaves none. */
  async write({ words, signal, onProgress }: WriteOptions): Promise<OutgoingFile[] | Setback | 'cancelled'> {
    // No image is taken on trust from before this moment: it may have been painted on since.
    await this.refresh();
    const { parts, limit, claim } = this;
    const done = new Set<string>();
    const onPage = (page: EncodedPage): void => {
      this.images.learn(page);
      onProgress(done.add(page.image.path).size);
    };

    const files: OutgoingFile[] = [];
    try {
      for (const part of parts) {
        const file = await writeClaim(this.app.platform, part, { words, limit, signal, onPage });
        files.push(file);
        if (signal.aborted) return 'cancelled';
        if (file.size > limit && wasGuessedToFit(part, limit)) return 'tooLarge';
      }
      await this.app.ledger.apply(recordExport(claim.cases));
      return files.splice(0);
    } catch (error) {
      if (signal.aborted) return 'cancelled';
      if (isFailure(error, 'imageUnreadable')) return 'imagesLost';
      throw error;
    } finally {
      await Promise.all(files.map((file) => file.discard()));
    }
  }

  private pagesThatAre(state: MaskState): ClaimPage[] {
    return pagesOf(this.claim).filter(({ document }) => {
      const page = this.app.pages.get(document.id);
      return page && maskStateOf(page, document.type) === state;
    });
  }
}

function wasGuessedToFit(part: Claim, limit: number): boolean {
  return (
    forecastSize(part, limit).mayFit && pagesOf(part).some(({ image }) => image.fewestBytes === undefined)
  );
}
