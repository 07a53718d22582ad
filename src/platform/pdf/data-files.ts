/* eslint-disable @typescript-eslint/no-require-imports, @typescript-eslint/no-unsafe-return -- Metro bundles the assets that are required by name. */
import { Asset } from 'expo-asset';

/**
 * What pdf.js asks for as it meets the need: Korean character maps, without which a page's text is left out,
 * the decoders for scanned pages, and the fonts of tick marks.
 */
const DATA_FILES: Record<string, () => unknown> = {
  'Adobe-Korea1-0.bcmap': () => require('pdfjs-dist/cmaps/Adobe-Korea1-0.bcmap'),
  'Adobe-Korea1-1.bcmap': () => require('pdfjs-dist/cmaps/Adobe-Korea1-1.bcmap'),
  'Adobe-Korea1-2.bcmap': () => require('pdfjs-dist/cmaps/Adobe-Korea1-2.bcmap'),
  'Adobe-Korea1-UCS2.bcmap': () => require('pdfjs-dist/cmaps/Adobe-Korea1-UCS2.bcmap'),
  'KSC-EUC-H.bcmap': () => require('pdfjs-dist/cmaps/KSC-EUC-H.bcmap'),
  'KSC-EUC-V.bcmap': () => require('pdfjs-dist/cmaps/KSC-EUC-V.bcmap'),
  'KSC-H.bcmap': () => require('pdfjs-dist/cmaps/KSC-H.bcmap'),
  'KSC-Johab-H.bcmap': () => require('pdfjs-dist/cmaps/KSC-Johab-H.bcmap'),
  'KSC-Johab-V.bcmap': () => require('pdfjs-dist/cmaps/KSC-Johab-V.bcmap'),
  'KSC-V.bcmap': () => require('pdfjs-dist/cmaps/KSC-V.bcmap'),
  'KSCms-UHC-H.bcmap': () => require('pdfjs-dist/cmaps/KSCms-UHC-H.bcmap'),
  'KSCms-UHC-HW-H.bcmap': () => require('pdfjs-dist/cmaps/KSCms-UHC-HW-H.bcmap'),
  'KSCms-UHC-HW-V.bcmap': () => require('pdfjs-dist/cmaps/KSCms-UHC-HW-V.bcmap'),
  'KSCms-UHC-V.bcmap': () => require('pdfjs-dist/cmaps/KSCms-UHC-V.bcmap'),
  'KSCpc-EUC-H.bcmap': () => require('pdfjs-dist/cmaps/KSCpc-EUC-H.bcmap'),
  'KSCpc-EUC-V.bcmap': () => require('pdfjs-dist/cmaps/KSCpc-EUC-V.bcmap'),
  'UniKS-UCS2-H.bcmap': () => require('pdfjs-dist/cmaps/UniKS-UCS2-H.bcmap'),
  'UniKS-UCS2-V.bcmap': () => require('pdfjs-dist/cmaps/UniKS-UCS2-V.bcmap'),
  'UniKS-UTF16-H.bcmap': () => require('pdfjs-dist/cmaps/UniKS-UTF16-H.bcmap'),
  'UniKS-UTF16-V.bcmap': () => require('pdfjs-dist/cmaps/UniKS-UTF16-V.bcmap'),
  'UniKS-UTF32-H.bcmap': () => require('pdfjs-dist/cmaps/UniKS-UTF32-H.bcmap'),
  'UniKS-UTF32-V.bcmap': () => require('pdfjs-dist/cmaps/UniKS-UTF32-V.bcmap'),
  'UniKS-UTF8-H.bcmap': () => require('pdfjs-dist/cmaps/UniKS-UTF8-H.bcmap'),
  'UniKS-UTF8-V.bcmap': () => require('pdfjs-dist/cmaps/UniKS-UTF8-V.bcmap'),
  'FoxitDingbats.pfb': () => require('pdfjs-dist/standard_fonts/FoxitDingbats.pfb'),
  'FoxitSymbol.pfb': () => require('pdfjs-dist/standard_fonts/FoxitSymbol.pfb'),
  'jbig2.wasm': () => require('pdfjs-dist/wasm/jbig2.wasm'),
  'openjpeg.wasm': () => require('pdfjs-dist/wasm/openjpeg.wasm'),
};

/** Throws for a file that is not bundled, and pdf.js goes on without it. */
export function dataFile(name: string): Asset {
  if (!Object.hasOwn(DATA_FILES, name)) throw new Error('pdf.js asked for a file that is not bundled');
  return Asset.fromModule(DATA_FILES[name]?.() as number | string);
}
