import { cryptography } from '../crypto';
import { explainWriteError, fileAt, removeAt } from '../files/origin-storage';
import { OUTGOING_FOLDER } from '../files/path';
import { safeFileName } from './safe-name';
import type { Append, Sharing } from './types';

/** A browser does not say when it has begun to read a download. */
const DOWNLOAD_START_MS = 60_000;

function download(content: Blob, name: string): void {
  const href = URL.createObjectURL(content);
  Object.assign(document.createElement('a'), { href, download: name }).click();
  setTimeout(() => URL.revokeObjectURL(href), DOWNLOAD_START_MS);
}

async function writeAt(path: string, fill: (append: Append) => Promise<void>): Promise<File> {
  const handle = await fileAt(path, { create: true });
  const stream = await handle.createWritable();
  try {
    await fill((bytes) => stream.write(bytes));
  } catch (error) {
    // An open stream locks its file against removal.
    await stream.abort();
    throw error;
  }
  await stream.close();
  return handle.getFile();
}

export const sharing: Sharing = {
  async write(wantedName, type, fill) {
    const name = safeFileName(wantedName);
    const path = `${OUTGOING_FOLDER}/${cryptography.randomId()}`;
    const discard = (): Promise<void> => removeAt(path);
    try {
      const file = await writeAt(path, fill);
      return {
        name,
        size: file.size,
        share: async () => download(new Blob([file], { type }), name),
        discard,
      };
    } catch (cause) {
      await discard();
      throw explainWriteError(cause);
    }
  },
};
