import { mkdir } from '@dr.pogodin/react-native-fs';
import { Directory, File, Paths } from 'expo-file-system';
import { Image } from 'expo-image';

import { Failure, type StorageFailure } from '@/domain/failure';

import { IMAGES_FOLDER, OUTGOING_FOLDER, segmentsOf } from './path';
import { temporaryFolders } from './temporary';
import type { Files } from './types';
import { appendBytes, explainWriteError } from './write-file';

const DATA_FOLDERS = [IMAGES_FOLDER, 'SQLite'];

function fileAt(path: string): File {
  return new File(Paths.document, ...segmentsOf(path));
}

function existingFileAt(path: string): File {
  const file = fileAt(path);
  if (!file.exists) throw new Failure<StorageFailure>('fileMissing');
  return file;
}

/** Android ignores the option: there the manifest turns backup off. */
function makeFolderOutsideBackup(folder: Directory): Promise<void> {
  return mkdir(decodeURI(folder.uri), { NSURLIsExcludedFromBackupKey: true });
}

export const files: Files = {
  async prepare() {
    for (const name of DATA_FOLDERS) await makeFolderOutsideBackup(new Directory(Paths.document, name));
  },

  read: async (path) => existingFileAt(path).bytes(),

  async write(path, bytes) {
    const file = fileAt(path);
    try {
      if (!file.parentDirectory.exists) await makeFolderOutsideBackup(file.parentDirectory);
      file.create({ overwrite: true });
      appendBytes(file, bytes);
    } catch (cause) {
      const error = explainWriteError(cause, bytes.length);
      if (file.exists) file.delete();
      throw error;
    }
  },

  open: async (path) => ({ uri: existingFileAt(path).uri, release() {} }),

  async size(path) {
    const file = fileAt(path);
    return file.exists ? file.size : null;
  },

  async remove(path) {
    const file = fileAt(path);
    if (file.exists) file.delete();
  },

  async list(folder) {
    const directory = new Directory(Paths.document, ...segmentsOf(folder));
    if (!directory.exists) return [];
    return directory.list().flatMap((entry) => (entry instanceof File ? `${folder}/${entry.name}` : []));
  },

  async sweepOutgoing() {
    const folder = new Directory(Paths.cache, OUTGOING_FOLDER);
    if (folder.exists) folder.delete();
  },

  async sweepTemporary() {
    // Each is its own promise, so that a folder that cannot be deleted does not spare the others.
    await Promise.all([
      ...temporaryFolders().map(async (folder) => folder.exists && folder.delete()),
      Image.clearDiskCache(),
      Image.clearMemoryCache(),
    ]);
  },
};
