import { clamp, type Point, type Rect } from '../../geometry';

/** How steeply the printed lines run at a point, and how far that measurement can be trusted. */
export interface Slope extends Point {
  slope: number;
  weight: number;
}

/** The page is cut into this many cells each way. */
const CELLS = 10;
/** The say that a cell has in the slope of one that is 0, 1, 2 and 3 cells away. */
const INFLUENCE = [1, 0.4, 0.04, 0.004];

/**
 * Perspective, curl and folds bend a page's lines. From slopes measured here and there, this gives how far
 * the line through any point has sunk since the page's left edge.
 */
export function fitBend(slopes: readonly Slope[], area: Rect): (point: Point) => number {
  const across = (x: number) => clamp(((x - area.x) / (area.width || 1)) * CELLS, 0, CELLS);
  const down = (y: number) => clamp(((y - area.y) / (area.height || 1)) * CELLS, 0, CELLS);
  const gather = (valueOf: (slope: Slope) => number) => {
    const grid = new Grid();
    for (const each of slopes) grid.add(Math.round(across(each.x)), Math.round(down(each.y)), valueOf(each));
    return grid.spread(1, 0).spread(0, 1);
  };
  const sums = gather((each) => each.slope * each.weight);
  const weights = gather((each) => each.weight);
  const slopeAt = (column: number, row: number) => sums.get(column, row) / (weights.get(column, row) || 1);

  const sunk = new Grid();
  for (let row = 0; row <= CELLS; row++) {
    for (let column = 1; column <= CELLS; column++) {
      const slope = (slopeAt(column - 1, row) + slopeAt(column, row)) / 2;
      sunk.add(column, row, sunk.get(column - 1, row) + (slope * area.width) / CELLS);
    }
  }
  return ({ x, y }) => sunk.interpolate(across(x), down(y));
}

/** A number at each corner of the cells, and 0 outside them. */
class Grid {
  private readonly values = new Float64Array((CELLS + 1) ** 2);

  get(column: number, row: number): number {
    return column < 0 || column > CELLS ? 0 : (this.values[row * (CELLS + 1) + column] ?? 0);
  }

  add(column: number, row: number, value: number): void {
    this.values[row * (CELLS + 1) + column] = this.get(column, row) + value;
  }

  spread(stepAcross: number, stepDown: number): Grid {
    const spread = new Grid();
    for (let row = 0; row <= CELLS; row++) {
      for (let column = 0; column <= CELLS; column++) {
        let sum = 0;
        for (let away = 1 - INFLUENCE.length; away < INFLUENCE.length; away++) {
          sum +=
            (INFLUENCE[Math.abs(away)] ?? 0) * this.get(column + away * stepAcross, row + away * stepDown);
        }
        spread.add(column, row, sum);
      }
    }
    return spread;
  }

  interpolate(x: number, y: number): number {
    const [column, row] = [Math.floor(x), Math.floor(y)];
    const along = (at: number) =>
      this.get(column, at) * (column + 1 - x) + this.get(column + 1, at) * (x - column);
    return along(row) * (row + 1 - y) + along(row + 1) * (y - row);
  }
}
