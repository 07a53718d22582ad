import { action, computed, makeObservable, observable, observableRef, runInAction } from 'mobx';
import pLimit from 'p-limit';

import type { Alongside, Database } from '@/db/database';
import { putDraft, readDrafts, removeDraft } from '@/db/drafts';
import { addDocument, type NewDocument } from '@/domain/changes/documents';
import { sortBy } from '@/domain/collections';
import type { Page } from '@/domain/model/page';
import { rowOf, withoutRows, withRows, type Rows } from '@/domain/model/rows';
import { justSaved, type Draft } from '@/domain/review/draft';
import { importFiles, type PageSource, type Refusal } from '@/jobs/import-files';
import type { Scan } from '@/jobs/scan';
import type { Platform } from '@/platform';
import type { Jpeg } from '@/platform/images/types';
import type { PickedFile } from '@/platform/picker/types';

import type { ClockStore } from './clock-store';
import type { LedgerStore } from './ledger-store';
import type { PagesStore } from './pages-store';
import { QueueReader } from './queue-reader';

interface Importing {
  done: number;
  total: number;
  cancel(): void;
}

/** The pages that wait to be cropped, read and reviewed. All of it is stored, so it survives a kill. */
export class QueueStore {
  importing: Importing | null = null;
  /** The 7 of "2 of 7". */
  batchSize = 0;
  readonly reader: QueueReader;

  private rows: Rows<Draft> = new Map();
  /** Drafts before this position were skipped. */
  private from = 1;
  private readonly unstoredEdits = new Set<string>();
  private readonly inTurn = pLimit(1);
  private readonly oneImport = pLimit(1);

  constructor(
    private readonly database: Database,
    private readonly platform: Platform,
    private readonly stores: { ledger: LedgerStore; pages: PagesStore; clock: ClockStore },
  ) {
    makeObservable<this, 'rows' | 'from' | 'show'>(this, {
      importing: observableRef,
      rows: observableRef,
      batchSize: observable,
      from: observable,
      drafts: computed,
      remaining: computed,
      goTo: action,
      show: action,
    });
    this.reader = new QueueReader(platform, {
      pages: () => this.toRead().flatMap(({ id }) => stores.pages.get(id) ?? []),
      options: () => ({
        today: stores.clock.today,
        excludedWords: stores.ledger.current.settings.excludedWords,
      }),
      keep: (page, scan) => this.keepScan(page, scan),
    });
  }

  /** Takes up the drafts that were waiting when the app was closed. Returns a function that stops. */
  async start(): Promise<() => void> {
    const drafts = await this.database.read(readDrafts);
    await this.stores.pages.load(drafts.map(({ id }) => id));
    this.show(drafts);
    const stopReading = this.reader.start();
    return () => {
      stopReading();
      this.importing?.cancel();
    };
  }

  get drafts(): Draft[] {
    return sortBy(this.rows.values(), (draft) => draft.position);
  }

  /** The draft on show, and those after it. */
  get remaining(): Draft[] {
    return this.drafts.filter(({ position }) => position >= this.from);
  }

  goTo(position: number): void {
    this.from = position;
  }

  /** Stores each page of the files as a draft. Those that were stored are released. */
  add(files: readonly PickedFile[]): Promise<Refusal[]> {
    const controller = new AbortController();
    const onProgress = action((done: number) => {
      this.importing = { done, total: files.length, cancel: () => controller.abort() };
    });
    if (!this.importing) onProgress(0);
    return this.oneImport(async () => {
      onProgress(0);
      try {
        return await importFiles(this.platform, files, {
          signal: controller.signal,
          addPage: (image, source) => this.addPage(image, source),
          takeBack: (ids) => this.takeBack(ids),
          onProgress,
        });
      } finally {
        if (this.oneImport.pendingCount === 0) runInAction(() => (this.importing = null));
      }
    });
  }

  /** Ends the crop step of these drafts, with their images as they are. */
  acceptUncropped(ids: readonly string[]): Promise<void> {
    return this.inTurn(async () => {
      const accepted = ids.map((id) => ({ ...rowOf(this.rows, id), isCropped: true }));
      await this.database.write(storing(accepted));
      this.show(accepted);
    });
  }

