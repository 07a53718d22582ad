import { AlphaType, ColorType, ImageFormat, Skia } from '@shopify/react-native-skia';

import { toPixels } from '@/domain/geometry';

export async function whiteJpeg(width = 60, height = 80) {
  const surface = Skia.Surface.Make(width, height);
  surface.getCanvas().clear(Skia.Color('white'));
  const bytes = new Uint8Array(surface.makeImageSnapshot().encodeToBytes(ImageFormat.JPEG, 90));
  return { width, height, bytes };
}

/** The highest value, from 0 to 255, of any colour of any pixel that a region touches. */
export function brightestIn(jpeg, region) {
  const image = Skia.Image.MakeImageFromEncoded(Skia.Data.fromBytes(jpeg));
  const rect = toPixels(region, { width: image.width(), height: image.height() });
  const [x, y] = [rect.x, rect.y].map(Math.floor);
  const pixels = image.readPixels(x, y, {
    width: Math.min(image.width(), Math.ceil(rect.x + rect.width)) - x,
    height: Math.min(image.height(), Math.ceil(rect.y + rect.height)) - y,
    colorType: ColorType.RGBA_8888,
    alphaType: AlphaType.Unpremul,
  });
  return pixels.reduce((most, value, index) => (index % 4 < 3 && value > most ? value : most), 0);
}
