import { imageMeta } from 'image-meta';

export const MAX_PIXELS = 120_000_000;

export type ImageFault = 'notAnImage' | 'imageCut' | 'tooManyPixels';

/** What cameras, scanners and screenshots save. The library also knows icons, textures and drawings. */
const PHOTO_TYPES = ['jpg', 'png', 'webp', 'heic', 'avif', 'gif', 'bmp', 'tiff'];

/** What is wrong with an image file, as far as can be told without decoding it. */
export function faultOfImage(bytes: Uint8Array): ImageFault | null {
  if (isCut(bytes)) return 'imageCut';
  const { type = '', width = 0, height = 0 } = headerOf(bytes);
  if (!PHOTO_TYPES.includes(type)) return 'notAnImage';
  return width * height > MAX_PIXELS ? 'tooManyPixels' : null;
}

export function headerOf(bytes: Uint8Array): { type?: string; width?: number; height?: number } {
  try {
    return imageMeta(bytes);
  } catch {
    return {};
  }
}

/** Phones decode half a file without complaint, and half a receipt would be stored for the whole. */
function isCut(bytes: Uint8Array): boolean {
  if (holds(bytes, '\xff\xd8\xff', 0)) return lastIndexOf(bytes, '\xff\xd9') < startOfJpegScan(bytes);
  if (holds(bytes, '\x89PNG', 0)) return lastIndexOf(bytes, 'IEND') < 0;
  if (holds(bytes, 'WEBP', 8)) return bigEndian([...bytes.subarray(4, 8)].reverse()) + 8 > bytes.length;
  return holds(bytes, 'ftyp', 4) && endOfHeifData(bytes) > bytes.length;
}

/** The segments before it may hold a thumbnail, with an end marker of its own. */
function startOfJpegScan(bytes: Uint8Array): number {
  let at = 2;
  while (bytes[at] === 0xff && bytes[at + 1] !== 0xda) {
    at += bytes[at + 1] === 0xff ? 1 : 2 + bigEndian(bytes.subarray(at + 2, at + 4));
  }
  return at;
}

/** Each box starts with its length and its name. A length of 1 says that a longer one follows, and 0 "the rest". */
function endOfHeifData(bytes: Uint8Array): number {
  for (let at = 0; at + 8 <= bytes.length;) {
    const stated = bigEndian(bytes.subarray(at, at + 4));
    const length = stated === 1 ? Math.max(16, bigEndian(bytes.subarray(at + 8, at + 16))) : stated;
    if (length === 0 || holds(bytes, 'mdat', at + 4)) return at + length;
    at += length;
  }
  return Infinity;
}

function holds(bytes: Uint8Array, mark: string, at: number): boolean {
  return [...mark].every((character, index) => bytes[at + index] === character.charCodeAt(0));
}

/** Not only at the very end: a motion photo has a video after its image. */
function lastIndexOf(bytes: Uint8Array, mark: string): number {
  let at = bytes.length;
  do at = bytes.subarray(0, at).lastIndexOf(mark.charCodeAt(0));
  while (at >= 0 && !holds(bytes, mark, at));
  return at;
}

function bigEndian(bytes: Iterable<number>): number {
  return [...bytes].reduce((value, byte) => value * 256 + byte, 0);
}
