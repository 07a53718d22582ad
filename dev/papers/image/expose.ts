import { clamp, type Point, type Size } from '@/domain/geometry';
import type { Random } from '../random';
import type { Sheet } from '../sheet';
import { drawSheet, type Bitmap } from './draw-sheet';
import type { Pose } from './pose';

const TABLES = [
  [150, 110, 70],
  [45, 45, 50],
  [205, 195, 180],
  [95, 125, 150],
];
/** Daylight, a warm bulb and shade, as the share of each colour that they give. */
const LAMPS = [
  [1, 1, 1],
  [1, 0.95, 0.85],
  [0.9, 0.94, 1],
];
/** A prime, so that the grain doesn't repeat in columns. */
const GRAINS = 4099;
const MAX_GRAIN = 7;
const FOLD_SHADE_MM = 9;

/** The light at each place on the sheet: uneven, with a hand's shadow and the shade of folds. */
function randomLight({ width, height }: Size, random: Random): (point: Point) => number {
  const exposure = random.between(0.72, 0.95);
  const falloff = random.between(-0.15, 0.15);
  const angle = random.between(0, 2 * Math.PI);
  const [cos, sin] = [Math.cos(angle), Math.sin(angle)];
  const shadow = random.chance(0.6) ? random.between(0.2, 0.5) : 0;
  const shadowEdge = random.between(0, 0.35);
  const shadowBlur = random.between(0.02, 0.2);
  const foldsEvery = height / random.pick([1, 2, 3]);
  return ({ x, y }) => {
    const along = (x / width - 0.5) * cos + (y / height - 0.5) * sin;
    const shaded = shadow * clamp((along - shadowEdge) / shadowBlur, 0, 1);
    const folded = y > foldsEvery && y < height ? Math.max(0, 1 - (y % foldsEvery) / FOLD_SHADE_MM) : 0;
    return (exposure + falloff * along) * (1 - shaded) * (1 - 0.22 * folded * folded);
  };
}

/** One colour of a bitmap, between its pixels. */
function sample({ data, width }: Bitmap, x: number, y: number, channel: number): number {
  const at = (Math.floor(y) * width + Math.floor(x)) * 4 + channel;
  const below = at + width * 4;
  const across = x - Math.floor(x);
  const down = y - Math.floor(y);
  const upper = (data[at] ?? 0) * (1 - across) + (data[at + 4] ?? 0) * across;
  const lower = (data[below] ?? 0) * (1 - across) + (data[below + 4] ?? 0) * across;
  return upper * (1 - down) + lower * down;
}

/** What the camera's sensor sees of a sheet on a table. */
export function expose(sheet: Sheet, pose: Pose, roughness: number, random: Random): Bitmap {
  const { width, height } = pose.photo;
  const flat = drawSheet(sheet, pose.pixelsPerMm);
  const lightAt = randomLight(sheet, random);
  const [table, lamp] = [random.pick(TABLES), random.pick(LAMPS)];
  const grain = Float32Array.from({ length: GRAINS }, () => random.between(-MAX_GRAIN, MAX_GRAIN));
  const data = new Uint8ClampedArray(width * height * 4).fill(255);
  for (let pixel = 0; pixel < width * height; pixel++) {
    const place = pose.toSheet({ x: (pixel % width) + 0.5, y: Math.floor(pixel / width) + 0.5 });
    const x = place.x * pose.pixelsPerMm - 0.5;
    const y = place.y * pose.pixelsPerMm - 0.5;
    const isOnSheet = x >= 0 && y >= 0 && x < flat.width - 1 && y < flat.height - 1;
    const light = 1 - roughness * (1 - lightAt(place));
    for (let channel = 0; channel < 3; channel++) {
      const surface = isOnSheet ? sample(flat, x, y, channel) : (table[channel] ?? 0);
      data[pixel * 4 + channel] = surface * light * (lamp[channel] ?? 1) + (grain[pixel % GRAINS] ?? 0);
    }
  }
  return { width, height, data };
}
