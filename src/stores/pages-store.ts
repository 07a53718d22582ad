import { observable, runInAction } from 'mobx';
import pLimit from 'p-limit';

import type { Alongside, Database } from '@/db/database';
import { pagesTable, readOrphanPages, readPathsInUse } from '@/db/pages';
import { exposedRegions } from '@/domain/masking/mask-state';
import { coverRegions } from '@/domain/masking/strokes';
import { UNREAD, type ImageToExport, type Page, type PageFacts } from '@/domain/model/page';
import { rowOf } from '@/domain/model/rows';
import { PageFiles, pathsOf } from '@/jobs/page-files';
import type { Platform } from '@/platform';
import { IMAGES_FOLDER } from '@/platform/files/path';
import type { Jpeg } from '@/platform/images/types';

/**
 * The one owner of receipt images. New files are written first, then their row is committed, and only then
 * are the old files removed, so a page is whole at whatever step the app is killed.
 */
export class PagesStore {
  /** Pages are large and few are needed at once, so they are loaded on demand. */
  private readonly loaded = observable.map<string, Page>(undefined, { deep: false });
  private readonly inTurn = pLimit(1);

  constructor(
    private readonly database: Database,
    private readonly platform: Platform,
  ) {}

  /** Observable, and undefined until the page has been loaded. */
  get(id: string): Page | undefined {
    return this.loaded.get(id);
  }

  /** Loads those of the pages that exist. */
  async load(ids: readonly string[]): Promise<Page[]> {
    const missing = ids.filter((id) => !this.loaded.has(id));
    const pages = missing.length > 0 ? await this.database.read((sql) => pagesTable.byIds(sql, missing)) : [];
    runInAction(() => {
      for (const page of pages) if (!this.loaded.has(page.id)) this.loaded.set(page.id, page);
    });
    return ids.flatMap((id) => this.loaded.get(id) ?? []);
  }

  /** Stores a new page, or gives one a new image, which drops what was read and painted on the old one. */
  setImage(
    id: string,
    { bytes, width, height }: Jpeg,
    facts: PageFacts = {},
    alongside?: Alongside,
  ): Promise<Page> {
    return this.store(id, alongside, async (files) => {
      const page = { id, width, height, originalPath: await files.write(bytes), ...UNREAD, ...facts };
      return { ...page, ...(await files.derive(page.originalPath, page.strokes)) };
    });
  }

  /** New strokes are burnt into a new masked copy. */
  update(id: string, facts: PageFacts, alongside?: Alongside): Promise<Page> {
    return this.store(id, alongside, async (files) => {
      const page = { ...rowOf(this.loaded, id), ...facts };
      return facts.strokes ? { ...page, ...(await files.derive(page.originalPath, page.strokes)) } : page;
    });
  }

  /** Paints over every outlined region that is still in sight. */
  async coverAll(id: string): Promise<void> {
    const [page] = await this.load([id]);
    if (!page) return;
    const added = coverRegions(exposedRegions(page), page);
    if (added.length > 0) await this.update(id, { strokes: [...page.strokes, ...added] });
  }

  /** A masked copy that is missing or stale is made again. If that fails, so does this. */
  async imageToExport(id: string): Promise<ImageToExport> {
    await this.load([id]);
    const stored = rowOf(this.loaded, id);
    const isStale = stored.strokes.length > 0 && !(await new PageFiles(this.platform).hasFreshMask(stored));
    const { maskedPath, originalPath, width, height } = isStale
      ? await this.update(id, { strokes: stored.strokes })
      : stored;
    return { path: maskedPath ?? originalPath, width, height } as ImageToExport;
  }

  remove(ids: readonly string[], alongside?: Alongside): Promise<void> {
    return this.inTurn(async () => {
      const pages = await this.load(ids);
      await this.database.write(async (sql) => {
        await alongside?.(sql);
        for (const id of ids) await pagesTable.remove(sql, id);
      });
      runInAction(() => ids.forEach((id) => this.loaded.delete(id)));
      await this.discard(pages.flatMap(pathsOf));
    });
  }

  /**
   * Removes the rows and files that nothing refers to. For start-up, when no deletion can be undone. A damaged
   * index can leave rows out of an answer with no error, so the database is verified before anything goes.
   */
  async sweep(): Promise<void> {
    const orphans = await this.database.read(readOrphanPages);
    if (orphans.length > 0) {
      await this.database.verify();
      await this.remove(orphans.map((page) => page.id));
    }

    // Listing thousands of files is slow, so saves go on meanwhile. By its turn, each has its row or has failed.
    const stored = await this.platform.files.list(IMAGES_FOLDER);
    const inUse = await this.inTurn(() => this.database.read(readPathsInUse));
    const strays = stored.filter((path) => !inUse.has(path));
    if (strays.length > 0) await this.database.verify();
    await this.discard(strays);
  }

  private store(
    id: string,
    alongside: Alongside | undefined,
    make: (files: PageFiles) => Promise<Page>,
  ): Promise<Page> {
    return this.inTurn(async () => {
      const oldPaths = (await this.load([id])).flatMap(pathsOf);
      const files = new PageFiles(this.platform);
      let page: Page;
      try {
        page = await make(files);
        await this.database.write(async (sql) => {
          await pagesTable.put(sql, page);
          await alongside?.(sql);
        });
      } catch (error) {
        await this.discard(files.written);
        throw error;
      }
      runInAction(() => this.loaded.set(id, page));
      await this.discard(oldPaths.filter((path) => !pathsOf(page).includes(path)));
      return page;
    });
  }

  /** A file that cannot be removed now is an orphan for the next sweep. */
  private async discard(paths: readonly string[]): Promise<void> {
    await Promise.allSettled(paths.map((path) => this.platform.files.remove(path)));
  }
}
