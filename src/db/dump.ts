// Every table's rows as they are stored, whatever the schema. Names come only from the schema itself.
import type { Connection } from './database';
import { DATABASE_FORMAT, migrate } from './migrations';

export type StoredRow = Record<string, string | number | null>;

/** A page's row holds all the text of a paper. */
const BATCH_ROWS = 10;

/** These record what was handed to this device's system, and are worked out again on another. */
const DEVICE_TABLES = ['reminders'];

/** In order of creation, so that a table comes after those that it refers to. */
async function tableNames(sql: Connection): Promise<string[]> {
  const tables = await sql.getAllAsync<{ name: string }>(
    "SELECT name FROM sqlite_schema WHERE type = 'table' AND name NOT LIKE 'sqlite%' ORDER BY rowid",
  );
  return tables.map(({ name }) => name);
}

/** The number of rows of each table that a dump holds. */
export async function countRows(sql: Connection): Promise<Record<string, number>> {
  const counts: Record<string, number> = {};
  for (const table of await tableNames(sql)) {
    if (DEVICE_TABLES.includes(table)) continue;
    const result = await sql.getFirstAsync<{ count: number }>(`SELECT count(*) AS count FROM "${table}"`);
    counts[table] = result?.count ?? 0;
  }
  return counts;
}

export async function dumpTable(
  sql: Connection,
  table: string,
  take: (rows: StoredRow[]) => Promise<void>,
): Promise<void> {
  for (let last = 0; ;) {
    const batch = await sql.getAllAsync<StoredRow & { rowid: number }>(
      `SELECT rowid, * FROM "${table}" WHERE rowid > ? ORDER BY rowid LIMIT ${BATCH_ROWS}`,
      last,
    );
    if (batch.length === 0) return;
    last = Math.max(...batch.map(({ rowid }) => rowid));
    await take(batch.map(({ rowid, ...row }) => row));
  }
}

/** Empties the database, has it filled in the format of a dump, and brings that up to date. */
export async function loadDump(sql: Connection, format: number, fill: () => Promise<void>): Promise<void> {
  for (const table of (await tableNames(sql)).reverse()) await sql.execAsync(`DROP TABLE "${table}"`);
  await migrate(sql, 0, format);
  await fill();
  await migrate(sql, format, DATABASE_FORMAT);
}

export async function insertRows(sql: Connection, table: string, rows: readonly StoredRow[]): Promise<void> {
  const columns = await sql.getAllAsync<{ name: string }>('SELECT name FROM pragma_table_info(?)', table);
  if (columns.length === 0) throw new Error('The dump names a table that its format lacks');
  const values = columns.map(({ name }) => `value ->> '${name}'`);
  await sql.runAsync(
    `INSERT INTO "${table}" SELECT ${values.join()} FROM json_each(?)`,
    JSON.stringify(rows),
  );
}
