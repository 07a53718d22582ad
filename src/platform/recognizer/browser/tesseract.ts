import { createWorker, OEM, PSM, type Page, type Worker, type WorkerOptions } from 'tesseract.js';

import type { GreyImage } from '@/domain/recognition';

import type { Glyph } from './glyphs';
import type { Models } from './models';

export type Tesseract = Pick<Models, 'readHangul'>;

export async function loadTesseract(paths: Partial<WorkerOptions>): Promise<Tesseract> {
  // Where the model fails to load, createWorker calls its errorHandler and never settles.
  const worker = await new Promise<Worker>((resolve, reject) => {
    const options = { ...paths, cacheMethod: 'none', workerBlobURL: false, errorHandler: reject };
    createWorker('kor', OEM.LSTM_ONLY, options).then(resolve, reject);
  });
  // Lines come cut out and dark on white, so Tesseract need not look for them or try them inverted.
  await worker.setParameters({
    tessedit_pageseg_mode: PSM.RAW_LINE,
    tessedit_do_invert: '0',
    user_defined_dpi: '300',
  });
  return {
    async readHangul(line) {
      const { data } = await worker.recognize(toPgm(line) as Buffer, {}, { blocks: true });
      return glyphsOf(data);
    },
  };
}

/** The one image format that takes no time to write or to read. */
function toPgm({ pixels, width, height }: GreyImage): Uint8Array {
  const header = new TextEncoder().encode(`P5 ${width} ${height} 255\n`);
  const file = new Uint8Array(header.length + pixels.length);
  file.set(header);
  file.set(pixels, header.length);
  return file;
}

/** Tesseract takes most syllables for words of their own, so only its plain text shows the real spaces. */
function glyphsOf(page: Page): Glyph[] {
  const symbols = (page.blocks ?? [])
    .flatMap((block) => block.paragraphs)
    .flatMap((paragraph) => paragraph.lines)
    .flatMap((line) => line.words)
    .flatMap((word) => word.symbols);
  return Array.from(page.text.trim().replace(/\s+/g, ' '), (text) => ({
    text,
    confidence: text === ' ' ? 1 : toLikelihood(symbols.shift()?.confidence ?? 0),
  }));
}

/** Tesseract's percentage is 100 plus five times the logarithm of the likelihood, rounded down. */
function toLikelihood(percent: number): number {
  return Math.min(1, Math.exp((percent - 99) / 5));
}
