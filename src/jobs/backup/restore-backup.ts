import type { Alongside, Connection } from '@/db/database';
import { insertRows, loadDump } from '@/db/dump';
import { readLedger, writeLedger } from '@/db/ledger';
import { replaceDatabase } from '@/db/open';
import type { Progress } from '@/domain/progress';
import type { Platform } from '@/platform';
import { IMAGES_FOLDER } from '@/platform/files/path';

import type { CheckedBackup } from './check-backup';
import { decodeRows, ROWS_ENTRY } from './contents';
import { damaged, type Entry } from './entries';
import { isSameBytes } from './header';

/**
 * Replaces the stored data while the app is stopped. The images go in beside those that are there, and one
 * transaction then swaps all the rows, so the data is whole at whatever step this fails or is killed. The next
 * start sweeps the images of the old rows.
 */
export async function restoreBackup(
  platform: Platform,
  backup: CheckedBackup,
  progress: Progress,
  alongside?: Alongside,
): Promise<void> {
  const { files, notifications } = platform;
  const present = new Set(await files.list(IMAGES_FOLDER));
  const added: string[] = [];
  try {
    for (const [done, [path, place]] of [...backup.images].entries()) {
      progress(done / backup.images.size);
      const image = await backup.entries.read(place);
      if (!present.has(path)) added.push(path);
      else if (await isIntact(platform, image)) continue;
      await files.write(path, image.content);
    }
    // They lead to cases that are about to go. The next start schedules those that are due.
    await notifications.clear();
    await replaceDatabase(async (sql) => {
      await replaceRows(sql, backup);
      await alongside?.(sql);
    });
  } catch (error) {
    await Promise.allSettled(added.map((path) => files.remove(path)));
    throw error;
  }
}

/** A name is given to one image only, so a stored file that differs from the backup's has been damaged. */
async function isIntact({ files, cryptography }: Platform, { name, content }: Entry): Promise<boolean> {
  return isSameBytes(await cryptography.sha256(await files.read(name)), await cryptography.sha256(content));
}

async function replaceRows(sql: Connection, { manifest, entries, rows }: CheckedBackup): Promise<void> {
  await loadDump(sql, manifest.databaseFormat, async () => {
    for (const place of rows) {
      const { name, content } = await entries.read(place);
      await insertRows(sql, name.slice(ROWS_ENTRY.length), decodeRows(content));
    }
  });
  // Reading the rows before they are committed proves that the app can start on them.
  const ledger = await readLedger(sql);
  if (ledger.people.size === 0) damaged();
  const settings = { ...ledger.settings, lastBackupAt: manifest.createdAt };
  await writeLedger(sql, ledger, { ...ledger, settings });
}
