import type { Connection } from '../database';
import { firstFormat } from './001-first-format';

export const MIGRATIONS = [firstFormat];

/** A database's format is the number of migrations that it has had. */
export const DATABASE_FORMAT = MIGRATIONS.length;

export function migrate(sql: Connection, from: number, to: number): Promise<void> {
  return sql.execAsync(`${MIGRATIONS.slice(from, to).join('')} PRAGMA user_version = ${to}`);
}
