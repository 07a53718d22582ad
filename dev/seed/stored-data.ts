import loadSqlite, { type BindParams } from 'sql.js';

import type { Connection } from '@/db/database';
import { writeLedger } from '@/db/ledger';
import { MIGRATIONS } from '@/db/migrations';
import { pagesTable } from '@/db/pages';
import type { Size } from '@/domain/geometry';
import type { Document } from '@/domain/model/document';
import { EMPTY_LEDGER, type Ledger } from '@/domain/model/ledger';
import type { Page } from '@/domain/model/page';

/** A document's image, and whatever else its page should hold. */
export type SeedPage = Size & Partial<Page> & { jpeg: Uint8Array; thumbnail: Uint8Array };

/** What the app would have on disk. */
export interface StoredData {
  database: Uint8Array;
  files: Map<string, Uint8Array>;
}

export async function storedData(
  ledger: Ledger,
  pageFor: (document: Document) => SeedPage,
): Promise<StoredData> {
  const database = new (await loadSqlite()).Database();
  database.exec(`${MIGRATIONS.join('')} PRAGMA user_version = ${MIGRATIONS.length}; BEGIN`);
  // Writing needs no more of a connection than this.
  const sql = {
    runAsync: async (text: string, values: BindParams) => database.run(text, values),
  } as unknown as Connection;
  await writeLedger(sql, EMPTY_LEDGER, ledger);

  const files = new Map<string, Uint8Array>();
  for (const document of ledger.documents.values()) {
    const { id, imageHash } = document;
    const { jpeg, thumbnail, ...facts } = pageFor(document);
    const paths = {
      originalPath: `images/${id}.jpg`,
      maskedPath: null,
      thumbnailPath: `images/${id}-small.jpg`,
    };
    files.set(paths.originalPath, jpeg).set(paths.thumbnailPath, thumbnail);
    await pagesTable.put(sql, {
      id,
      imageHash,
      ...paths,
      strokes: [],
      idRegions: [],
      checkedByEye: false,
      reading: null,
      ...facts,
    });
  }
  database.exec('COMMIT');
  return { database: database.export(), files };
}
