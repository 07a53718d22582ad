import type { SkCanvas, SkImage } from '@shopify/react-native-skia';

import type { Size } from '@/domain/geometry';
import { strokePath } from '@/domain/masking/strokes';
import type { MaskStroke } from '@/domain/model/page';
import { redraw, required } from '@/platform/skia/redraw';
import type { SkiaModule } from '@/platform/skia/types';

const JPEG_QUALITY = 90;

/**
 * Paints strokes into a copy of a JPEG, at the image's own size. Any step that fails stops it: there is no
 * result without the paint.
 */
export function burnStrokes(
  skia: SkiaModule,
  jpeg: Uint8Array,
  strokes: readonly MaskStroke[],
): Uint8Array<ArrayBuffer> {
  const draw = (canvas: SkCanvas, image: SkImage): void => {
    canvas.drawImage(image, 0, 0);
    drawStrokes(skia, canvas, strokes, { width: image.width(), height: image.height() });
  };
  const encode = (drawn: SkImage) =>
    new Uint8Array(required(drawn.encodeToBytes(skia.ImageFormat.JPEG, JPEG_QUALITY)));
  return redraw(skia, jpeg, draw, encode);
}

/** Draws in an image's pixels, for the preview as for the masked copy. */
export function drawStrokes(
  { Skia, PaintStyle, StrokeCap, StrokeJoin }: SkiaModule,
  canvas: SkCanvas,
  strokes: readonly MaskStroke[],
  image: Size,
): void {
  const paint = Skia.Paint();
  paint.setColor(Skia.Color('black'));
  // Smoothed edges are partly see-through, and would leave a readable seam where two strokes meet.
  paint.setAntiAlias(false);
  paint.setStyle(PaintStyle.Stroke);
  paint.setStrokeCap(StrokeCap.Round);
  paint.setStrokeJoin(StrokeJoin.Round);
  for (const { points, width } of strokes) {
    const path = required(Skia.Path.MakeFromSVGString(strokePath(points, image)));
    // A pixel wider on each side, so that rounding never leaves out a pixel that counts as covered.
    paint.setStrokeWidth(width * image.width + 2);
    canvas.drawPath(path, paint);
    path.dispose();
  }
  paint.dispose();
}
