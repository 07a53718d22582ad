import { groupBy, maxBy, median, sumBy } from '../../collections';
import type { Point, Size } from '../../geometry';
import type { TextBox } from '../../recognition';

/** A box by its middle, its size along and across the text, and its angle in radians. */
export interface Strip extends Point, Size {
  source: TextBox;
  angle: number;
}

const DEGREE = Math.PI / 180;
const MAX_TILT = 10 * DEGREE;
const TILT_STEP = DEGREE / 4;
/** How much better than no tilt another angle must line the boxes up, since a few always line up by chance. */
const CLEAR_GAIN = 1.15;
const FEW_BOXES = 60;

/** Measures the boxes, and the angle at which their page was photographed. */
export function measureTilt(boxes: readonly TextBox[]): { strips: Strip[]; tilt: number } {
  const strips = boxes.map(toStrip);
  if (strips.some((strip) => strip.angle !== 0)) {
    return {
      strips,
      tilt: median(
        strips,
        (strip) => strip.angle,
        (strip) => strip.width ** 2,
      ),
    };
  }
  const tilt = tiltOfFrames(strips);
  return { strips: strips.map((frame) => textInFrame(frame, tilt)), tilt };
}

function toStrip(source: TextBox): Strip {
  const [a, b, c, d] = source.corners;
  const along = { x: (b.x - a.x + c.x - d.x) / 2, y: (b.y - a.y + c.y - d.y) / 2 };
  return {
    source,
    x: (a.x + b.x + c.x + d.x) / 4,
    y: (a.y + b.y + c.y + d.y) / 4,
    width: Math.hypot(along.x, along.y),
    height: Math.hypot(d.x - a.x, d.y - a.y) || 1,
    angle: Math.atan2(along.y, along.x),
  };
}

/** Upright frames have no angle of their own, so this finds the one that puts most of them on shared lines. */
function tiltOfFrames(frames: readonly Strip[]): number {
  const band = median(frames, (frame) => frame.height) / 4;
  const sharing = (positionOf: (frame: Strip) => number) => {
    const bands = groupBy(frames, (frame) => Math.round(positionOf(frame) / band));
    return sumBy(bands, ([at, { length }]) => length * (length + (bands.get(at + 1)?.length ?? 0)));
  };
  // A short slip has few boxes side by side, but their left edges are in line.
  const alignment = (angle: number) =>
    sharing(({ x, y }) => y - x * angle) +
    (frames.length < FEW_BOXES ? sharing(({ x, y, width }) => x - width / 2 + y * angle) : 0);
  // Text cannot be steeper than its frame's diagonal.
  const steepest = frames.reduce((least, frame) => Math.min(least, frame.height / frame.width), MAX_TILT);
  const angles = [0];
  for (let angle = TILT_STEP; angle <= steepest; angle += TILT_STEP) angles.push(angle, -angle);
  return maxBy(angles, (angle) => alignment(angle) * (angle === 0 ? CLEAR_GAIN : 1)) ?? 0;
}

function textInFrame(frame: Strip, angle: number): Strip {
  const height = frame.height - frame.width * Math.abs(Math.sin(angle));
  return { ...frame, angle, height: Math.max(height, frame.height / 4) };
}
