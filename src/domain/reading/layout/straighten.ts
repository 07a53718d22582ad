import { median } from '../../collections';
import { boundsOf, toFractions, type Point, type Rect } from '../../geometry';
import type { RecognizedPage } from '../../recognition';
import { fitBend, type Slope } from './bend';
import { chainBoxes, type LevelBox } from './rows';
import type { Spot } from './spot';
import { measureTilt, type Strip } from './tilt';

export interface StraightPage {
  /** The boxes of each printed line, from the left. */
  lines: LevelBox[][];
  /** The usual height of a box, in pixels. */
  textHeight: number;
  /** Takes a spot back to the image. */
  locate: (spot: Spot) => Rect;
}

/** In radians from the page's tilt. Steeper text is a watermark or a sideways panel, not part of the form. */
const STRAY_ANGLE = 0.5;
const MAX_BEND = 0.15;
/** In heights of the text: a longer stretch tells no more about the slope in one place. */
const LONGEST_SPAN = 12;

/** Takes out the page's tilt and bend, so that what was printed on one line is level again. */
export function straighten(page: RecognizedPage): StraightPage {
  const { strips, tilt } = measureTilt(page.boxes.filter((box) => box.text.trim() !== ''));
  const turned = strips
    .map((strip) => ({ ...strip, ...rotate(strip, -tilt), angle: strip.angle - tilt }))
    .filter((strip) => Math.abs(strip.angle) < STRAY_ANGLE);
  const textHeight = median(
    turned,
    (strip) => strip.height,
    (strip) => strip.source.text.length,
  );
  const area = boundsOf(turned);

  // The boxes' own angles are rough, but good enough to find their neighbours, which give the slope exactly.
  const ownSlopes = turned.filter((strip) => Math.abs(strip.angle) < MAX_BEND).map(slopeOfStrip);
  const roughBend = fitBend(ownSlopes, area);
  const roughLines = chainBoxes(
    turned.map((strip) => level(strip, roughBend(strip))),
    textHeight,
  );
  const bend = fitBend([...ownSlopes, ...roughLines.flatMap(slopesAlong)], area);

  return {
    lines: chainBoxes(
      turned.map((strip) => level(strip, bend(strip))),
      textHeight,
    ),
    textHeight,
    locate: ({ left, right, y, height }) => {
      const corners = [left, right].flatMap((x) => {
        const middle = y + bend({ x, y: y + bend({ x, y }) });
        return [middle - height / 2, middle + height / 2].map((edge) => rotate({ x, y: edge }, tilt));
      });
      return toFractions(boundsOf(corners), page);
    },
  };
}

function rotate({ x, y }: Point, angle: number): Point {
  const cos = Math.cos(angle);
  const sin = Math.sin(angle);
  return { x: x * cos - y * sin, y: x * sin + y * cos };
}

function level(strip: Strip, sunk: number): LevelBox {
  const { x, y, width, height } = strip;
  return { strip, left: x - width / 2, right: x + width / 2, y: y - sunk, height };
}

function slopeOfStrip({ x, y, angle, width, height }: Strip): Slope {
  return { x, y, slope: Math.tan(angle), weight: Math.min(width / height, LONGEST_SPAN) ** 2 };
}

function slopesAlong(line: readonly LevelBox[]): Slope[] {
  return line.flatMap(({ strip: to }, index) => {
    const from = line[index - 1]?.strip;
    if (!from) return [];
    const span = (to.x - from.x) / Math.max(from.height, to.height);
    const slope = (to.y - from.y) / (to.x - from.x);
    const isUsable = span <= LONGEST_SPAN && Math.abs(slope) < MAX_BEND;
    return isUsable ? [{ x: (from.x + to.x) / 2, y: (from.y + to.y) / 2, slope, weight: span ** 2 }] : [];
  });
}
