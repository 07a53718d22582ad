import type { Connection, Database } from '@/db/database';
import { countRows, dumpTable, type StoredRow } from '@/db/dump';
import { DATABASE_FORMAT } from '@/db/migrations';
import { localDay, type Instant } from '@/domain/dates';
import { isFailure } from '@/domain/failure';
import { stretch, type Progress } from '@/domain/progress';
import type { Platform } from '@/platform';
import type { OutgoingFile } from '@/platform/sharing/types';

import { encodeJson, MANIFEST_ENTRY, pathsIn, ROWS_ENTRY } from './contents';
import { writeEntries, type AddEntry } from './entries';
import { KEY_SHARE, newBackupKey } from './header';

export interface Backup {
  file: OutgoingFile;
  createdAt: Instant;
  /** The pages whose original image was not there to copy. */
  incomplete: string[];
}

interface BackupRequest {
  passphrase: string;
  /** The start of the file's name. */
  title: string;
  progress: Progress;
}

export async function writeBackup(
  { database, platform }: { database: Database; platform: Platform },
  { passphrase, title, progress }: BackupRequest,
): Promise<Backup> {
  const { cryptography, files, sharing } = platform;
  const key = await newBackupKey(cryptography, passphrase, stretch(progress, 0, KEY_SHARE));
  const copying = stretch(progress, KEY_SHARE, 1);
  // A backup of damaged rows would be found useless only on the day that it is needed.
  await database.verify();
  const createdAt = Date.now();
  const incomplete: string[] = [];

  const addImages = async (add: AddEntry, row: StoredRow): Promise<void> => {
    for (const path of pathsIn(row)) {
      try {
        await add(path, await files.read(path));
      } catch (error) {
        if (!isFailure(error, 'fileMissing')) throw error;
        if (path === row.originalPath) incomplete.push(String(row.id));
      }
    }
  };

  const addAll = async (sql: Connection, add: AddEntry): Promise<void> => {
    const rowCounts = await countRows(sql);
    await add(MANIFEST_ENTRY, encodeJson({ createdAt, databaseFormat: DATABASE_FORMAT, rowCounts }));
    for (const [table, count] of Object.entries(rowCounts)) {
      let done = 0;
      await dumpTable(sql, table, async (rows) => {
        await add(ROWS_ENTRY + table, encodeJson(rows));
        for (const row of rows) {
          await addImages(add, row);
          if (table === 'pages') copying(++done / count);
        }
      });
    }
  };

  // One turn at the database for all of it, so that no row changes and no image is replaced meanwhile.
  const file = await sharing.write(
    `${title} ${localDay(createdAt)}.medclaim`,
    'application/octet-stream',
    (append) => database.read((sql) => writeEntries(cryptography, key, append, (add) => addAll(sql, add))),
  );
  return { file, createdAt, incomplete };
}
