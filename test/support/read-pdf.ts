import { decodePDFRawStream, PDFDocument, PDFName } from '@cantoo/pdf-lib';

/** Where an image is drawn, in points from the page's bottom left: pdf-lib moves, then scales, a unit square. */
function placeIn(content) {
  const matrices = [...content.matchAll(/^(.+) cm$/gm)].map(([, numbers]) => numbers.split(' ').map(Number));
  return matrices.reduce(
    ({ x, y, width, height }, [a, , , d, e, f]) => ({
      x: x + e * width,
      y: y + f * height,
      width: width * a,
      height: height * d,
    }),
    { x: 0, y: 0, width: 1, height: 1 },
  );
}

/**
 * `pages` holds `{ width, height, jpeg, place, texts }` for each page, the cover's too. `jpegs` holds every JPEG
 * in the file, whether or not a page shows it.
 */
export async function readPdf(bytes) {
  const pdf = await PDFDocument.load(new Uint8Array(bytes), {
    updateMetadata: false,
    throwOnInvalidObject: true,
  });
  const { context } = pdf;
  const jpegsAmong = (objects) =>
    objects
      .filter(
        (object) => object.contents && object.dict.get(PDFName.of('Filter')) === PDFName.of('DCTDecode'),
      )
      .map(({ contents }) => Buffer.from(contents));

  const pages = pdf.getPages().map((page) => {
    const { Contents, XObject } = page.node.normalizedEntries();
    const streams = (Contents?.asArray() ?? [])
      .map((ref) => context.lookup(ref))
      .filter(({ contents }) => contents);
    const content = streams.map((stream) => Buffer.from(decodePDFRawStream(stream).decode())).join('\n');
    return {
      ...page.getSize(),
      jpeg: jpegsAmong(XObject.values().map((ref) => context.lookup(ref)))[0],
      place: placeIn(content),
      texts: [...content.matchAll(/<(\w*)> Tj/g)].map(([, hex]) => Buffer.from(hex, 'hex').toString()),
    };
  });
  return { pages, jpegs: jpegsAmong(context.enumerateIndirectObjects().map(([, object]) => object)) };
}
