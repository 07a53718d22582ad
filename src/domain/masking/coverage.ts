import { clamp, toPixels, type Point, type Rect, type Size } from '../geometry';
import type { MaskStroke } from '../model/page';

/** The paint between two neighbouring points of a stroke, in pixels. */
interface Segment {
  from: Point;
  to: Point;
  radius: number;
}

/** Whether paint lies on every pixel of a region. */
export function isCovered(region: Rect, strokes: readonly MaskStroke[], image: Size): boolean {
  const segments = strokes.flatMap(({ points, width }) => {
    const inPixels = points.map(({ x, y }) => ({ x: x * image.width, y: y * image.height }));
    return inPixels.map((to, index) => ({
      from: inPixels[index - 1] ?? to,
      to,
      radius: (width * image.width) / 2,
    }));
  });
  return isCellCovered(toPixels(region, image), segments);
}

/** A segment is convex, so it covers a cell whose corners it covers. Any other cell is halved, down to a pixel. */
function isCellCovered(cell: Rect, segments: readonly Segment[]): boolean {
  const { x, y, width, height } = cell;
  const centre = { x: x + width / 2, y: y + height / 2 };
  const reach = Math.hypot(width, height) / 2;
  const near = segments.filter((segment) => gapBetween(segment, centre) <= reach);
  if (!near.some((segment) => gapBetween(segment, centre) <= 0)) return false;

  const corners = [x, x + width].flatMap((cornerX) =>
    [y, y + height].map((cornerY) => ({ x: cornerX, y: cornerY })),
  );
  if (near.some((segment) => corners.every((corner) => gapBetween(segment, corner) <= 0))) return true;
  if (width <= 1 && height <= 1) return true;

  const first = width > height ? { ...cell, width: width / 2 } : { ...cell, height: height / 2 };
  const second = width > height ? { ...first, x: centre.x } : { ...first, y: centre.y };
  return isCellCovered(first, near) && isCellCovered(second, near);
}

/** How far a point is from a segment's paint: negative inside it. */
function gapBetween({ from, to, radius }: Segment, point: Point): number {
  const dx = to.x - from.x;
  const dy = to.y - from.y;
  const along = clamp(((point.x - from.x) * dx + (point.y - from.y) * dy) / (dx * dx + dy * dy || 1), 0, 1);
  return Math.hypot(point.x - from.x - along * dx, point.y - from.y - along * dy) - radius;
}
