import type { Size } from '../geometry';
import type { GreyImage } from '../recognition';

/** The side, in tiles, of the blocks in which the paper's own brightness is taken. */
const BLOCK = 6;
/** Of 255. Against anything darker, such as a black table, the sensor's grain would count as strong edges. */
const DIMMEST_PAPER = 90;

/** The mean over a rectangle of tiles. */
export type Mean = (x: number, y: number, width: number, height: number) => number;

/** A page in tiles. Its measures are shares of the paper's brightness nearby, so shadows don't move them. */
export interface InkMap extends Size {
  ink: Mean;
  /** The change from a pixel to the next on its right, and to the next below. */
  edgesAcross: Mean;
  edgesDown: Mean;
}

/** Answers in constant time, from a summed-area table. */
function meansOf({ width, height }: Size, valueAt: (x: number, y: number) => number): Mean {
  const stride = width + 1;
  const sums = new Float64Array(stride * (height + 1));
  for (let y = 0; y < height; y++) {
    let row = 0;
    for (let x = 0; x < width; x++) {
      row += valueAt(x, y);
      sums[(y + 1) * stride + x + 1] = row + (sums[y * stride + x + 1] ?? 0);
    }
  }
  return (x, y, across, down) => {
    const top = y * stride + x;
    const bottom = top + down * stride;
    const sum =
      (sums[bottom + across] ?? 0) - (sums[bottom] ?? 0) - (sums[top + across] ?? 0) + (sums[top] ?? 0);
    return sum / (across * down);
  };
}

function sumTiles({ pixels, width }: GreyImage, tiles: Size, side: number) {
  const light = new Uint32Array(tiles.width * tiles.height);
  const across = new Uint32Array(light.length);
  const down = new Uint32Array(light.length);
  for (let tile = 0; tile < light.length; tile++) {
    const corner = (Math.floor(tile / tiles.width) * width + (tile % tiles.width)) * side;
    let lightSum = 0;
    let acrossSum = 0;
    let downSum = 0;
    for (let row = corner; row < corner + side * width; row += width) {
      for (let at = row; at < row + side; at++) {
        const pixel = pixels[at] ?? 0;
        lightSum += pixel;
        acrossSum += Math.abs(pixel - (pixels[at + 1] ?? pixel));
        downSum += Math.abs(pixel - (pixels[at + width] ?? pixel));
      }
    }
    light[tile] = lightSum;
    across[tile] = acrossSum;
    down[tile] = downSum;
  }
  return { light, across, down };
}

/** Takes the brightest tile in a block and the eight around it for bare paper. */
function paperLight(light: Uint32Array, tiles: Size): (x: number, y: number) => number {
  // A spare column keeps the two ends of a row from being neighbours.
  const stride = Math.ceil(tiles.width / BLOCK) + 1;
  const blockAt = (x: number, y: number) => Math.floor(y / BLOCK) * stride + Math.floor(x / BLOCK);
  const brightest = new Uint32Array(stride * Math.ceil(tiles.height / BLOCK));
  light.forEach((value, tile) => {
    const block = blockAt(tile % tiles.width, tile / tiles.width);
    if (value > (brightest[block] ?? 0)) brightest[block] = value;
  });
  const around = [-stride, 0, stride].flatMap((row) => [row - 1, row, row + 1]);
  const paper = brightest.map((_, block) =>
    Math.max(1, ...around.map((step) => brightest[block + step] ?? 0)),
  );
  return (x, y) => paper[blockAt(x, y)] ?? 1;
}

/** Cuts the page into tiles of `side` pixels. */
export function measureInk(grey: GreyImage, side: number): InkMap {
  const tiles = { width: Math.floor(grey.width / side), height: Math.floor(grey.height / side) };
  const { light, across, down } = sumTiles(grey, tiles, side);
  const paperAt = paperLight(light, tiles);
  const share = (sums: Uint32Array, x: number, y: number, dimmest = 0) =>
    (sums[y * tiles.width + x] ?? 0) / Math.max(dimmest * side * side, paperAt(x, y));
  return {
    ...tiles,
    ink: meansOf(tiles, (x, y) => 1 - share(light, x, y)),
    edgesAcross: meansOf(tiles, (x, y) => share(across, x, y, DIMMEST_PAPER)),
    edgesDown: meansOf(tiles, (x, y) => share(down, x, y, DIMMEST_PAPER)),
  };
}