  /** For a crop or a retake. The new image is read afresh, and what the user typed stays. */
  replaceImage(id: string, image: Jpeg, { isCropped }: Pick<Draft, 'isCropped'>): Promise<void> {
    return this.inTurn(() => this.storeImage({ ...rowOf(this.rows, id), isCropped }, image));
  }

  /** Shows at once. It is stored as soon as it can be, and a full disk is left for Save to report. */
  edit(id: string, changes: Partial<Pick<Draft, 'edits' | 'isLaterPage'>>): void {
    if (!this.rows.has(id)) return;
    this.show([{ ...rowOf(this.rows, id), ...changes }]);
    this.unstoredEdits.add(id);
    this.inTurn(async () => {
      const latest = this.rows.get(id);
      if (this.unstoredEdits.delete(id) && latest) await this.database.write(storing([latest]));
    }).catch(() => {});
  }

  /** One transaction turns the draft into a document, so it is never both or neither. */
  save(document: NewDocument): Promise<void> {
    return this.inTurn(async () => {
      const draft = rowOf(this.rows, document.id);
      await this.stores.ledger.apply(addDocument(document), { alongside: storing([], [draft]) });
      this.show([], [draft]);
    });
  }

  discard(ids: readonly string[]): Promise<void> {
    return this.inTurn(async () => {
      const gone = this.drafts.filter(({ id }) => ids.includes(id));
      // A page after a blank one still belongs with the page before it.
      const relinked = this.drafts.flatMap((draft) => {
        const before = gone.find(({ id }) => id === draft.follows?.id)?.follows;
        if (!before || gone.includes(draft)) return [];
        const isSameFile = before.isSameFile && Boolean(draft.follows?.isSameFile);
        return { ...draft, follows: { id: before.id, isSameFile } };
      });
      await this.stores.pages.remove(
        gone.map(({ id }) => id),
        storing(relinked, gone),
      );
      this.show(relinked, gone);
    });
  }

  /** Until an import has stored all of its pages, only the first that the user will see may slow it. */
  private toRead(): Draft[] {
    return this.importing ? this.remaining.slice(0, 1) : [...this.remaining, ...this.drafts];
  }

  private addPage(image: Jpeg, source: PageSource): Promise<string> {
    return this.inTurn(async () => {
      const previous = this.drafts.at(-1)?.id ?? justSaved(this.stores.ledger.current, Date.now());
      const draft: Draft = {
        id: this.platform.cryptography.randomId(),
        position: this.batchSize + 1,
        isCropped: source !== 'photo',
        follows: previous ? { id: previous, isSameFile: source === 'restOfPdf' } : null,
        isLaterPage: null,
        edits: {},
      };
      await this.storeImage(draft, image);
      return draft.id;
    });
  }

  private async takeBack(ids: readonly string[]): Promise<void> {
    await this.discard(ids);
    runInAction(() => (this.batchSize = Math.max(0, this.batchSize - ids.length)));
  }

  private async storeImage(draft: Draft, image: Jpeg): Promise<void> {
    await this.stores.pages.setImage(draft.id, image, {}, storing([draft]));
    this.show([draft]);
  }

  private keepScan(page: Page, { upright, reading, idRegions, imageHash }: Scan): Promise<void> {
    const { pages } = this.stores;
    return this.inTurn(async () => {
      // Outlines from before a crop would lie beside the ID number, and turning the image would drop its paint.
      if (pages.get(page.id) !== page) return;
      const facts = { reading, idRegions, imageHash };
      await (upright ? pages.setImage(page.id, upright, facts) : pages.update(page.id, facts));
    });
  }

  private show(changed: readonly Draft[], gone: readonly Draft[] = []): void {
    this.rows = withoutRows(withRows(this.rows, changed), gone);
    const last = this.drafts.at(-1);
    this.batchSize = last ? Math.max(this.batchSize, last.position) : 0;
    if (!last) this.from = 1;
  }
}

function storing(changed: readonly Draft[], gone: readonly Draft[] = []): Alongside {
  return async (sql) => {
    for (const draft of changed) await putDraft(sql, draft);
    for (const { id } of gone) await removeDraft(sql, id);
  };
}
