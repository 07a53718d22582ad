import type { PickedFile } from '../picker/types';
import { dataFile } from './data-files';
import { GlobalWorkerOptions, openWithPdfJs } from './pdf-js';
import type { OpenPdf } from './types';

const OWN_FONT = '"Pretendard Variable"';

// The web build puts it there.
GlobalWorkerOptions.workerSrc = '/pdf.worker.js';

async function readData(name: string): Promise<Uint8Array> {
  const response = await fetch(dataFile(name).uri);
  return new Uint8Array(await response.arrayBuffer());
}

/** Many PDFs only name their Korean font. On a computer that has none, their text would be drawn as boxes. */
function fallBackOnOwnFont(canvas: HTMLCanvasElement): void {
  const context = canvas.getContext('2d', { alpha: false, willReadFrequently: true });
  Object.defineProperty(context, 'font', {
    get: () => Reflect.get(CanvasRenderingContext2D.prototype, 'font', context),
    set: (font: string) =>
      Reflect.set(CanvasRenderingContext2D.prototype, 'font', `${font}, ${OWN_FONT}`, context),
  });
}

export async function openInBrowser(file: Pick<PickedFile, 'size' | 'read'>): Promise<OpenPdf> {
  // A canvas does not wait for a font, and this one comes in pieces.
  await Promise.allSettled(Array.from(document.fonts, (piece) => piece.load()));
  return openWithPdfJs(await file.read(0, file.size), { readData, beforeDrawing: fallBackOnOwnFont });
}
