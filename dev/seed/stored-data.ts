import loadSqlite, { type BindParams } from 'sql.js';

import type { Connection } from '@/db/database';
import { putDraft } from '@/db/drafts';
import { writeLedger } from '@/db/ledger';
import { MIGRATIONS } from '@/db/migrations';
import { pagesTable } from '@/db/pages';
import type { Size } from '@/domain/geometry';
import type { Document } from '@/domain/model/document';
import { EMPTY_LEDGER, type Ledger } from '@/domain/model/ledger';
import { UNREAD, type Page } from '@/domain/model/page';
import type { Draft } from '@/domain/review/draft';

/** A document's image, and whatever else its page should hold. */
export type SeedPage = Size & Partial<Page> & { jpeg: Uint8Array; thumbnail: Uint8Array };

/** A page that waits in the queue. Unless told otherwise it is past its crop, and follows the one before. */
export type SeedDraft = SeedPage & { draft?: Partial<Draft> };

/** What the app would have on disk. */
export interface StoredData {
  database: Uint8Array;
  files: Map<string, Uint8Array>;
}

export async function storedData(
  ledger: Ledger,
  pageFor: (document: Document) => SeedPage,
  drafts: readonly SeedDraft[] = [],
): Promise<StoredData> {
  const database = new (await loadSqlite()).Database();
  database.exec(`${MIGRATIONS.join('')} PRAGMA user_version = ${MIGRATIONS.length}; BEGIN`);
  // Writing needs no more of a connection than this.
  const sql = {
    runAsync: async (text: string, values: BindParams) => database.run(text, values),
  } as unknown as Connection;
  await writeLedger(sql, EMPTY_LEDGER, ledger);

  const files = new Map<string, Uint8Array>();
  const putPage = async (id: string, { jpeg, thumbnail, ...facts }: SeedPage): Promise<void> => {
    const paths = {
      originalPath: `images/${id}.jpg`,
      maskedPath: null,
      thumbnailPath: `images/${id}-small.jpg`,
    };
    files.set(paths.originalPath, jpeg).set(paths.thumbnailPath, thumbnail);
    await pagesTable.put(sql, { id, ...paths, ...UNREAD, ...facts });
  };
  for (const document of ledger.documents.values()) {
    await putPage(document.id, { imageHash: document.imageHash, ...pageFor(document) });
  }
  for (const [index, { draft, ...page }] of drafts.entries()) {
    const [id, position] = [`draft-${index + 1}`, index + 1];
    const follows = { id: `draft-${index}`, isSameFile: false };
    await putPage(id, page);
    await putDraft(sql, { id, position, isCropped: true, follows, isLaterPage: null, edits: {}, ...draft });
  }
  database.exec('COMMIT');
  return { database: database.export(), files };
}
