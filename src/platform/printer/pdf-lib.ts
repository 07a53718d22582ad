export type PdfLib = typeof import('@cantoo/pdf-lib');

/**
 * The only way to pdf-lib. The bundler moves whatever two lazy modules both import into the script that the
 * browser loads first.
 */
export function loadPdfLib(): Promise<PdfLib> {
  return import('@cantoo/pdf-lib');
}
