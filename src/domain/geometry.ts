export interface Point {
  x: number;
  y: number;
}

export interface Size {
  width: number;
  height: number;
}

/** Stored rectangles and points are fractions (0 to 1) of their image, so they hold at any resolution. */
export interface Rect extends Point, Size {}

/** Degrees clockwise. */
export type Turn = 0 | 90 | 180 | 270;

export function clamp(value: number, min: number, max: number): number {
  return Math.min(max, Math.max(min, value));
}

export function boundsOf(points: readonly Point[]): Rect {
  const xs = points.map((point) => point.x);
  const ys = points.map((point) => point.y);
  const x = Math.min(...xs);
  const y = Math.min(...ys);
  return { x, y, width: Math.max(...xs) - x, height: Math.max(...ys) - y };
}

export function containsRect(outer: Rect, inner: Rect): boolean {
  return (
    inner.x >= outer.x &&
    inner.y >= outer.y &&
    inner.x + inner.width <= outer.x + outer.width &&
    inner.y + inner.height <= outer.y + outer.height
  );
}

/** A rectangle in pixels as fractions of its image, cut off at the image's edges. */
export function toFractions(rect: Rect, image: Size): Rect {
  const x = clamp(rect.x / image.width, 0, 1);
  const y = clamp(rect.y / image.height, 0, 1);
  return {
    x,
    y,
    width: clamp((rect.x + rect.width) / image.width, 0, 1) - x,
    height: clamp((rect.y + rect.height) / image.height, 0, 1) - y,
  };
}

export function toPixels(rect: Rect, image: Size): Rect {
  return {
    x: rect.x * image.width,
    y: rect.y * image.height,
    width: rect.width * image.width,
    height: rect.height * image.height,
  };
}
