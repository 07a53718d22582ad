import { Failure } from '@/domain/failure';
import type { Jpeg } from '@/platform/images/types';
import type { Pdf, PdfFailure } from '@/platform/pdf/types';
import type { PickedFile } from '@/platform/picker/types';

import { MAX_FILE_BYTES, type ImageFileFailure } from './check-image-file';

export const MAX_PDF_PAGES = 100;

/** About 200 dots an inch on an A4 sheet. A drawn page is sharper than a photo, so it needs fewer. */
const DRAWN = { maxPixels: 4_000_000, quality: 0.85 };
/** Issuers put headers before a PDF's first mark, and time stamps after its last. */
const MARGIN_BYTES = { start: 1024, end: 65_536 };

async function holds(file: PickedFile, mark: string, offset: number, length: number): Promise<boolean> {
  const bytes = await file.read(Math.max(0, offset), length);
  return Array.from(bytes, (byte) => String.fromCharCode(byte))
    .join('')
    .includes(mark);
}

export async function isPdf(file: PickedFile): Promise<boolean> {
  return file.size > 0 && holds(file, '%PDF-', 0, MARGIN_BYTES.start);
}

/** Draws a PDF's pages one at a time. `take` also gets how much of the file is done, from 0 to 1. */
export async function forEachPdfPage(
  pdf: Pdf,
  file: PickedFile,
  signal: AbortSignal,
  take: (image: Jpeg, done: number) => Promise<void>,
): Promise<void> {
  if (file.size > MAX_FILE_BYTES) throw new Failure<ImageFileFailure>('fileTooLarge');
  // pdf.js would draw what there is of a cut file, and say nothing of the rest.
  if (!(await holds(file, '%%EOF', file.size - MARGIN_BYTES.end, MARGIN_BYTES.end)))
    throw new Failure<PdfFailure>('pdfDamaged');

  const opened = pdf.open(file);
  // A file that never finishes drawing must not hold up a cancel.
  const cancelled = new Promise<never>((_, reject) => {
    const cancel = (): void => reject(new Failure('cancelled'));
    if (signal.aborted) cancel();
    signal.addEventListener('abort', cancel);
  });
  try {
    const count = await Promise.race([cancelled, opened.countPages()]);
    if (count === 0) throw new Failure<PdfFailure>('pdfDamaged');
    if (count > MAX_PDF_PAGES) throw new Failure('pdfTooLong');
    for (let number = 1; number <= count; number++) {
      await take(await Promise.race([cancelled, opened.drawPage(number, DRAWN)]), number / count);
    }
  } finally {
    opened.close();
  }
}
