import type { PDFDocument, PDFImage, PDFObject, PDFRef } from '@cantoo/pdf-lib';

import { sortBy } from '@/domain/collections';
import type { PdfLib } from '@/platform/printer/pdf-lib';
import type { Append } from '@/platform/sharing/types';

const MOST_PENDING = 1000;

/**
 * Writes a pdf-lib document out while it is being built, and lets go of each image as soon as it is written.
 * The library's own `save` holds every image twice, and copies each one byte by byte.
 */
export class PdfStream {
  private readonly offsets = new Map<PDFRef, number>();
  /** Small pieces wait here, so that the file gets few writes. */
  private readonly pending: (string | Uint8Array)[] = [];
  private length = 0;

  constructor(
    private readonly library: PdfLib,
    private readonly document: PDFDocument,
    private readonly append: Append,
  ) {
    this.add(bytesOf(document.context.header), '\n');
  }

  async embedJpeg(jpeg: Uint8Array<ArrayBuffer>): Promise<PDFImage> {
    const { context } = this.document;
    const image = await this.document.embedJpg(jpeg);
    await image.embed();
    const stream = context.lookup(image.ref, this.library.PDFStream);
    stream.updateDict();
    context.delete(image.ref);

    this.begin(image.ref);
    this.add(bytesOf(stream.dict), '\nstream\n');
    await this.flush();
    await this.append(jpeg);
    this.length += jpeg.length;
    this.add('\nendstream\nendobj\n');
    return image;
  }

  /** Writes all that is not an image, and the table of where each object is. */
  async end(): Promise<void> {
    const { context } = this.document;
    const { PDFCrossRefSection, PDFTrailer, PDFTrailerDict } = this.library;
    await this.document.flush();
    for (const [ref, object] of context.enumerateIndirectObjects()) {
      this.begin(ref);
      this.add(bytesOf(object), '\nendobj\n');
      if (this.pending.length > MOST_PENDING) await this.flush();
    }

    const table = PDFCrossRefSection.create();
    for (const [ref, offset] of sortBy(this.offsets, ([{ objectNumber }]) => objectNumber))
      table.addEntry(ref, offset);
    const trailer = PDFTrailerDict.of(
      context.obj({ Size: context.largestObjectNumber + 1, Root: context.trailerInfo.Root }),
    );
    this.add(
      bytesOf(table),
      bytesOf(trailer),
      '\n',
      bytesOf(PDFTrailer.forLastCrossRefSectionOffset(this.length)),
    );
    await this.flush();
  }

  private begin(ref: PDFRef): void {
    this.offsets.set(ref, this.length);
    this.add(`${ref.objectNumber} ${ref.generationNumber} obj\n`);
  }

  /** Text is ASCII, so its length is its size. */
  private add(...pieces: (string | Uint8Array)[]): void {
    this.pending.push(...pieces);
    for (const { length } of pieces) this.length += length;
  }

  private flush(): Promise<void> {
    return this.append(new Uint8Array(this.library.mergeIntoTypedArray(...this.pending.splice(0))));
  }
}

function bytesOf(part: Pick<PDFObject, 'sizeInBytes' | 'copyBytesInto'>): Uint8Array {
  const bytes = new Uint8Array(part.sizeInBytes());
  part.copyBytesInto(bytes, 0);
  return bytes;
}
