import { fileNameOf, pagesOf, type Claim } from '@/domain/report/claim';
import { coverPages } from '@/domain/report/cover/cover';
import type { CoverWords } from '@/domain/report/cover/words';
import { roomForImages } from '@/domain/report/file-size';
import { LOWEST_LEGIBLE } from '@/domain/report/grades';
import { loadPdfLib } from '@/platform/printer/pdf-lib';
import type { Printer } from '@/platform/printer/types';
import type { OutgoingFile, Sharing } from '@/platform/sharing/types';

import type { ImageServices } from './encode-pages';
import { writePdf, type PdfProgress } from './write-pdf';

export interface ClaimServices extends ImageServices {
  printer: Printer;
  sharing: Sharing;
}

export interface ClaimOptions extends PdfProgress {
  words: CoverWords;
  /** In bytes. */
  limit: number;
}

/** Makes a claim's PDF. It is over the limit only if every page is at the lowest legible grade. */
export async function writeClaim(
  services: ClaimServices,
  claim: Claim,
  { words, limit, signal, onPage }: ClaimOptions,
): Promise<OutgoingFile> {
  const cover = printCover(services.printer, claim, words);
  // A failure is met when the cover is needed.
  cover.catch(() => {});

  let couldBeSmaller = false;
  const write = (room: number): Promise<OutgoingFile> =>
    services.sharing.write(fileNameOf(claim, words.fileTitle), 'application/pdf', (append) =>
      writePdf(services, { cover, pages: pagesOf(claim), room }, append, {
        signal,
        onPage(page) {
          couldBeSmaller ||= page.grade !== LOWEST_LEGIBLE;
          onPage?.(page);
        },
      }),
    );

  const file = await write(roomForImages(claim, limit));
  if (file.size <= limit || !couldBeSmaller) return file;
  await file.discard();
  return write(0);
}

/** A phone's printer lets a page that came out too long run on to another sheet, which moves every page number. */
async function printCover(printer: Printer, claim: Claim, words: CoverWords): Promise<Uint8Array> {
  const pages = coverPages(claim, words);
  const printed = await printer.toPdf(pages.join(''));
  const { PDFDocument } = await loadPdfLib();
  const sheets = (await PDFDocument.load(printed)).getPageCount();
  return sheets === pages.length ? printed : printer.toPdf(coverPages(claim, words, sheets).join(''));
}
