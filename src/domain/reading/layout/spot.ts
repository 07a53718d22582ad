/** Where a run of text lies on the straightened page, in pixels. `y` is its middle. */
export interface Spot {
  left: number;
  right: number;
  y: number;
  height: number;
}

/** Something read from the page, with its place. */
export interface Found<Value> extends Spot {
  value: Value;
}

/** How far `spot` lies below `anchor`, in heights of the anchor's text. Above is negative. */
export function linesBelow(anchor: Spot, spot: Spot): number {
  return (spot.y - anchor.y) / anchor.height;
}

export function linesApart(anchor: Spot, spot: Spot): number {
  return Math.abs(linesBelow(anchor, spot));
}

/** The clear space between the two from left to right, in heights of the anchor's text. An overlap is 0. */
export function gapBetween(anchor: Spot, spot: Spot): number {
  return Math.max(0, spot.left - anchor.right, anchor.left - spot.right) / anchor.height;
}

export function isRightOf(anchor: Spot, spot: Spot): boolean {
  return (spot.left + spot.right) / 2 > anchor.right;
}
