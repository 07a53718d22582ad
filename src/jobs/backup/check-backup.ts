import { DATABASE_FORMAT } from '@/db/migrations';
import { Failure } from '@/domain/failure';
import { stretch, type Progress } from '@/domain/progress';
import type { Cryptography } from '@/platform/crypto/types';

import {
  decodeManifest,
  decodeRows,
  MANIFEST_ENTRY,
  pathsIn,
  refuseUnsafePath,
  ROWS_ENTRY,
  type Manifest,
} from './contents';
import { damaged, EntryReader, type Place } from './entries';
import { KEY_SHARE, readBackupKey, type BackupFailure, type BackupFile } from './header';

/** A backup that has been read to its end and found whole. */
export interface CheckedBackup {
  manifest: Manifest;
  entries: EntryReader;
  rows: Place[];
  /** By path. */
  images: Map<string, Place>;
}

/** Decrypts all of a backup and stores none of it. */
export async function checkBackup(
  cryptography: Cryptography,
  file: BackupFile,
  passphrase: string,
  progress: Progress,
): Promise<CheckedBackup> {
  const key = await readBackupKey(cryptography, file, passphrase, stretch(progress, 0, KEY_SHARE));
  const reading = stretch(progress, KEY_SHARE, 1);
  const entries = new EntryReader(cryptography, key, file);
  const rows: Place[] = [];
  const images = new Map<string, Place>();
  let manifest: Manifest | undefined;

  await entries.readAll(({ name, content, place }) => {
    if (name === MANIFEST_ENTRY) {
      manifest = decodeManifest(content);
      if (manifest.databaseFormat > DATABASE_FORMAT) throw new Failure<BackupFailure>('backupTooNew');
    } else if (name.startsWith(ROWS_ENTRY)) {
      decodeRows(content).flatMap(pathsIn).forEach(refuseUnsafePath);
      rows.push(place);
    } else {
      refuseUnsafePath(name);
      images.set(name, place);
    }
    reading(place.offset / file.size);
  });
  return { manifest: manifest ?? damaged(), entries, rows, images };
}
