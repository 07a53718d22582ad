// Other tests prove that nothing is lost by trusting these fakes to lose things as a phone does.
import { deleteDatabaseAsync, openDatabaseAsync } from 'expo-sqlite';

import { files } from '@/platform/files';

import { disk } from './disk.fake';
import { faults } from './faults.fake';
import { databaseUri } from './sqlite.fake';

async function databaseWithOneRow() {
  const db = await openDatabaseAsync('test.db');
  await db.execAsync('PRAGMA foreign_keys = ON; CREATE TABLE notes (text TEXT)');
  await db.runAsync('INSERT INTO notes VALUES (?)', 'first');
  return db;
}

const notesIn = async (name) => (await openDatabaseAsync(name)).getAllAsync('SELECT text FROM notes');

test('the runtime lacks what a phone lacks', () => {
  expect(globalThis.crypto).toBeUndefined();
  expect([].toSorted).toBeUndefined();
  expect(() => new TextDecoder('latin1')).toThrow(RangeError);
});

test('a kill cuts a write short, and nothing takes effect until the restart', async () => {
  await files.prepare();
  faults.killAt(2);
  await expect(files.write('images/a.jpg', new Uint8Array(10))).rejects.toThrow();
  await expect(files.remove('images/a.jpg')).rejects.toThrow('killed');
  faults.restart();
  expect(await files.size('images/a.jpg')).toBe(5);
});

test('a kill loses the open transaction and keeps what was committed', async () => {
  const db = await databaseWithOneRow();
  faults.killAt(2);
  await db.execAsync('BEGIN');
  await db.runAsync('INSERT INTO notes VALUES (?)', 'second');
  expect(await db.isInTransactionAsync()).toBe(true);
  await expect(db.execAsync('COMMIT')).rejects.toThrow();
  faults.restart();
  await expect(db.execAsync('COMMIT')).rejects.toThrow('closed');
  expect(await notesIn('test.db')).toEqual([{ text: 'first' }]);
});

test('a full disk rolls the transaction back', async () => {
  const db = await databaseWithOneRow();
  await db.execAsync('BEGIN; DELETE FROM notes');
  disk.fill();
  await expect(db.execAsync('COMMIT')).rejects.toThrow('disk is full');
  expect(await db.isInTransactionAsync()).toBe(false);
  expect(await notesIn('test.db')).toHaveLength(1);
});

test("a database's bytes can be copied while it is open", async () => {
  const db = await databaseWithOneRow();
  disk.write(databaseUri('copy.db'), disk.read(databaseUri('test.db')));
  expect(await notesIn('copy.db')).toEqual([{ text: 'first' }]);
  expect(await db.getFirstAsync('PRAGMA foreign_keys')).toEqual({ foreign_keys: 1 });
});

test('a damaged database fails when it is read, and keeps its bytes', async () => {
  const noise = new Uint8Array(4096).fill(7);
  disk.write(databaseUri('test.db'), noise);
  await expect(notesIn('test.db')).rejects.toThrow('not a database');
  faults.restart();
  expect(disk.read(databaseUri('test.db'))).toEqual(noise);
});

test('only a closed database can be deleted', async () => {
  const db = await databaseWithOneRow();
  await expect(deleteDatabaseAsync('test.db')).rejects.toThrow('open');
  await db.closeAsync();
  await deleteDatabaseAsync('test.db');
  expect(disk.list()).toEqual([]);
});
