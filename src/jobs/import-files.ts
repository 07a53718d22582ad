import pLimit from 'p-limit';

import { Failure } from '@/domain/failure';
import type { Platform } from '@/platform';
import type { Jpeg } from '@/platform/images/types';
import type { PickedFile } from '@/platform/picker/types';

import { checkImageFile } from './check-image-file';
import { forEachPdfPage, isPdf } from './import-pdf';
import { prepareImage } from './scan';

export const MAX_FILES = 200;
/** Photos are decoded this far ahead of the one that is being stored. */
const AHEAD = 3;

/** A file that was left out, and the code of the failure that says why. */
export interface Refusal {
  file: PickedFile;
  code: string;
}

export type PageSource = 'photo' | 'startOfPdf' | 'restOfPdf';

export interface ImportTarget {
  signal: AbortSignal;
  /** Resolves to the page's id. */
  addPage(image: Jpeg, source: PageSource): Promise<string>;
  /** Takes back the pages that were added last. */
  takeBack(ids: readonly string[]): Promise<void>;
  /** In files, of which one may be partly done. */
  onProgress(done: number): void;
}

/** Hands over the files' pages in order. A file goes in whole or not at all, and the rest go on without it. */
export async function importFiles(
  platform: Platform,
  files: readonly PickedFile[],
  { signal, addPage, takeBack, onProgress }: ImportTarget,
): Promise<Refusal[]> {
  const addPdf = async (file: PickedFile, index: number): Promise<void> => {
    const ids: string[] = [];
    try {
      await forEachPdfPage(platform.pdf, file, signal, async (image, done) => {
        ids.push(await addPage(image, ids.length === 0 ? 'startOfPdf' : 'restOfPdf'));
        onProgress(index + done);
      });
    } catch (error) {
      if (ids.length > 0) await takeBack(ids);
      throw error;
    }
  };

  const refusals: Refusal[] = [];
  const add = async (file: PickedFile, index: number, decoding: Promise<Jpeg | null>): Promise<void> => {
    if (signal.aborted) return;
    try {
      const photo = await decoding;
      await (photo ? addPage(photo, 'photo') : addPdf(file, index));
      file.release();
    } catch (error) {
      const code = error instanceof Failure ? (error as Failure).code : 'unexpected';
      if (!signal.aborted) refusals.push({ file, code });
    }
    onProgress(index + 1);
  };

  let added = Promise.resolve();
  await pLimit(AHEAD).map(files, (file, index) => {
    if (signal.aborted) return;
    const decoding = decodeUnlessPdf(platform, file);
    added = Promise.allSettled([added, decoding]).then(() => add(file, index, decoding));
    return added;
  });
  return refusals;
}

async function decodeUnlessPdf(platform: Platform, file: PickedFile): Promise<Jpeg | null> {
  if (await isPdf(file)) return null;
  await checkImageFile(file);
  return prepareImage(platform, file.uri);
}
