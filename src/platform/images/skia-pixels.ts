import type { SkCanvas, SkImage } from '@shopify/react-native-skia';

import type { GreyImage } from '@/domain/recognition';

import { skia } from '../skia';
import { redraw, required } from '../skia/redraw';
import { greyOf } from './pixels';

export async function decodeToGrey(encoded: Uint8Array): Promise<GreyImage> {
  const { AlphaType, ColorType } = await skia.load();
  return onWhite(encoded, (image) => {
    const size = { width: image.width(), height: image.height() };
    const layout = { ...size, colorType: ColorType.RGBA_8888, alphaType: AlphaType.Unpremul };
    return greyOf(required(image.readPixels(0, 0, layout)), size);
  });
}

export async function flattenToJpeg(encoded: Uint8Array, quality: number): Promise<Uint8Array<ArrayBuffer>> {
  const { ImageFormat } = await skia.load();
  return onWhite(
    encoded,
    (image) => new Uint8Array(required(image.encodeToBytes(ImageFormat.JPEG, Math.round(quality * 100)))),
  );
}

async function onWhite<Result>(encoded: Uint8Array, task: (image: SkImage) => Result): Promise<Result> {
  const library = await skia.load();
  const draw = (canvas: SkCanvas, image: SkImage): void => {
    canvas.clear(library.Skia.Color('white'));
    canvas.drawImage(image, 0, 0);
  };
  return redraw(library, encoded, draw, task);
}
