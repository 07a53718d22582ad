import { Failure } from '@/domain/failure';
import { faultOfImage, type ImageFault } from '@/domain/image-file';
import type { PickedFile } from '@/platform/picker/types';

export const MAX_FILE_BYTES = 60 * 2 ** 20;

export type ImageFileFailure = 'fileEmpty' | 'fileTooLarge' | ImageFault;

/** Refuses a file that cannot become a page, by its content and before any of it is decoded. */
export async function checkImageFile(file: Pick<PickedFile, 'size' | 'read'>): Promise<void> {
  if (file.size === 0) throw new Failure<ImageFileFailure>('fileEmpty');
  if (file.size > MAX_FILE_BYTES) throw new Failure<ImageFileFailure>('fileTooLarge');
  const fault = faultOfImage(await file.read(0, file.size));
  if (fault) throw new Failure<ImageFileFailure>(fault);
}
