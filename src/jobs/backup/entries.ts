// After the header, a backup is a run of named entries, each sealed by itself so that only one is in memory.
import { concatBytes, utf8ToBytes } from '@noble/hashes/utils.js';

import { Failure } from '@/domain/failure';
import type { Cryptography } from '@/platform/crypto/types';
import type { Append } from '@/platform/sharing/types';

import type { BackupFailure, BackupFile, BackupKey, Bytes } from './header';

export type AddEntry = (name: string, content: Uint8Array) => Promise<void>;

/** Where an entry starts in the file, and how many come before it. */
export interface Place {
  offset: number;
  index: number;
}

export interface Entry {
  name: string;
  content: Bytes;
  place: Place;
}

/** Without it, a file cut between two entries would look whole. */
const LAST_ENTRY = 'end';
const LENGTH_BYTES = 4;
/** Far above any stored image. It keeps an altered length from filling the memory. */
const MAX_ENTRY_BYTES = 64 * 2 ** 20;
const NEWLINE = 0x0a;

export async function writeEntries(
  cryptography: Cryptography,
  { header, key }: BackupKey,
  append: Append,
  fill: (add: AddEntry) => Promise<void>,
): Promise<void> {
  let index = 0;
  const add: AddEntry = async (name, content) => {
    const plain = concatBytes(utf8ToBytes(`${name}\n`), content);
    const sealed = await cryptography.seal(key, plain, boundTo(header, index++));
    await append(concatBytes(uint32(sealed.length), sealed));
  };
  await append(header);
  await fill(add);
  await add(LAST_ENTRY, new Uint8Array());
}

export class EntryReader {
  constructor(
    private readonly cryptography: Cryptography,
    private readonly backupKey: BackupKey,
    private readonly file: BackupFile,
  ) {}

  /** Hands over every entry in turn, and fails unless the file ends where it should. */
  async readAll(take: (entry: Entry) => void): Promise<void> {
    for (let place = { offset: this.backupKey.header.length, index: 0 }; ;) {
      const { next, ...entry } = await this.read(place);
      if (entry.name === LAST_ENTRY) return next.offset === this.file.size ? undefined : damaged();
      take(entry);
      place = next;
    }
  }

  async read(place: Place): Promise<Entry & { next: Place }> {
    const { header, key } = this.backupKey;
    const prefix = await this.readExactly(place.offset, LENGTH_BYTES);
    const length = new DataView(prefix.buffer, prefix.byteOffset).getUint32(0);
    const sealed = await this.readExactly(place.offset + LENGTH_BYTES, length);
    const plain = await this.cryptography.open(key, sealed, boundTo(header, place.index)).catch(damaged);

    const nameEnd = plain.indexOf(NEWLINE);
    return {
      name: new TextDecoder().decode(plain.subarray(0, nameEnd)),
      content: plain.slice(nameEnd + 1),
      place,
      next: { offset: place.offset + LENGTH_BYTES + length, index: place.index + 1 },
    };
  }

  private async readExactly(offset: number, length: number): Promise<Bytes> {
    const fits = length <= MAX_ENTRY_BYTES && offset + length <= this.file.size;
    return fits ? this.file.read(offset, length) : damaged();
  }
}

export function damaged(cause?: unknown): never {
  throw new Failure<BackupFailure>('backupDamaged', { cause });
}

/** Ties an entry to its file and its place, so that none can be dropped, moved or taken from another backup. */
function boundTo(header: Bytes, index: number): Bytes {
  return concatBytes(header, uint32(index));
}

function uint32(value: number): Bytes {
  const view = new DataView(new ArrayBuffer(LENGTH_BYTES));
  view.setUint32(0, value);
  return new Uint8Array(view.buffer);
}
