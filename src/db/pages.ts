import type { Page } from '@/domain/model/page';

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
