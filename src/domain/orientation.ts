import { groupBy, maxBy, sumBy } from './collections';
import type { Point, Size, Turn } from './geometry';
import type { GreyImage, RecognizedPage, TextBox } from './recognition';

/** The turn after which most of the text reads from left to right. */
export function uprightTurn(boxes: readonly TextBox[]): Turn {
  const turnOf = ({ corners: [start, end] }: TextBox): Turn => {
    const [across, down] = [end.x - start.x, end.y - start.y];
    if (Math.abs(across) >= Math.abs(down)) return across >= 0 ? 0 : 180;
    return down > 0 ? 270 : 90;
  };
  return maxBy(groupBy(boxes, turnOf), ([, group]) => sumBy(group, ({ text }) => text.length))?.[0] ?? 0;
}

export function turnBack(turn: Turn): Turn {
  return ((360 - turn) % 360) as Turn;
}

export function turnSize({ width, height }: Size, turn: Turn): Size {
  return turn % 180 === 0 ? { width, height } : { width: height, height: width };
}

function turnPoint({ x, y }: Point, { width, height }: Size, turn: Turn): Point {
  if (turn === 90) return { x: height - y, y: x };
  if (turn === 180) return { x: width - x, y: height - y };
  if (turn === 270) return { x: y, y: width - x };
  return { x, y };
}

export function turnPage(page: RecognizedPage, turn: Turn): RecognizedPage {
  const move = (point: Point): Point => turnPoint(point, page, turn);
  return {
    ...turnSize(page, turn),
    boxes: page.boxes.map(({ corners: [a, b, c, d], ...box }) => ({
      ...box,
      corners: [move(a), move(b), move(c), move(d)],
    })),
  };
}

export function turnGrey(image: GreyImage, turn: Turn): GreyImage {
  if (turn === 0) return image;
  const size = turnSize(image, turn);
  const lastPixel = { width: image.width - 1, height: image.height - 1 };
  const indexOf = (point: Point): number => {
    const { x, y } = turnPoint(point, lastPixel, turn);
    return y * size.width + x;
  };
  const step = indexOf({ x: 1, y: 0 }) - indexOf({ x: 0, y: 0 });
  const pixels = new Uint8Array(image.pixels.length);
  for (let y = 0; y < image.height; y++) {
    const start = indexOf({ x: 0, y });
    for (let x = 0; x < image.width; x++) pixels[start + x * step] = image.pixels[y * image.width + x] ?? 0;
  }
  return { ...size, pixels };
}
