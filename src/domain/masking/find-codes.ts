import { boundsOf, toFractions, type Point, type Rect, type Size } from '../geometry';
import type { IdRegion } from '../model/page';
import type { GreyImage } from '../recognition';
import { measureInk, type InkMap, type Mean } from './ink-map';

/** The size at which to hand `findCodes` a page. It then sees a code of 10 mm on an A4 sheet. */
export const CODE_SEARCH_PIXELS = 1_500_000;
const TILES_A_PAGE = CODE_SEARCH_PIXELS / 16;

/** A square window moves over the page, and is this many of its steps wide. */
const STEPS = 12;
/** A step in tiles: larger for the coarse modules of a close-up. */
const STEP_SIZES = [1, 2, 3, 4, 6, 8, 12];
const MARGIN_TILES = 3;
/** A stacked bar code, with its margin, is up to about three times as wide as it is high. */
const MAX_ELONGATION = 3.7;

/** The least that a window has of each measure when it lies on a code. */
interface Look {
  ink: number;
  edges: number;
  /** The share of the window's own ink and edges that each of its strips and patches has. */
  evenness: number;
  /** How many of them make up the window's side. */
  strips: number;
  patches: number;
}

/** A fine code can be as faded as dense text, and is told from it by being more even. */
const FINE: Look = { ink: 0.18, edges: 0.055, evenness: 0.68, strips: 12, patches: 4 };
/** A code of few modules is patchy, and is told from text by being darker. */
const COARSE: Look = { ink: 0.37, edges: 0.1, evenness: 0.55, strips: 6, patches: 3 };
/** What a window needs to belong to the code beside it. Its ink and edges are shares of that code's. */
const FRINGE = { ink: 0.75, edges: 0.5, evenness: 0.3 };

interface Window extends Point {
  step: number;
}

const meanIn = (measure: Mean, { x, y, step }: Window) => measure(x, y, STEPS * step, STEPS * step);

/** Whether each part of the window, cut into columns and rows, has at least this much. */
function allHave(least: number, measure: Mean, { x, y, step }: Window, columns: number, rows: number) {
  const side = STEPS * step;
  for (let top = y; top < y + side; top += side / rows) {
    for (let left = x; left < x + side; left += side / columns) {
      if (measure(left, top, side / columns, side / rows) < least) return false;
    }
  }
  return true;
}

/** Text leaves blank strips between its lines, and rules, bars and shadows lack edges one way. */
function hasLook({ ink, edgesAcross, edgesDown }: InkMap, window: Window, look: Look): boolean {
  const meanInk = meanIn(ink, window);
  const { evenness, strips, patches } = look;
  return (
    meanInk >= look.ink &&
    Math.min(meanIn(edgesAcross, window), meanIn(edgesDown, window)) * window.step >= look.edges &&
    allHave(evenness * meanInk, ink, window, 1, strips) &&
    allHave(evenness * meanInk, ink, window, strips, 1) &&
    [ink, edgesAcross, edgesDown].every((measure) =>
      allHave(evenness * meanIn(measure, window), measure, window, patches, patches),
    )
  );
}

function fitsIn(map: Size, { x, y, step }: Window): boolean {
  return x >= 0 && y >= 0 && x + STEPS * step <= map.width && y + STEPS * step <= map.height;
}

function enclose(a: Rect, b: Rect): Rect {
  return boundsOf([a, b].flatMap((rect) => [rect, { x: rect.x + rect.width, y: rect.y + rect.height }]));
}

function withMargin({ x, y, step }: Window): Rect {
  const side = STEPS * step + 2 * MARGIN_TILES;
  return { x: x - MARGIN_TILES, y: y - MARGIN_TILES, width: side, height: side };
}

/** Follows a pattern out to its edges, and marks its windows as seen. */
function spread(map: InkMap, first: Window, look: Look, seen: Uint8Array): Rect {
  const fringe = {
    ...look,
    ink: FRINGE.ink * meanIn(map.ink, first),
    edges: FRINGE.edges * look.edges,
    evenness: FRINGE.evenness,
  };
  const pending = [first];
  let area = withMargin(first);
  for (let window = pending.pop(); window; window = pending.pop()) {
    const { x, y, step } = window;
    if (!fitsIn(map, window) || seen[y * map.width + x]) continue;
    if (!hasLook(map, window, fringe)) continue;
    seen[y * map.width + x] = 1;
    area = enclose(area, withMargin(window));
    for (const move of [-step, step]) pending.push({ x: x + move, y, step }, { x, y: y + move, step });
  }
  return area;
}

function findPatterns(map: InkMap, look: Look, step: number): Rect[] {
  const areas: Rect[] = [];
  const seen = new Uint8Array(map.width * map.height);
  for (let y = 0; y + STEPS * step <= map.height; y += step) {
    for (let x = 0; x + STEPS * step <= map.width; x += step) {
      const window = { x, y, step };
      if (!seen[y * map.width + x] && hasLook(map, window, look)) areas.push(spread(map, window, look, seen));
    }
  }
  return areas;
}

/** The grain of a table or a cloth runs on along the edge of the photo. */
function isBackground({ x, y, width, height }: Rect, page: Size): boolean {
  const isAtEdge = Math.min(x, y, page.width - x - width, page.height - y - height) < MARGIN_TILES;
  const length = Math.max(width, height);
  const isBand = length > MAX_ELONGATION * Math.min(width, height);
  return isAtEdge && (isBand || length > Math.min(page.width, page.height) / 2);
}

function mergeOverlapping(merged: Rect[], area: Rect): Rect[] {
  const overlaps = (other: Rect) => {
    const { width, height } = enclose(area, other);
    return width < area.width + other.width && height < area.height + other.height;
  };
  return [...merged.filter((other) => !overlaps(other)), merged.filter(overlaps).reduce(enclose, area)];
}

/** Finds 2D codes by their look, also where they are too blurred to decode. */
export function findCodes(grey: GreyImage): IdRegion[] {
  const tile = Math.max(1, Math.round(Math.sqrt((grey.width * grey.height) / TILES_A_PAGE)));
  const map = measureInk(grey, tile);
  const page = { width: grey.width / tile, height: grey.height / tile };
  return [...findPatterns(map, FINE, 1), ...STEP_SIZES.flatMap((step) => findPatterns(map, COARSE, step))]
    .filter((area) => !isBackground(area, page))
    .reduce(mergeOverlapping, [])
    .map((area) => ({ ...toFractions(area, page), kind: 'code', dismissed: false }));
}
