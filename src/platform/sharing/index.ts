import { File, Paths } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';

import { Failure } from '@/domain/failure';

import { cryptography } from '../crypto';
import { OUTGOING_FOLDER } from '../files/path';
import { discardTemporary } from '../files/temporary';
import { appendBytes, explainWriteError } from '../files/write-file';
import { withSystemScreen } from '../lock/system-screens';
import { safeFileName } from './safe-name';
import type { Sharing, SharingFailure } from './types';

async function takingSpace(size: number, change: () => void): Promise<void> {
  try {
    change();
  } catch (cause) {
    throw explainWriteError(cause, size);
  }
}

async function share({ uri }: File, mimeType: string, dialogTitle: string): Promise<void> {
  try {
    await withSystemScreen(() => shareAsync(uri, { mimeType, dialogTitle }));
  } catch (cause) {
    throw new Failure<SharingFailure>('shareFailed', { cause });
  }
}

export const sharing: Sharing = {
  async write(name, mimeType, fill) {
    // A folder each, so that a second file of the same name cannot replace one that is still being sent.
    const file = new File(Paths.cache, OUTGOING_FOLDER, cryptography.randomId(), safeFileName(name));
    const discard = async (): Promise<void> => discardTemporary(file.uri);
    try {
      await takingSpace(0, () => file.create({ intermediates: true }));
      await fill((bytes) => takingSpace(bytes.length, () => appendBytes(file, bytes)));
    } catch (error) {
      await discard();
      throw error;
    }
    return { name: file.name, size: file.size, share: (title) => share(file, mimeType, title), discard };
  },
};
