import type { Page } from '@/domain/model/page';

import type { Connection } from './database';
import { Table } from './table';

export const pagesTable = new Table<Page>('pages', {
  id: 'plain',
  width: 'plain',
  height: 'plain',
  originalPath: 'plain',
  maskedPath: 'plain',
  thumbnailPath: 'plain',
  strokes: 'json',
  idRegions: 'json',
  checkedByEye: 'json',
  reading: 'json',
  imageHash: 'plain',
});

/** Pages whose document was deleted while the app was being closed. */
export function readOrphanPages(sql: Connection): Promise<Page[]> {
  return pagesTable.where(
    sql,
    'id IN (SELECT id FROM pages EXCEPT SELECT id FROM documents EXCEPT SELECT id FROM drafts)',
  );
}

export async function readPathsInUse(sql: Connection): Promise<Set<string>> {
  const result = await sql.getFirstAsync<{ json: string }>(
    'SELECT json_group_array(json_array(originalPath, maskedPath, thumbnailPath)) AS json FROM pages',
  );
  const paths = JSON.parse(result?.json ?? '[]') as (string | null)[][];
  return new Set(paths.flat().filter((path) => path !== null));
}
