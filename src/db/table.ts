import type { SQLiteBindValue } from 'expo-sqlite';

import type { Connection } from './database';

/** How a field is kept in the column of the same name. Anything but text and numbers is JSON. */
type Columns<Row> = { [Name in keyof Row]-?: Row[Name] extends string | number | null ? 'plain' : 'json' };

/** Reads and writes whole records. Only names from the source enter the SQL: values are always bound. */
export class Table<Row extends { id: string }> {
  private readonly names: (keyof Row & string)[];
  private readonly select: string;
  private readonly upsert: string;

  constructor(
    readonly name: string,
    private readonly columns: Columns<Row>,
  ) {
    const names = Object.keys(columns) as (keyof Row & string)[];
    const pairs = names.map(
      (column) => `'${column}', ${columns[column] === 'json' ? `json(${column})` : column}`,
    );
    const updates = names.map((column) => `${column} = excluded.${column}`);
    this.names = names;
    // One JSON string crosses from SQLite far quicker than thousands of separate values.
    this.select = `SELECT json_group_array(json_object(${pairs.join()})) AS json FROM ${name}`;
    this.upsert = `INSERT INTO ${name} (${names.join()}) VALUES (${names.map(() => '?').join()})
      ON CONFLICT (id) DO UPDATE SET ${updates.join()}`;
  }

  all(sql: Connection): Promise<Row[]> {
    return this.where(sql, 'TRUE');
  }

  byIds(sql: Connection, ids: readonly string[]): Promise<Row[]> {
    return this.where(sql, 'id IN (SELECT value FROM json_each(?))', JSON.stringify(ids));
  }

  async where(sql: Connection, condition: string, ...values: SQLiteBindValue[]): Promise<Row[]> {
    const result = await sql.getFirstAsync<{ json: string }>(`${this.select} WHERE ${condition}`, values);
    return result ? (JSON.parse(result.json) as Row[]) : [];
  }

  async put(sql: Connection, row: Row): Promise<void> {
    const values = this.names.map((name) =>
      this.columns[name] === 'json' && row[name] !== null ? JSON.stringify(row[name]) : row[name],
    );
    await sql.runAsync(this.upsert, values as SQLiteBindValue[]);
  }

  async remove(sql: Connection, id: string): Promise<void> {
    await sql.runAsync(`DELETE FROM ${this.name} WHERE id = ?`, id);
  }
}
