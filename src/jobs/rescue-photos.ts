// Where the database is lost, the photos may be the only copies left of the papers.
import { imageMeta } from 'image-meta';

import type { Alongside } from '@/db/database';
import { putDraft, readDrafts } from '@/db/drafts';
import { loadDump } from '@/db/dump';
import { writeLedger } from '@/db/ledger';
import { DATABASE_FORMAT } from '@/db/migrations';
import { replaceDatabase } from '@/db/open';
import { pagesTable } from '@/db/pages';
import { isFailure } from '@/domain/failure';
import { EMPTY_LEDGER } from '@/domain/model/ledger';
import { UNREAD, type Page } from '@/domain/model/page';
import type { Progress } from '@/domain/progress';
import type { Platform } from '@/platform';
import { IMAGES_FOLDER } from '@/platform/files/path';

import { firstLedger } from './first-ledger';
import { isOriginal, PageFiles } from './page-files';

/** Replaces a database that cannot be opened by one in which every stored photo waits for review. */
export async function startOverWithPhotos(platform: Platform, progress: Progress): Promise<void> {
  const queuePhotos = await rescuePhotos(platform, progress);
  await replaceDatabase((sql) =>
    loadDump(sql, DATABASE_FORMAT, async () => {
      await writeLedger(sql, EMPTY_LEDGER, firstLedger(platform.cryptography.randomId));
      await queuePhotos(sql);
    }),
  );
}

/** Gives the statements that put the stored originals into the review queue, bar those that have a row coming. */
export async function rescuePhotos(
  platform: Platform,
  progress: Progress,
  hasRow: (path: string) => boolean = () => false,
): Promise<Alongside> {
  const paths = (await platform.files.list(IMAGES_FOLDER)).filter(
    (path) => isOriginal(path) && !hasRow(path),
  );
  const pages: Page[] = [];
  for (const [done, path] of paths.entries()) {
    progress(done / paths.length);
    try {
      pages.push(await pageOf(platform, path));
    } catch (error) {
      // The app was killed while writing it, so it never was a page.
      if (!isFailure(error, 'imageUnreadable')) throw error;
    }
  }

  return async (sql) => {
    let position = Math.max(0, ...(await readDrafts(sql)).map((draft) => draft.position));
    for (const page of pages) {
      await pagesTable.put(sql, page);
      const draft = { isCropped: true, follows: null, isLaterPage: null, edits: {} };
      await putDraft(sql, { id: page.id, position: ++position, ...draft });
    }
  };
}

async function pageOf(platform: Platform, originalPath: string): Promise<Page> {
  const copies = await new PageFiles(platform).derive(originalPath, []);
  const { width = 0, height = 0 } = imageMeta(await platform.files.read(originalPath));
  return { id: platform.cryptography.randomId(), width, height, originalPath, ...copies, ...UNREAD };
}
