// The legacy build is the one that runs in Safari 16 and in Android web views that are not the newest.
import { getDocument, GlobalWorkerOptions, VerbosityLevel } from 'pdfjs-dist/legacy/build/pdf.mjs';

import { Failure } from '@/domain/failure';
import { MAX_PIXELS } from '@/domain/image-file';

import type { OpenPdf, PdfFailure } from './types';

export { GlobalWorkerOptions };

/** No browser draws a longer canvas. */
const LONGEST_SIDE = 16_000;

function explain(cause: unknown): never {
  const isLocked = (cause as Error | undefined)?.name === 'PasswordException';
  throw new Failure<PdfFailure>(isLocked ? 'pdfLocked' : 'pdfDamaged', { cause });
}

interface Surroundings {
  /** Gives one of pdf.js's own files. */
  readData(name: string): Promise<Uint8Array>;
  beforeDrawing?(canvas: HTMLCanvasElement): void;
}

/** For wherever there is a DOM: the browser, or a phone's web view. */
export function openWithPdfJs(data: Uint8Array, { readData, beforeDrawing }: Surroundings): OpenPdf {
  const loading = getDocument({
    data,
    // Its warnings can quote the document.
    verbosity: VerbosityLevel.ERRORS,
    isEvalSupported: false,
    maxImageSize: MAX_PIXELS,
    BinaryDataFactory: class {
      fetch = ({ filename }: { filename: string }): Promise<Uint8Array> => readData(filename);
    },
  });

  return {
    countPages: () => loading.promise.then(({ numPages }) => numPages, explain),

    async drawPage(number, { maxPixels, quality }) {
      const canvas = document.createElement('canvas');
      try {
        const page = await (await loading.promise).getPage(number);
        const sheet = page.getViewport({ scale: 1 });
        const fitting = Math.sqrt(maxPixels / (sheet.width * sheet.height));
        const scale = Math.min(fitting, LONGEST_SIDE / Math.max(sheet.width, sheet.height));
        const viewport = page.getViewport({ scale });
        const size = { width: Math.floor(viewport.width), height: Math.floor(viewport.height) };
        beforeDrawing?.(canvas);
        // For display it would wait for animation frames, which a hidden view never gets.
        await page.render({ canvas: Object.assign(canvas, size), viewport, intent: 'print' }).promise;
        page.cleanup();

        const jpeg = await new Promise<Blob | null>((done) => canvas.toBlob(done, 'image/jpeg', quality));
        if (!jpeg) throw new Error('The page could not be encoded');
        return { ...size, bytes: new Uint8Array(await jpeg.arrayBuffer()) };
      } catch (cause) {
        return explain(cause);
      } finally {
        // Safari frees a canvas's memory only once it has no size.
        Object.assign(canvas, { width: 0, height: 0 });
      }
    },

    close: () => void loading.destroy(),
  };
}
