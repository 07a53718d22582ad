import { boundsOf, toFractions, type Point, type Rect, type Size } from '../geometry';
import type { IdRegion } from '../model/page';
import type { GreyImage } from '../recognition';
import { measureInk, TILE, type InkMap } from './ink-map';

/** The size at which to hand `findCodes` a page. It then sees a code of 10 mm on an A4 sheet. */
export const CODE_SEARCH_PIXELS = 1_500_000;

/** The search moves a square window of 3 × 3 patches, each of 3 × 3 tiles, over the page. */
const PATCH = 3;
const WINDOW = 3 * PATCH;

const MIN_INK = 0.22;
/** The least that a strip or a patch has of its window's ink or edges. */
const EVENNESS = 0.4;
const MIN_EDGES = 0.04;
const MIN_SIDE = WINDOW + 2;
const MARGIN = 3;

/** Text leaves blank strips between its lines, and rules, bars and shadows lack edges one way. A code has neither. */
function looksLikeCode({ ink, edgesAcross, edgesDown }: InkMap, x: number, y: number): boolean {
  const mean = ink(x, y, WINDOW, WINDOW);
  if (mean < MIN_INK) return false;
  const across = edgesAcross(x, y, WINDOW, WINDOW);
  const down = edgesDown(x, y, WINDOW, WINDOW);
  if (Math.min(across, down) < Math.max(MIN_EDGES, EVENNESS * Math.max(across, down))) return false;
  for (let step = 0; step < WINDOW; step++) {
    const strips = Math.min(ink(x, y + step, WINDOW, 1), ink(x + step, y, 1, WINDOW));
    if (strips < EVENNESS * mean) return false;
    const left = x + (step % PATCH) * PATCH;
    const top = y + Math.floor(step / PATCH) * PATCH;
    const edges = edgesAcross(left, top, PATCH, PATCH) + edgesDown(left, top, PATCH, PATCH);
    if (edges < EVENNESS * (across + down)) return false;
  }
  return true;
}

function overlaps(a: Rect, b: Rect): boolean {
  return a.x <= b.x + b.width && b.x <= a.x + a.width && a.y <= b.y + b.height && b.y <= a.y + a.height;
}

function cornersOf({ x, y, width, height }: Rect): Point[] {
  return [
    { x, y },
    { x: x + width, y: y + height },
  ];
}

/** The bounds of each group of touching windows that look like a code, in tiles. */
function findPatterned(map: InkMap): Rect[] {
  let areas: Rect[] = [];
  for (let y = 0; y + WINDOW <= map.height; y++) {
    for (let x = 0; x + WINDOW <= map.width; x++) {
      if (!looksLikeCode(map, x, y)) continue;
      const window = { x, y, width: WINDOW, height: WINDOW };
      const touched = areas.filter((area) => overlaps(area, window));
      areas = areas.filter((area) => !touched.includes(area));
      areas.push(boundsOf([window, ...touched].flatMap(cornersOf)));
    }
  }
  return areas;
}

function toRegion({ x, y, width, height }: Rect, image: Size): IdRegion {
  const pixels = {
    x: (x - MARGIN) * TILE,
    y: (y - MARGIN) * TILE,
    width: (width + 2 * MARGIN) * TILE,
    height: (height + 2 * MARGIN) * TILE,
  };
  return { ...toFractions(pixels, image), kind: 'code', dismissed: false };
}

/** Finds QR, Data Matrix and PDF417 codes by their look, also where they are too blurred to decode. */
export function findCodes(grey: GreyImage): IdRegion[] {
  return findPatterned(measureInk(grey))
    .filter(({ width, height }) => Math.min(width, height) >= MIN_SIDE)
    .map((area) => toRegion(area, grey));
}
