import { openDatabaseAsync } from 'expo-sqlite';

import { Failure } from '@/domain/failure';

import { Database } from './database';
import { MIGRATIONS } from './migrations';

const DATABASE_NAME = 'claims.db';

/** Opens the database and brings it up to date. One from a newer version is refused, untouched. */
export async function openDatabase(): Promise<Database> {
  const connection = await openDatabaseAsync(DATABASE_NAME);
  const database = new Database(connection);
  try {
    const header = await connection.getFirstAsync<{ user_version: number }>('PRAGMA user_version');
    const format = header?.user_version ?? 0;
    if (format > MIGRATIONS.length) throw new Failure('databaseTooNew');

    // Without secure_delete, a deleted row's text would stay readable in the file.
    await connection.execAsync('PRAGMA foreign_keys = ON; PRAGMA secure_delete = ON');
    for (const [index, migration] of MIGRATIONS.entries()) {
      if (index < format) continue;
      await database.write((sql) => sql.execAsync(`${migration} PRAGMA user_version = ${index + 1}`));
    }
    return database;
  } catch (error) {
    await database.close();
    throw error;
  }
}
