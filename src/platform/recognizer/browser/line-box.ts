import type { Point, Size } from '@/domain/geometry';
import type { Corners } from '@/domain/recognition';

/** A rectangle around one line of text, in the photo's pixels. */
export interface LineBox extends Size {
  centre: Point;
  /** The direction of reading, in radians clockwise from the photo's x axis. */
  angle: number;
}

/** All in heights of the lower of two boxes. */
const MIN_OVERLAP = 0.1;
const MAX_STEP = 0.2;
const MAX_HEIGHT = 1.4;

/** The point that lies so far along the line from its centre, and so far below. */
export function pointOf(
  { centre, angle }: Pick<LineBox, 'centre' | 'angle'>,
  along: number,
  below: number,
): Point {
  const [cos, sin] = [Math.cos(angle), Math.sin(angle)];
  return { x: centre.x + along * cos - below * sin, y: centre.y + along * sin + below * cos };
}

export function cornersOf(box: LineBox): Corners {
  const [x, y] = [box.width / 2, box.height / 2];
  return [pointOf(box, -x, -y), pointOf(box, x, -y), pointOf(box, x, y), pointOf(box, -x, y)];
}

/** Where the detector breaks a line in mid-phrase, both pieces would read the character that they share. */
export function joinOverlapping(boxes: readonly LineBox[]): LineBox[] {
  const lines = new Set<LineBox>();
  const add = (box: LineBox): void => {
    const other = [...lines].find((line) => overlaps(line, box));
    if (!other) return void lines.add(box);
    lines.delete(other);
    add(other.width > box.width ? join(other, box) : join(box, other));
  };
  boxes.forEach(add);
  return [...lines];
}

/** The reverse of `pointOf`. */
function placeIn({ centre, angle }: LineBox, { x, y }: Point): { along: number; below: number } {
  const turned = pointOf({ centre: { x: 0, y: 0 }, angle: -angle }, x - centre.x, y - centre.y);
  return { along: turned.x, below: turned.y };
}

function overlaps(a: LineBox, b: LineBox): boolean {
  const height = Math.min(a.height, b.height);
  const reach = (a.width + b.width) / 2 - MIN_OVERLAP * height;
  return (
    (a.centre.x - b.centre.x) ** 2 + (a.centre.y - b.centre.y) ** 2 < reach ** 2 &&
    Math.max(a.height, b.height) < MAX_HEIGHT * height &&
    Math.abs(placeIn(a, b.centre).below) < MAX_STEP * height
  );
}

function join(long: LineBox, short: LineBox): LineBox {
  const { along, below } = placeIn(long, short.centre);
  const start = Math.min(-long.width / 2, along - short.width / 2);
  const end = Math.max(long.width / 2, along + short.width / 2);
  const share = short.width / (long.width + short.width);
  return { ...long, centre: pointOf(long, (start + end) / 2, below * share), width: end - start };
}
