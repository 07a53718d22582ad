import type { PDFDocument, PDFFont, PDFImage, PDFPage } from '@cantoo/pdf-lib';

import { Failure, type StorageFailure } from '@/domain/failure';
import { caseStamp, FOOTER, layOutPage, pageStamp } from '@/domain/report/page-layout';
import { loadPdfLib } from '@/platform/printer/pdf-lib';
import type { Append } from '@/platform/sharing/types';

import { encodePages, type EncodedPage, type ImageServices, type PdfPage } from './encode-pages';
import { PdfStream } from './pdf-stream';

export interface PdfContent {
  /** The printed cover. It is needed last, so it can be printed while the pages are written. */
  cover: Promise<Uint8Array>;
  pages: readonly PdfPage[];
  /** The bytes that the pages' images may take together. */
  room: number;
}

export interface PdfProgress {
  signal?: AbortSignal;
  onPage?(page: EncodedPage): void;
}

/**
 * Writes a cover and a numbered page for each image, with no metadata. An abort fails with `cancelled`. Lost
 * images fail with `imageUnreadable`, once `onPage` has heard of them all.
 */
export async function writePdf(
  services: ImageServices,
  { cover, pages, room }: PdfContent,
  append: Append,
  { signal, onPage }: PdfProgress = {},
): Promise<void> {
  const library = await loadPdfLib();
  const { PDFDocument, StandardFonts } = library;
  const pdf = await PDFDocument.create({ updateMetadata: false });
  const stream = new PdfStream(library, pdf, append);
  const added: { page: PDFPage; caseNumber: number }[] = [];

  for await (const encoded of encodePages(services, pages, room)) {
    if (signal?.aborted) throw new Failure('cancelled');
    const { jpeg, caseNumber } = encoded;
    if (jpeg) added.push({ page: addImagePage(pdf, await stream.embedJpeg(jpeg)), caseNumber });
    onPage?.(encoded);
  }
  if (added.length < pages.length) throw new Failure<StorageFailure>('imageUnreadable');

  // Only its pages are copied: the printer's own metadata names the system and the time.
  const printed = await PDFDocument.load(await cover);
  const coverPages = await pdf.copyPages(printed, printed.getPageIndices());
  coverPages.forEach((page, index) => pdf.insertPage(index, page));

  const font = pdf.embedStandardFont(StandardFonts.Helvetica);
  added.forEach(({ page, caseNumber }, index) =>
    drawFooter(
      page,
      font,
      caseStamp(caseNumber),
      pageStamp(coverPages.length + index + 1, pdf.getPageCount()),
    ),
  );
  await stream.end();
}

function addImagePage(pdf: PDFDocument, image: PDFImage): PDFPage {
  const { page: size, image: place } = layOutPage(image);
  const page = pdf.addPage([size.width, size.height]);
  page.drawImage(image, { ...place, y: size.height - place.y - place.height });
  return page;
}

function drawFooter(page: PDFPage, font: PDFFont, left: string, centre: string): void {
  const line = { font, size: FOOTER.fontSize, y: FOOTER.baseline };
  page.drawText(left, { ...line, x: FOOTER.side });
  page.drawText(centre, { ...line, x: (page.getWidth() - font.widthOfTextAtSize(centre, line.size)) / 2 });
}
