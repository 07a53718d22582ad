import type { Rect, Size, Turn } from '@/domain/geometry';
import type { GreyImage } from '@/domain/recognition';

export interface Jpeg extends Size {
  bytes: Uint8Array<ArrayBuffer>;
}

export interface ImageEdit {
  turn?: Turn;
  /** In fractions of the turned image. */
  crop?: Rect;
}

export interface Encoding {
  /** Larger images are scaled down to this many pixels, or up to three times as many if they are long. */
  maxPixels: number;
  /** From 0 to 1. */
  quality: number;
}

/** Both calls apply the file's EXIF orientation, and fail with `imageUnreadable` on anything but an image. */
export interface Images {
  /** Encodes the pixels anew, so no metadata carries over. */
  toJpeg(uri: string, options: Encoding & ImageEdit): Promise<Jpeg>;
  toGrey(uri: string, maxPixels: number): Promise<GreyImage>;
}
