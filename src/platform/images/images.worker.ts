import { expose } from 'comlink';

import { shrinkToFit } from '@/domain/image-size';
import { turnSize } from '@/domain/orientation';

import { drawBitmap, withBitmap } from './draw-bitmap';
import { cropInPixels, greyOf } from './pixels';
import type { Images } from './types';

expose({
  toJpeg: (uri, { maxPixels, quality, turn = 0, crop }) =>
    withBitmap(uri, async (bitmap) => {
      const size = shrinkToFit(cropInPixels(turnSize(bitmap, turn), crop), maxPixels);
      const { canvas } = drawBitmap(bitmap, size, { turn, crop });
      const jpeg = await canvas.convertToBlob({ type: 'image/jpeg', quality });
      return { ...size, bytes: new Uint8Array(await jpeg.arrayBuffer()) };
    }),

  toGrey: (uri, maxPixels) =>
    withBitmap(uri, (bitmap) => {
      const size = shrinkToFit(bitmap, maxPixels);
      return greyOf(drawBitmap(bitmap, size).getImageData(0, 0, size.width, size.height).data, size);
    }),
} satisfies Images);
