import type { SkCanvas, SkImage } from '@shopify/react-native-skia';

import { Failure, type StorageFailure } from '@/domain/failure';

import type { SkiaModule } from './types';

/** Decodes an image, has it drawn on a canvas of its own size, and reads the result before all is freed. */
export function redraw<Result>(
  { Skia }: SkiaModule,
  encoded: Uint8Array,
  draw: (canvas: SkCanvas, image: SkImage) => void,
  read: (drawn: SkImage) => Result,
): Result {
  const owned: { dispose(): void }[] = [];
  const own = <Resource extends { dispose(): void }>(resource: Resource | null): Resource => {
    owned.unshift(required(resource));
    return required(resource);
  };

  try {
    const image = own(Skia.Image.MakeImageFromEncoded(own(Skia.Data.fromBytes(encoded))));
    // A CPU surface: a GPU one can be smaller than a photo.
    const surface = own(Skia.Surface.Make(image.width(), image.height()));
    draw(surface.getCanvas(), image);
    return read(own(surface.makeImageSnapshot()));
  } finally {
    for (const resource of owned) resource.dispose();
  }
}

/** Skia answers null where it fails, whatever its types say. */
export function required<Value>(value: Value | null): Value {
  if (!value) throw new Failure<StorageFailure>('imageUnreadable');
  return value;
}
