// What a backup's entries hold: the manifest, each table's rows, and the images under their own paths.
import { utf8ToBytes } from '@noble/hashes/utils.js';

import type { StoredRow } from '@/db/dump';
import { Failure } from '@/domain/failure';
import { type } from '@/domain/typing/field-rules';
import { IMAGES_FOLDER } from '@/platform/files/path';

import { damaged } from './entries';
import type { BackupFailure } from './header';

export const MANIFEST_ENTRY = 'manifest';
/** Followed by the table's name. */
export const ROWS_ENTRY = 'rows/';

const IMAGE_PATH = new RegExp(`^${IMAGES_FOLDER}/[\\w-]{1,100}\\.jpg$`);

const manifest = type({
  createdAt: 'number.epoch',
  databaseFormat: 'number.integer >= 1',
  rowCounts: 'Record<string, number.integer>',
});
const rows = type('Record<string, string | number | null>[]');

export type Manifest = typeof manifest.infer;

export const encodeJson = (value: Manifest | StoredRow[]): Uint8Array => utf8ToBytes(JSON.stringify(value));

export const decodeManifest = (content: Uint8Array): Manifest => decodeJson(content, manifest.assert);

export const decodeRows = (content: Uint8Array): StoredRow[] => decodeJson(content, rows.assert);

function decodeJson<Value>(content: Uint8Array, check: (value: unknown) => Value): Value {
  try {
    return check(JSON.parse(new TextDecoder().decode(content)));
  } catch {
    // The cause is left out because it quotes the content.
    return damaged();
  }
}

/** The files that a row refers to. In every format, the columns that hold one have names ending in "Path". */
export function pathsIn(row: StoredRow): string[] {
  return Object.entries(row).flatMap(([column, value]) =>
    column.endsWith('Path') && value !== null ? String(value) : [],
  );
}

export function refuseUnsafePath(path: string): void {
  if (!IMAGE_PATH.test(path)) throw new Failure<BackupFailure>('unsafePath');
}
