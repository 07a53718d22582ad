import type { Size } from '@/domain/geometry';
import { turnSize } from '@/domain/orientation';

import { cropInPixels } from './pixels';
import type { ImageEdit } from './types';

/** Decodes an image for the length of a task. The browser applies its EXIF orientation. */
export async function withBitmap<Result>(
  uri: string,
  task: (bitmap: ImageBitmap) => Result | Promise<Result>,
): Promise<Result> {
  const response = await fetch(uri);
  const bitmap = await decode(await response.blob());
  try {
    return await task(bitmap);
  } finally {
    bitmap.close();
  }
}

/** Of the browsers only Safari decodes HEIC, in which iPhones save their photos. */
function decode(file: Blob): Promise<ImageBitmap> {
  return createImageBitmap(file).catch(async () => {
    const { default: decodeHeic } = await import('heic-decode');
    const { data, width } = await decodeHeic({ buffer: new Uint8Array(await file.arrayBuffer()) });
    return createImageBitmap(new ImageData(data as ImageDataArray, width));
  });
}

/** A white canvas of the given size, filled with the edited bitmap. */
export function drawBitmap(
  bitmap: ImageBitmap,
  { width, height }: Size,
  { turn = 0, crop }: ImageEdit = {},
): OffscreenCanvasRenderingContext2D {
  const context = new OffscreenCanvas(width, height).getContext('2d', { willReadFrequently: true });
  if (!context) throw new Error('The browser gave no canvas');
  context.fillStyle = 'white';
  context.fillRect(0, 0, width, height);

  const turned = turnSize(bitmap, turn);
  const kept = cropInPixels(turned, crop);
  // Plain bilinear scaling is several times quicker, and skips no pixel down to half size.
  context.imageSmoothingQuality = width * 2 < kept.width ? 'medium' : 'low';
  context.scale(width / kept.width, height / kept.height);
  context.translate(turned.width / 2 - kept.x, turned.height / 2 - kept.y);
  context.rotate((turn * Math.PI) / 180);
  context.drawImage(bitmap, -bitmap.width / 2, -bitmap.height / 2);
  return context;
}
