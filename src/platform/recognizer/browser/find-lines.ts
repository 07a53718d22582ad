import { maxBy, sumBy } from '@/domain/collections';
import type { Point, Size } from '@/domain/geometry';
import type { GreyImage } from '@/domain/recognition';

import { joinOverlapping, pointOf, type LineBox } from './line-box';

/** A patch of pixels that the detector took for the core of a line. */
interface Core {
  points: Point[];
  centre: Point;
  angle: number;
  length: number;
  thickness: number;
}

const CORE_LEVEL = 0.3 * 255;
const MIN_MEAN_LEVEL = 0.5 * 255;
const MIN_CORE_PIXELS = 10;
/** A stubbier core shows no direction of its own. */
const MIN_ELONGATION = 6;
const MAX_SLANT = Math.PI / 9;
/** The detector is trained to shrink each line by a share of its area over its perimeter. */
const GROWTH = 1.6;

/** The lines in the detector's map of a photo. All run the same way, which may be backwards. */
export function findLines(map: GreyImage, photo: Size): LineBox[] {
  const toPhoto = (at: number): Point => ({
    x: (((at % map.width) + 0.5) * photo.width) / map.width,
    y: ((Math.floor(at / map.width) + 0.5) * photo.height) / map.height,
  });
  const cores = findPatches(map).map((patch) => measure(patch.map(toPhoto)));
  const long = cores.filter((core) => core.length > MIN_ELONGATION * core.thickness);
  const pageAngle = meanAxis(long);
  const guides = long.filter((core) => Math.abs(slant(core.angle, pageAngle)) < MAX_SLANT);
  const boxOf = (core: Core): LineBox => {
    // Paper bends, so a short line follows the nearest long one rather than the page.
    const guide = maxBy(
      guides,
      ({ centre }) => -Math.hypot(centre.x - core.centre.x, centre.y - core.centre.y),
    );
    return boxAround(core, pageAngle + slant(guide?.angle ?? pageAngle, pageAngle));
  };
  return joinOverlapping(cores.map(boxOf));
}

function findPatches({ pixels, width }: GreyImage): number[][] {
  const unseen = pixels.slice();
  const patches: number[][] = [];
  const take = (at: number, patch: number[]): void => {
    if ((unseen[at] ?? 0) < CORE_LEVEL) return;
    unseen[at] = 0;
    patch.push(at);
  };
  for (let seed = 0; seed < unseen.length; seed++) {
    if ((unseen[seed] ?? 0) < CORE_LEVEL) continue;
    const patch: number[] = [];
    take(seed, patch);
    for (const at of patch) {
      if (at % width > 0) take(at - 1, patch);
      if (at % width < width - 1) take(at + 1, patch);
      take(at - width, patch);
      take(at + width, patch);
    }
    const meanLevel = sumBy(patch, (at) => pixels[at] ?? 0) / patch.length;
    if (patch.length >= MIN_CORE_PIXELS && meanLevel >= MIN_MEAN_LEVEL) patches.push(patch);
  }
  return patches;
}

/** The rectangle that has the same second moments as the points. */
function measure(points: Point[]): Core {
  const mean = (valueOf: (point: Point) => number): number => sumBy(points, valueOf) / points.length;
  const centre = { x: mean(({ x }) => x), y: mean(({ y }) => y) };
  const xx = mean(({ x }) => (x - centre.x) ** 2);
  const yy = mean(({ y }) => (y - centre.y) ** 2);
  const xy = mean(({ x, y }) => (x - centre.x) * (y - centre.y));
  const spread = Math.hypot(xx - yy, 2 * xy);
  return {
    points,
    centre,
    angle: Math.atan2(2 * xy, xx - yy) / 2,
    length: Math.sqrt(6 * (xx + yy + spread)),
    thickness: Math.sqrt(6 * Math.max(0, xx + yy - spread)),
  };
}

/** Angles are doubled for the mean, since an axis is the same after half a turn. */
function meanAxis(cores: readonly Core[]): number {
  const sin = sumBy(cores, ({ angle, length }) => length * Math.sin(2 * angle));
  const cos = sumBy(cores, ({ angle, length }) => length * Math.cos(2 * angle));
  return Math.atan2(sin, cos) / 2;
}

/** The smallest turn that takes one axis to another. */
function slant(axis: number, from: number): number {
  return Math.atan(Math.tan(axis - from));
}

function boxAround({ points, centre }: Core, angle: number): LineBox {
  const [cos, sin] = [Math.cos(angle), Math.sin(angle)];
  let [left, right, top, bottom] = [0, 0, 0, 0];
  for (const { x, y } of points) {
    const along = (x - centre.x) * cos + (y - centre.y) * sin;
    const below = (y - centre.y) * cos - (x - centre.x) * sin;
    left = Math.min(left, along);
    right = Math.max(right, along);
    top = Math.min(top, below);
    bottom = Math.max(bottom, below);
  }
  const [width, height] = [right - left + 1, bottom - top + 1];
  const growth = (GROWTH * width * height) / (width + height);
  return {
    centre: pointOf({ centre, angle }, (left + right) / 2, (top + bottom) / 2),
    angle,
    width: width + growth,
    height: height + growth,
  };
}
