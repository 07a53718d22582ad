import type { Point, Rect, Size } from '../geometry';
import type { Reading } from '../reading/reading';

/** A place that holds, or may hold, a resident registration number. */
export interface IdRegion extends Rect {
  /** The number itself, the cell beside its label where it could not be read, or a 2D code. */
  kind: 'number' | 'cell' | 'code';
  /** The user said that there is no ID number here. */
  dismissed: boolean;
}

/** A line of opaque paint with round ends. Its width is a fraction of the image's width. */
export interface MaskStroke {
  points: readonly Point[];
  width: number;
}

/**
 * One stored image, with what was read on it and painted over it. It belongs to the draft or the document
 * with the same id. Paths are relative to the app's storage.
 */
export interface Page extends Size {
  id: string;
  originalPath: string;
  /** The copy with the strokes burnt in. Null while there are none. */
  maskedPath: string | null;
  /** A small copy of the masked image, or of the original while there is none. */
  thumbnailPath: string;
  strokes: readonly MaskStroke[];
  idRegions: readonly IdRegion[];
  /** The user has looked the page over for numbers that were not found. */
  checkedByEye: boolean;
  /** Null until the page has been read. */
  reading: Reading | null;
  imageHash: string | null;
}

/** What was read on a page and painted over it. */
export type PageFacts = Partial<
  Pick<Page, 'reading' | 'idRegions' | 'imageHash' | 'strokes' | 'checkedByEye'>
>;

export const UNREAD: Required<PageFacts> = {
  reading: null,
  idRegions: [],
  imageHash: null,
  strokes: [],
  checkedByEye: false,
};

declare const isSafeToExport: unique symbol;

/** A page's image with all its paint on. Only the pages store makes one, so an original cannot pass for it. */
export interface ImageToExport extends Size {
  path: string;
  [isSafeToExport]: true;
}
