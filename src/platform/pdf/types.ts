import type { ComponentType } from 'react';

import type { Encoding, Jpeg } from '../images/types';
import type { PickedFile } from '../picker/types';

export type PdfFailure = 'pdfLocked' | 'pdfDamaged';

/** Ask it one thing at a time, the count first. */
export interface OpenPdf {
  countPages(): Promise<number>;
  /** A page, numbered from 1, on white and as large as the encoding allows. */
  drawPage(number: number, encoding: Encoding): Promise<Jpeg>;
  /** Frees its memory. What is still awaited may never settle. */
  close(): void;
}

export interface Pdf {
  open(file: Pick<PickedFile, 'size' | 'read'>): OpenPdf;
  /** Draws nothing that can be seen, and must be mounted for as long as the app runs. */
  Host: ComponentType;
}
