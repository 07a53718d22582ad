import { sortBy, sumBy } from '../../collections';
import { boundsOf, toFractions, type Point, type Rect } from '../../geometry';
import type { RecognizedPage, TextBox } from '../../recognition';
import type { Found, Spot } from './spot';

export interface StraightPage {
  boxes: Found<string>[];
  /** Takes a spot back to the image. */
  locate: (spot: Spot) => Rect;
}

function measure({ text, corners: [a, b, c, d] }: TextBox) {
  const dx = (b.x - a.x + c.x - d.x) / 2;
  const dy = (b.y - a.y + c.y - d.y) / 2;
  return {
    text,
    x: (a.x + b.x + c.x + d.x) / 4,
    y: (a.y + b.y + c.y + d.y) / 4,
    width: Math.hypot(dx, dy),
    height: Math.max(1, Math.hypot(d.x - a.x, d.y - a.y)),
    angle: Math.atan2(dy, dx),
  };
}

function rotate({ x, y }: Point, angle: number): Point {
  const [cos, sin] = [Math.cos(angle), Math.sin(angle)];
  return { x: x * cos - y * sin, y: x * sin + y * cos };
}

export function straighten(page: RecognizedPage): StraightPage {
  const strokes = page.boxes.map(measure);
  let rest = sumBy(strokes, (stroke) => stroke.width) / 2;
  const tilt =
    sortBy(strokes, (stroke) => stroke.angle).find((stroke) => (rest -= stroke.width) <= 0)?.angle ?? 0;
  return {
    boxes: strokes.map((stroke) => {
      const { x, y } = rotate(stroke, -tilt);
      return {
        value: stroke.text,
        left: x - stroke.width / 2,
        right: x + stroke.width / 2,
        y,
        height: stroke.height,
      };
    }),
    locate: ({ left, right, y, height }) => {
      const corners = [left, right].flatMap((x) =>
        [-1, 1].map((side) => rotate({ x, y: y + (side * height) / 2 }, tilt)),
      );
      return toFractions(boundsOf(corners), page);
    },
  };
}
