// The only part of a backup that is not encrypted. docs/storage.md has its layout.
import { bytesToHex, concatBytes, utf8ToBytes } from '@noble/hashes/utils.js';

import { normalPassphrase } from '@/domain/backup/passphrase';
import { Failure } from '@/domain/failure';
import type { Progress } from '@/domain/progress';
import type { Cryptography } from '@/platform/crypto/types';
import type { PickedFile } from '@/platform/picker/types';

export type Bytes = Uint8Array<ArrayBuffer>;

export type BackupFile = Pick<PickedFile, 'size' | 'read'>;

export type BackupFailure =
  'notABackup' | 'backupTooNew' | 'backupDamaged' | 'wrongPassphrase' | 'unsafePath';

/** What seals and opens the entries of one backup. */
export interface BackupKey {
  header: Bytes;
  key: Bytes;
}

const MAGIC = utf8ToBytes('MEDCLAIM');
const VERSION = 1;
const SALT_BYTES = 16;
const HASH_BYTES = 32;

const SALT_AT = MAGIC.length + 1;
const KEY_CHECK_AT = SALT_AT + SALT_BYTES;
const CHECKSUM_AT = KEY_CHECK_AT + HASH_BYTES;

/** As costly as a phone can bear: there it runs as plain JavaScript, for some seconds. */
const SCRYPT = { N: 2 ** 15, r: 8, p: 1, dkLen: 32, asyncTick: 100 };

/** How much of the bar goes to turning the passphrase into a key. */
export const KEY_SHARE = 0.3;

export const isSameBytes = (a: Uint8Array, b: Uint8Array): boolean => bytesToHex(a) === bytesToHex(b);

export async function newBackupKey(
  cryptography: Cryptography,
  passphrase: string,
  progress: Progress,
): Promise<BackupKey> {
  const salt = cryptography.randomBytes(SALT_BYTES);
  const key = await deriveKey(passphrase, salt, progress);
  const start = concatBytes(MAGIC, Uint8Array.of(VERSION), salt, await cryptography.sha256(key));
  return { key, header: concatBytes(start, await cryptography.sha256(start)) };
}

/** Needs no passphrase, so a wrong file is refused before one is asked for. */
export async function readHeader(cryptography: Cryptography, file: BackupFile): Promise<Bytes> {
  const header = await file.read(0, CHECKSUM_AT + HASH_BYTES);
  if (!isSameBytes(header.subarray(0, MAGIC.length), MAGIC)) throw new Failure<BackupFailure>('notABackup');
  if ((header[MAGIC.length] ?? 0) > VERSION) throw new Failure<BackupFailure>('backupTooNew');
  // Without the checksum, a damaged salt would pass for a wrong passphrase.
  const checksum = await cryptography.sha256(header.slice(0, CHECKSUM_AT));
  if (!isSameBytes(header.subarray(CHECKSUM_AT), checksum)) throw new Failure<BackupFailure>('backupDamaged');
  return header;
}

export async function readBackupKey(
  cryptography: Cryptography,
  file: BackupFile,
  passphrase: string,
  progress: Progress,
): Promise<BackupKey> {
  const header = await readHeader(cryptography, file);
  const key = await deriveKey(passphrase, header.slice(SALT_AT, KEY_CHECK_AT), progress);
  if (!isSameBytes(header.subarray(KEY_CHECK_AT, CHECKSUM_AT), await cryptography.sha256(key)))
    throw new Failure<BackupFailure>('wrongPassphrase');
  return { header, key };
}

async function deriveKey(passphrase: string, salt: Bytes, onProgress: Progress): Promise<Bytes> {
  const { scryptAsync } = await import('@noble/hashes/scrypt.js');
  return scryptAsync(normalPassphrase(passphrase), salt, { ...SCRYPT, onProgress });
}
