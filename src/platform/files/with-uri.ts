import type { Files } from './types';

/** Opens a stored file for the length of a task. */
export async function withUri<Result>(
  files: Pick<Files, 'open'>,
  path: string,
  task: (uri: string) => Promise<Result>,
): Promise<Result> {
  const { uri, release } = await files.open(path);
  try {
    return await task(uri);
  } finally {
    release();
  }
}
