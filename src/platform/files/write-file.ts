import { FileMode, Paths, type File } from 'expo-file-system';

import { Failure, type StorageFailure } from '@/domain/failure';

/** File systems refuse writes a little before the last byte is taken. */
const RESERVE_BYTES = 5_000_000;

/** iOS words its errors in the user's language, so a full disk is told by the space that is left. */
export function explainWriteError(cause: unknown, size = 0): unknown {
  return Paths.availableDiskSpace < size + RESERVE_BYTES
    ? new Failure<StorageFailure>('storageFull', { cause })
    : cause;
}

/**
 * Goes through a handle because `File.write` mishandles a full disk: Android can stop short without an
 * error, and appending on iOS raises an exception that ends the app.
 */
export function appendBytes(file: File, bytes: Uint8Array): void {
  const handle = file.open(FileMode.Append);
  try {
    handle.writeBytes(bytes);
  } finally {
    handle.close();
  }
}
