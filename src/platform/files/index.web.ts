import { Failure, type StorageFailure } from '@/domain/failure';

import { explainWriteError, fileAt, folderAt, removeAt, unlessMissing } from './origin-storage';
import { OUTGOING_FOLDER, segmentsOf } from './path';
import type { Files } from './types';

function find(path: string): Promise<File | null> {
  return unlessMissing(fileAt(path).then((handle) => handle.getFile()));
}

async function existingFileAt(path: string): Promise<File> {
  const file = await find(path);
  if (!file) throw new Failure<StorageFailure>('fileMissing');
  return file;
}

export const files: Files = {
  async prepare() {
    // Firefox asks the user, and the app must not wait for the answer.
    void navigator.storage.persist();
  },

  read: async (path) => new Uint8Array(await (await existingFileAt(path)).arrayBuffer()),

  async write(path, bytes) {
    try {
      const stream = await (await fileAt(path, { create: true })).createWritable();
      await stream.write(bytes);
      await stream.close();
    } catch (cause) {
      await removeAt(path);
      throw explainWriteError(cause);
    }
  },

  async open(path) {
    const uri = URL.createObjectURL(await existingFileAt(path));
    return { uri, release: () => URL.revokeObjectURL(uri) };
  },

  size: async (path) => (await find(path))?.size ?? null,

  remove: removeAt,

  async list(folder) {
    const directory = await unlessMissing(folderAt(segmentsOf(folder)));
    const paths = [];
    for await (const entry of directory?.values() ?? []) {
      if (entry.kind === 'file') paths.push(`${folder}/${entry.name}`);
    }
    return paths;
  },

  sweepOutgoing: () => removeAt(OUTGOING_FOLDER),

  sweepTemporary: () => files.sweepOutgoing(),
};
