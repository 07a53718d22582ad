import { File } from 'expo-file-system';
import { printToFileAsync } from 'expo-print';

import { Failure } from '@/domain/failure';
import { A4_POINTS } from '@/domain/report/page-layout';

import { discardTemporary } from '../files/temporary';
import { explainWriteError } from '../files/write-file';
import { onPaper } from './paper';
import type { Printer, PrinterFailure } from './types';

/** Neither system answers if its web view dies while printing. */
const TIMEOUT_MS = 30_000;

async function print(html: string): Promise<Uint8Array<ArrayBuffer>> {
  // Without a zoom, Android prints at the phone's text size, and the cover's rows outgrow their pages.
  const { uri } = await printToFileAsync({ html: onPaper(html), ...A4_POINTS, textZoom: 100 });
  try {
    return await new File(uri).bytes();
  } finally {
    discardTemporary(uri);
  }
}

export const printer: Printer = {
  toPdf: (html) =>
    new Promise((resolve, reject) => {
      const fail = (cause?: unknown): void =>
        reject(explainWriteError(new Failure<PrinterFailure>('printFailed', { cause })));
      const timer = setTimeout(fail, TIMEOUT_MS);
      void print(html)
        .then(resolve, fail)
        .finally(() => clearTimeout(timer));
    }),
};
