import { PDFDocument, PDFName, PDFRawStream } from '@cantoo/pdf-lib';

/** Every JPEG in a PDF, whether or not a page shows it. */
export async function jpegsIn(pdf: Uint8Array): Promise<Uint8Array[]> {
  const { context } = await PDFDocument.load(pdf);
  return context
    .enumerateIndirectObjects()
    .flatMap(([, object]) =>
      object instanceof PDFRawStream && object.dict.get(PDFName.of('Filter')) === PDFName.of('DCTDecode')
        ? [object.contents]
        : [],
    );
}
