import { toPixels, type Point, type Rect, type Size } from '../geometry';
import type { MaskStroke } from '../model/page';

const MARGIN_PIXELS = 2;
/** A thin brush keeps the paint's round ends off the text beside a region. As a fraction of the width. */
const WIDEST_BRUSH = 0.008;

/** One stroke for each region: round its edge, then back and forth across it. */
export function coverRegions(regions: readonly Rect[], image: Size): MaskStroke[] {
  return regions.map((region) => {
    const { x: left, y, width, height } = toPixels(region, image);
    const brush = Math.min(height, image.width * WIDEST_BRUSH) + 2 * MARGIN_PIXELS;
    const right = left + width;
    const top = y - MARGIN_PIXELS + brush / 2;
    const bottom = y + height + MARGIN_PIXELS - brush / 2;
    const at = (x: number, rowY: number): Point => ({ x: x / image.width, y: rowY / image.height });

    const points = [at(right, top), at(right, bottom), at(left, bottom)];
    for (let rowY = top; rowY < bottom; rowY += brush / 2) points.push(at(left, rowY), at(right, rowY));
    return { points, width: brush / image.width };
  });
}

/** A stroke's centre line as an SVG path, the same for the preview and the masked copy. */
export function strokePath(points: readonly Point[], { width, height }: Size): string {
  'worklet';
  const inPixels = points.map(({ x, y }) => `${(x * width).toFixed(1)} ${(y * height).toFixed(1)}`);
  // The first point comes twice, so that a stroke of one point is still drawn, as a dot.
  return inPixels.length === 0 ? 'M0 0' : `M${inPixels[0]}L${inPixels.join('L')}`;
}
