import { deleteDatabaseAsync, openDatabaseAsync } from 'expo-sqlite';

import { Failure, isFailure } from '@/domain/failure';

import { Database, type Alongside, type DatabaseFailure } from './database';
import { DATABASE_FORMAT, migrate } from './migrations';

const DATABASE_NAME = 'claims.db';

/** Opens the database and brings it up to date. One from a newer version is refused, untouched. */
export function openDatabase(): Promise<Database> {
  return connect(async (database) => {
    const header = await database.read((sql) =>
      sql.getFirstAsync<{ user_version: number }>('PRAGMA user_version'),
    );
    const format = header?.user_version ?? 0;
    if (format > DATABASE_FORMAT) throw new Failure<DatabaseFailure>('databaseTooNew');
    if (format === DATABASE_FORMAT) return;
    await database.verify();
    await database.write((sql) => migrate(sql, format, DATABASE_FORMAT));
  });
}

/** Runs one transaction that replaces all of a database, of any format. A damaged one is deleted first. */
export async function replaceDatabase(replace: Alongside): Promise<void> {
  const openSound = (): Promise<Database> => connect((database) => database.verify());
  const database = await openSound().catch(async (error: unknown) => {
    if (!isFailure(error, 'databaseDamaged')) throw error;
    await deleteDatabase();
    return openSound();
  });
  // The caller undoes its work on any error, so one that comes after the commit must not reach it.
  await database.write(replace).finally(() => database.close().catch(() => {}));
}

export async function deleteDatabase(): Promise<void> {
  // The library refuses to delete a database that is not there, and opening one makes it.
  await (await openDatabaseAsync(DATABASE_NAME)).closeAsync();
  await deleteDatabaseAsync(DATABASE_NAME);
}

async function connect(prepare: (database: Database) => Promise<void>): Promise<Database> {
  const database = new Database(await openDatabaseAsync(DATABASE_NAME));
  try {
    // Without secure_delete, a deleted row's text would stay readable in the file.
    await database.read((sql) => sql.execAsync('PRAGMA foreign_keys = ON; PRAGMA secure_delete = ON'));
    await prepare(database);
    return database;
  } catch (error) {
    await database.close();
    throw error;
  }
}
