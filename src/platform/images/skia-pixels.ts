import type { SkImage } from '@shopify/react-native-skia';

import { Failure, type StorageFailure } from '@/domain/failure';
import type { GreyImage } from '@/domain/recognition';

import { skia } from '../skia';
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
  const { Skia } = await skia.load();
  const held: { dispose(): void }[] = [];
  const hold = <Native extends { dispose(): void }>(object: Native | null): Native => {
    held.unshift(required(object));
    return required(object);
  };
  try {
    const image = hold(Skia.Image.MakeImageFromEncoded(hold(Skia.Data.fromBytes(encoded))));
    const surface = hold(Skia.Surface.Make(image.width(), image.height()));
    surface.getCanvas().clear(Skia.Color('white'));
    surface.getCanvas().drawImage(image, 0, 0);
    return task(hold(surface.makeImageSnapshot()));
  } finally {
    for (const object of held) object.dispose();
  }
}

/** Skia answers null where it fails, whatever its types say. */
function required<Value>(value: Value | null): Value {
  if (!value) throw new Failure<StorageFailure>('imageUnreadable');
  return value;
}
