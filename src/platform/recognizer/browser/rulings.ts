import { clamp } from '@/domain/geometry';
import type { GreyImage } from '@/domain/recognition';

/** Rulings are often hairlines, far fainter than the text. */
const FAINT = 40;
/** In strip heights: longer than the strokes of any two syllables that touch. */
const MIN_LEVEL_LENGTH = 1.6;
/** In strip heights from the middle: within this, blurred text can look like a ruling. */
const TEXT_REACH = 0.22;
/** A ruling is evenly dark, while a 1 that blur joins to the next line has a faint stretch in between. */
const EVENNESS = 0.4;
/** Columns per row. Perspective leans the uprights even where the line is level. */
const LEANS = [0, -0.03, 0.03, -0.06, 0.06, -0.09, 0.09, -0.12, 0.12, -0.15, 0.15];
/** Pixels of faint edge on each side of a ruling. */
const FRINGE = 2;

/** A ruling's ink changes by less than this share over the width of a stroke. */
const MAX_RIPPLE = 0.22;
const STROKE = 8;

interface Upright {
  column: number;
  lean: number;
}

/** Erases a table's lines from a strip of ink, and gives the columns where upright ones stood. */
export function eraseRulings(ink: GreyImage): number[] {
  const { pixels, width, height } = ink;
  const ruled = markLevelRulings(ink);
  const uprights = findUprights(ink, ruled);
  for (let at = 0; at < pixels.length; at++) if (ruled[at]) pixels[at] = 0;
  for (const upright of uprights) {
    for (let y = 0; y < height; y++) {
      const x = columnAt(ink, upright, y);
      pixels.fill(0, y * width + Math.max(0, x - FRINGE), y * width + Math.min(width, x + FRINGE + 1));
    }
  }
  return uprights.map(({ column }) => column);
}

function markLevelRulings({ pixels, width, height }: GreyImage): Uint8Array {
  const ruled = new Uint8Array(pixels.length);
  const minLength = Math.min(width - height / 4, height * MIN_LEVEL_LENGTH);
  for (let y = 0; y < height; y++) {
    if (Math.abs(y - height / 2) < height * TEXT_REACH) continue;
    const end = (y + 1) * width;
    for (let start = y * width, at = start; at <= end; at++) {
      if (at < end && (pixels[at] ?? 0) > FAINT) continue;
      if (at - start >= minLength && isEven(pixels.subarray(start, at))) ruled.fill(1, start, at);
      start = at + 1;
    }
  }
  return ruled;
}

/** Along blurred text the ink rises and falls with every stroke. */
function isEven(run: Uint8Array): boolean {
  let [ink, change] = [0, 0];
  for (let at = STROKE; at < run.length; at++) {
    ink += run[at] ?? 0;
    change += Math.abs((run[at] ?? 0) - (run[at - STROKE] ?? 0));
  }
  return change < MAX_RIPPLE * ink;
}

function columnAt({ width, height }: GreyImage, { column, lean }: Upright, y: number): number {
  return clamp(Math.round(column + lean * (y - height / 2)), 0, width - 1);
}

/** At the strip's edge a ruling is darker than the paper beside it, which shade and grain are not. */
function standsOut(ink: GreyImage, upright: Upright, outwards: number): boolean {
  const inkAt = (shift: number): number => {
    let sum = 0;
    for (let row = 0; row < STROKE; row++) {
      const y = outwards < 0 ? row : ink.height - 1 - row;
      sum +=
        ink.pixels[y * ink.width + columnAt(ink, { ...upright, column: upright.column + shift }, y)] ?? 0;
    }
    return sum / STROKE;
  };
  return inkAt(0) - Math.min(inkAt(-STROKE), inkAt(STROKE)) > FAINT / 2;
}

/** An upright ruling runs out of the strip at one end, and out of it or into a level ruling at the other. */
function findUprights(ink: GreyImage, ruled: Uint8Array): Upright[] {
  const { pixels, width, height } = ink;
  const middle = height / 2;
  const follow = (upright: Upright, step: number, minInk: number): 'edge' | 'ruling' | null => {
    let metRuling = false;
    for (let y = middle; y >= 0 && y < height; y += step) {
      const at = y * width + columnAt(ink, upright, y);
      if ((pixels[at] ?? 0) < minInk) return metRuling ? 'ruling' : null;
      metRuling ||= ruled[at] === 1;
    }
    return standsOut(ink, upright, step) ? 'edge' : metRuling ? 'ruling' : null;
  };
  const uprights: Upright[] = [];
  for (let column = 0; column < width; column++) {
    const level = pixels[middle * width + column] ?? 0;
    if (level <= FAINT) continue;
    for (const lean of LEANS) {
      const up = follow({ column, lean }, -1, level * EVENNESS);
      const down = up && follow({ column, lean }, 1, level * EVENNESS);
      if (down && [up, down].includes('edge')) uprights.push({ column, lean });
    }
  }
  return uprights;
}
