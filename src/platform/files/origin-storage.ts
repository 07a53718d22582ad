// The browser's origin private file system, addressed by relative path.
import { Failure, type StorageFailure } from '@/domain/failure';

import { segmentsOf } from './path';

function isNamed(error: unknown, name: string): boolean {
  return error instanceof DOMException && error.name === name;
}

export function explainWriteError(cause: unknown): unknown {
  return isNamed(cause, 'QuotaExceededError') ? new Failure<StorageFailure>('storageFull', { cause }) : cause;
}

export async function unlessMissing<Result>(lookup: Promise<Result>): Promise<Result | null> {
  try {
    return await lookup;
  } catch (error) {
    if (isNamed(error, 'NotFoundError')) return null;
    throw error;
  }
}

export async function folderAt(
  segments: string[],
  options?: FileSystemGetDirectoryOptions,
): Promise<FileSystemDirectoryHandle> {
  let folder = await navigator.storage.getDirectory();
  for (const name of segments) folder = await folder.getDirectoryHandle(name, options);
  return folder;
}

function split(path: string): { parents: string[]; name: string } {
  return { parents: segmentsOf(path).slice(0, -1), name: path.slice(path.lastIndexOf('/') + 1) };
}

export async function fileAt(
  path: string,
  options?: FileSystemGetFileOptions,
): Promise<FileSystemFileHandle> {
  const { parents, name } = split(path);
  return (await folderAt(parents, options)).getFileHandle(name, options);
}

export async function removeAt(path: string): Promise<void> {
  const { parents, name } = split(path);
  await unlessMissing(folderAt(parents).then((folder) => folder.removeEntry(name, { recursive: true })));
}
