import type { Draft } from '@/domain/review/draft';

import type { Connection } from './database';
import { Table } from './table';

const drafts = new Table<Pick<Draft, 'id' | 'position'> & { state: Omit<Draft, 'id' | 'position'> }>(
  'drafts',
  {
    id: 'plain',
    position: 'plain',
    state: 'json',
  },
);

export async function readDrafts(sql: Connection): Promise<Draft[]> {
  return (await drafts.all(sql)).map(({ state, ...keys }) => ({ ...keys, ...state }));
}

export function putDraft(sql: Connection, { id, position, ...state }: Draft): Promise<void> {
  return drafts.put(sql, { id, position, state });
}

export function removeDraft(sql: Connection, id: string): Promise<void> {
  return drafts.remove(sql, id);
}
