import { fromByteArray, toByteArray } from 'base64-js';

import { isFailure } from '@/domain/failure';
import type { Size } from '@/domain/geometry';

import type { Encoding } from '../images/types';
import type { openWithPdfJs } from './pdf-js';
import type { PdfFailure } from './types';

export type Order = Encoding & { number: number };

export type Result = { pageCount: number } | (Size & { jpeg: string }) | { failure: PdfFailure };

/** What the phone's web view can call in the app. Only JSON crosses, so bytes go as base64. */
export interface Bridge {
  size: number;
  readPiece(offset: number): Promise<string>;
  readData(name: string): Promise<string>;
  /** Resolves when the app wants the next page. */
  deliver(result: Result): Promise<Order>;
}

/** The web view's side. It runs until the app unmounts the view. */
export async function serveOrders(bridge: Bridge, open: typeof openWithPdfJs): Promise<void> {
  try {
    const data = new Uint8Array(bridge.size);
    for (let offset = 0; offset < data.length;) {
      const piece = toByteArray(await bridge.readPiece(offset));
      if (piece.length === 0) throw new Error('The file has shrunk');
      data.set(piece, offset);
      offset += piece.length;
    }
    const pdf = open(data, { readData: async (name) => toByteArray(await bridge.readData(name)) });
    let order = await bridge.deliver({ pageCount: await pdf.countPages() });
    for (;;) {
      const { bytes, ...size } = await pdf.drawPage(order.number, order);
      order = await bridge.deliver({ ...size, jpeg: fromByteArray(bytes) });
    }
  } catch (error) {
    await bridge.deliver({ failure: isFailure(error, 'pdfLocked') ? 'pdfLocked' : 'pdfDamaged' });
  }
}
