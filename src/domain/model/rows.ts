import { Failure } from '../failure';

/** Records by id. */
export type Rows<Row> = ReadonlyMap<string, Row>;

export function rowOf<Row>(rows: Rows<Row>, id: string): Row {
  const row = rows.get(id);
  if (!row) throw new Failure('noLongerThere');
  return row;
}

export function withRows<Row extends { id: string }>(rows: Rows<Row>, changed: readonly Row[]): Rows<Row> {
  if (changed.length === 0) return rows;
  const copy = new Map(rows);
  for (const row of changed) copy.set(row.id, row);
  return copy;
}

export function withoutRows<Row>(rows: Rows<Row>, removed: readonly { id: string }[]): Rows<Row> {
  if (removed.length === 0) return rows;
  const copy = new Map(rows);
  for (const { id } of removed) copy.delete(id);
  return copy;
}

/** The rows that a change added or replaced, and those that it removed. */
export function difference<Row>(before: Rows<Row>, after: Rows<Row>): { changed: Row[]; removed: Row[] } {
  const changed: Row[] = [];
  const removed: Row[] = [];
  if (before === after) return { changed, removed };
  after.forEach((row, id) => {
    if (before.get(id) !== row) changed.push(row);
  });
  before.forEach((row, id) => {
    if (!after.has(id)) removed.push(row);
  });
  return { changed, removed };
}
