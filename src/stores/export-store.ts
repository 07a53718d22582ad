import { makeAutoObservable, observableRef, reaction, runInAction } from 'mobx';

import type { CaseSummary } from '@/domain/cases/summary';
import { recordExport } from '@/domain/changes/submissions';
import { planYearOf } from '@/domain/claims/plan-year';
import { sortBy, sumBy, unique } from '@/domain/collections';
import { maskStateOf, type MaskState } from '@/domain/masking/mask-state';
import type { Case } from '@/domain/model/case';
import type { Document } from '@/domain/model/document';
import { casesToRepeat, firstChoice, type ExportRequest } from '@/domain/report/choice';
import { draftClaim, pagesOf, type Claim, type ClaimPage } from '@/domain/report/claim';
import type { CoverWords } from '@/domain/report/cover/words';
import { forecastSize, splitClaim, type SizeForecast } from '@/domain/report/file-size';
import { MEGABYTE } from '@/domain/report/grades';
import type { Platform } from '@/platform';

import type { ClaimsStore } from './claims-store';
import type { ClockStore } from './clock-store';
import { ExportImages } from './export-images';
import type { LedgerStore } from './ledger-store';
import type { PagesStore } from './pages-store';
import { keyOf, PdfRun, type PdfOrder, type RunOutcome } from './pdf-run';

interface ExportNeeds {
  platform: Platform;
  ledger: LedgerStore;
  claims: ClaimsStore;
  pages: PagesStore;
  clock: ClockStore;
}

export interface WriteOptions {
  signal: AbortSignal;
  onProgress(pagesDone: number): void;
}

/** Ticking several cases in a row starts one PDF, not several. */
const SETTLING_MS = 500;

/** One visit to Export: the cases chosen, and the PDF that they would make. */
export class ExportStore {
  /** Whether a claim that is over the size limit is split into several files. */
  maySplit = true;
  private chosenIds: ReadonlySet<string>;
  private readonly repeatedIds: ReadonlySet<string> | null;
  private readonly images: ExportImages;
  private run: PdfRun | null = null;
  private madeAhead: { key: string; bytes: number } | null = null;

  constructor(
    private readonly app: ExportNeeds,
    private readonly words: CoverWords,
    request: ExportRequest,
  ) {
    const repeated = casesToRepeat(app.ledger.current, request);
    this.repeatedIds = repeated && new Set(repeated.map(({ id }) => id));
    this.chosenIds = new Set(firstChoice(this.offered, request).map(({ id }) => id));
    this.images = new ExportImages(app.pages, app.platform.files);
    makeAutoObservable<this, 'app' | 'words' | 'run' | 'chosenIds' | 'repeatedIds' | 'pagesThatAre'>(this, {
      app: false,
      words: false,
      run: false,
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

  /** The pages that call for a warning. */
  get doubtfulIds(): string[] {
    return [...this.exposed, ...this.unchecked].map(({ document }) => document.id);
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

  /** The file's true size, once it has been made ahead. */
  get exactBytes(): number | null {
    return this.madeAhead && this.madeAhead.key === this.keyToMakeAhead ? this.madeAhead.bytes : null;
  }

  /**
   * Makes the PDF while the user is still looking the claim over, so that it is there when they ask for it.
   * Returns a function that stops, and removes a file that was never asked for.
   */
  makeAhead(): () => void {
    const stop = reaction(
      () => this.keyToMakeAhead,
      (key) => (key ? void this.runAhead() : this.dropUnaskedRun()),
      { delay: SETTLING_MS },
    );
    return () => {
      stop();
      this.dropUnaskedRun();
    };
  }

  /** Gives the files, and stores what their covers show. After a setback, the claim shows what was learnt. */
  async write({ signal, onProgress }: WriteOptions): Promise<RunOutcome | 'newWarning'> {
    const warnedOf = new Set(this.doubtfulIds);
    // No image is taken on trust from before this moment: it may have been painted on since.
    await this.refresh();
    if (signal.aborted) return 'cancelled';
    // A case that was ticked a moment ago comes into the claim only now.
    if (this.doubtfulIds.some((id) => !warnedOf.has(id))) return 'newWarning';
    const { cases } = this.claim;
    const run = this.runFor(this.order);
    run.onProgress = onProgress;
    onProgress(run.encoded.size);

    const cancel = (): void => void run.discard();
    signal.addEventListener('abort', cancel);
    let isKept = false;
    try {
      const outcome = await run.outcome.finally(() => signal.removeEventListener('abort', cancel));
      if (signal.aborted) return 'cancelled';
      await (Array.isArray(outcome) ? this.app.ledger.apply(recordExport(cases)) : this.learnFrom(run));
      isKept = true;
      return outcome;
    } finally {
      if (!isKept) await run.discard();
    }
  }

  private get order(): PdfOrder {
    return { parts: this.parts, limit: this.limit, words: this.words };
  }

  /** Nothing is made unasked that could show an ID number, or that is more than one file's work. */
  private get keyToMakeAhead(): string | null {
    const isSettled = this.chosen.length > 0 && this.staleIds.length === 0;
    const isSafe = this.doubtfulIds.length === 0;
    return isSettled && isSafe && this.forecast.mayFit ? keyOf(this.order) : null;
  }

  private async runAhead(): Promise<void> {
    if (this.run?.key === this.keyToMakeAhead) return;
    const run = this.runFor(this.order);
    try {
      const outcome = await run.outcome;
      if (Array.isArray(outcome)) {
        runInAction(() => (this.madeAhead = { key: run.key, bytes: sumBy(outcome, ({ size }) => size) }));
      } else if (outcome !== 'cancelled') await this.learnFrom(run);
    } catch {
      // It is tried again when the user asks, who then hears of any failure.
      if (this.run === run) this.run = null;
    }
  }

  /** The run that was begun ahead for this order, or else a new one. */
  private runFor(order: PdfOrder): PdfRun {
    if (this.run?.key === keyOf(order) && !this.run.onProgress) return this.run;
    this.dropUnaskedRun();
    return (this.run = new PdfRun(this.app.platform, order));
  }

  private dropUnaskedRun(): void {
    if (!this.run?.onProgress) void this.run?.discard();
    this.run = null;
  }

  private learnFrom(run: PdfRun): Promise<void> {
    this.images.learn(run.encoded);
    return this.refresh();
  }

  private pagesThatAre(state: MaskState): ClaimPage[] {
    return pagesOf(this.claim).filter(({ document }) => {
      const page = this.app.pages.get(document.id);
      return page && maskStateOf(page, document.type) === state;
    });
  }
}
