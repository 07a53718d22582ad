import pLimit from 'p-limit';

import { Failure } from '@/domain/failure';
import type { Platform } from '@/platform';
import type { Jpeg } from '@/platform/images/types';
import type { PickedFile } from '@/platform/picker/types';

import { checkImageFile } from './check-image-file';
import { prepareImage } from './scan';

export const MAX_FILES = 200;
/** Photos are decoded this far ahead of the one that is being stored. */
const AHEAD = 3;

/** A file that was left out, and the code of the failure that says why. */
export interface Refusal {
  file: PickedFile;
  code: string;
}

export interface ImportTarget {
  signal: AbortSignal;
  addPage(image: Jpeg): Promise<string>;
  /** In files, of which one may be partly done. */
  onProgress(done: number): void;
}

/** Hands over the files' pages in order. A file that fails does not stop the rest. */
export async function importFiles(
  platform: Platform,
  files: readonly PickedFile[],
  target: ImportTarget,
): Promise<Refusal[]> {
  const refusals: Refusal[] = [];
  const store = async (file: PickedFile, index: number, preparing: Promise<Jpeg>): Promise<void> => {
    if (target.signal.aborted) return;
    try {
      await target.addPage(await preparing);
      file.release();
    } catch (error) {
      refusals.push({ file, code: error instanceof Failure ? (error as Failure).code : 'unexpected' });
    }
    target.onProgress(index + 1);
  };

  let stored = Promise.resolve();
  await pLimit(AHEAD).map(files, (file, index) => {
    if (target.signal.aborted) return;
    const preparing = preparePhoto(platform, file);
    stored = Promise.allSettled([stored, preparing]).then(() => store(file, index, preparing));
    return stored;
  });
  return refusals;
}

export async function preparePhoto(platform: Platform, file: PickedFile): Promise<Jpeg> {
  await checkImageFile(file);
  return prepareImage(platform, file.uri);
}
