import { boundsOf, type Point, type Size } from '@/domain/geometry';
import { cornersOfRect } from '@/domain/recognition';
import type { Random } from '../random';

/** How a sheet lies in a photo: from its millimetres to the photo's pixels, and back. */
export interface Pose {
  photo: Size;
  pixelsPerMm: number;
  toPhoto(point: Point): Point;
  toSheet(point: Point): Point;
}

const MAX_TILT = (6 * Math.PI) / 180;
/** How much nearer to the lens an edge can be than the middle. */
const MAX_LEAN = 0.07;
/** The slope at which the two halves of a sheet that was folded rise from its middle. */
const MAX_KINK = 0.015;

export function randomPose(sheet: Size, photo: Size, roughness: number, random: Random): Pose {
  const upTo = (most: number) => roughness * random.between(-most, most);
  const tilt = upTo(MAX_TILT);
  const [cos, sin] = [Math.cos(tilt), Math.sin(tilt)];
  const reach = Math.max(sheet.width, sheet.height) / 2;
  const leanX = upTo(MAX_LEAN) / reach;
  const leanY = upTo(MAX_LEAN) / reach;
  const kink = upTo(MAX_KINK);

  const project = (point: Point): Point => {
    const x = point.x - sheet.width / 2;
    const y = point.y - sheet.height / 2 + kink * Math.abs(x);
    const depth = 1 + leanX * x + leanY * y;
    return { x: (x * cos - y * sin) / depth, y: (x * sin + y * cos) / depth };
  };
  const outline = boundsOf(cornersOfRect({ ...sheet, x: 0, y: 0 }).map(project));
  const pixelsPerMm =
    random.between(0.86, 1) * Math.min(photo.width / outline.width, photo.height / outline.height);
  const centreX = photo.width / 2 - (outline.x + outline.width / 2) * pixelsPerMm;
  const centreY = photo.height / 2 - (outline.y + outline.height / 2) * pixelsPerMm;

  return {
    photo,
    pixelsPerMm,
    toPhoto(point) {
      const { x, y } = project(point);
      return { x: centreX + x * pixelsPerMm, y: centreY + y * pixelsPerMm };
    },
    toSheet(point) {
      const across = (point.x - centreX) / pixelsPerMm;
      const down = (point.y - centreY) / pixelsPerMm;
      const x = across * cos + down * sin;
      const y = down * cos - across * sin;
      const depth = 1 / (1 - leanX * x - leanY * y);
      return { x: x * depth + sheet.width / 2, y: y * depth - kink * Math.abs(x * depth) + sheet.height / 2 };
    },
  };
}
