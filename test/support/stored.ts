// What lies on the fake phone's disk, read without the app.
import { createHash } from 'node:crypto';

import { checkBackup } from '@/jobs/backup/check-backup';
import { writeBackup } from '@/jobs/backup/write-backup';
import { platform } from '@/platform';

import { disk } from '../native/disk.fake';
import { shareSheet } from '../native/sharing.fake';
import { databaseUri } from '../native/sqlite.fake';

export const DATABASE = databaseUri('claims.db');
export const IMAGES = `${disk.roots.document}images`;
export const PASSPHRASE = '봄날의 곰 사탕 세 개';

export const ignoreProgress = () => {};

/** The fakes answer at once, so work that nobody awaits is over by the next turn of the event loop. */
export const settle = () => new Promise((done) => setImmediate(done));

export const hashOf = (bytes) => createHash('sha256').update(bytes).digest('base64');

/** Every file's hash, by URI. */
export const fileHashes = (folder?) =>
  Object.fromEntries(disk.list(folder).map((uri) => [uri, hashOf(disk.read(uri))]));

export const filesHolding = (text) => disk.list().filter((uri) => Buffer.from(disk.read(uri)).includes(text));

/** Returns a function that puts the disk back as it is now. */
export function saveDisk() {
  const files = disk.list().map((uri) => [uri, disk.read(uri)]);
  return () => {
    disk.reset();
    for (const [uri, bytes] of files) disk.write(uri, bytes);
  };
}

function withDatabase(work) {
  const database = new global.SQL.Database(disk.read(DATABASE));
  try {
    return work(database);
  } finally {
    database.close();
  }
}

export const alterDatabase = (sql) =>
  withDatabase((database) => disk.write(DATABASE, database.run(sql).export()));

export function query(sql) {
  const [{ columns, values } = { values: [] }] = withDatabase((database) => database.exec(sql));
  return Array.from(values, (row) =>
    Object.fromEntries(columns.map((column, index) => [column, row[index]])),
  );
}

/** Each table's rows. */
export function storedRows() {
  const tables = query("SELECT name FROM sqlite_schema WHERE type = 'table'");
  return Object.fromEntries(tables.map(({ name }) => [name, query(`SELECT * FROM ${name} ORDER BY rowid`)]));
}

export async function backUp(app, passphrase = PASSPHRASE) {
  const { file, ...facts } = await writeBackup(app, {
    passphrase,
    title: 'Backup',
    progress: ignoreProgress,
  });
  await file.share('');
  await file.discard();
  return { ...facts, bytes: shareSheet.shared.at(-1).bytes };
}

export const fileOf = (bytes) => ({
  size: bytes.length,
  read: async (offset, length) => new Uint8Array(bytes.subarray(offset, offset + length)),
});

export const check = (bytes, passphrase = PASSPHRASE) =>
  checkBackup(platform.cryptography, fileOf(bytes), passphrase, ignoreProgress);
