import { sumBy } from '../collections';
import type { Point } from '../geometry';
import type { TextBox } from '../recognition';
import type { Span } from './id-number-text';

/** From where to where along a box, in pixels from its start. */
export type Stretch = readonly [from: number, to: number];

/** Margins in text heights. Rows lie close, and the one above an ID number holds the patient's name. */
const END_MARGIN = 0.5;
const SIDE_MARGIN = 0.25;
/** A ready-printed label can be this much smaller than the number that was printed beside it. */
const SMALLEST_NEIGHBOUR = 0.88;
/** The smallest font size, as a share of its box's height. */
const SMALLEST_EM = 0.8;

/** Widths in ems, beside a Hangul syllable's 1. */
interface Font {
  digit: number;
  punctuation: number;
}
const PROPORTIONAL: Font = { digit: 0.64, punctuation: 0.35 };
const FIXED: Font = { digit: 0.55, punctuation: 0.55 };

function widthInEms(text: string, { digit, punctuation }: Font): number {
  return sumBy(text, (character) => {
    if (character > '\u2100' || character === '@') return 1;
    return /[\w*]/.test(character) ? digit : punctuation;
  });
}

/**
 * A box as its own text sees the page, whichever way up or tilted it lies: x runs along the text from its
 * start, and y down from its middle line.
 */
export class BoxFrame {
  readonly text: string;
  readonly start: Point;
  readonly length: number;
  readonly height: number;
  private readonly direction: Point;

  constructor(readonly box: TextBox) {
    const [topLeft, topRight, bottomRight, bottomLeft] = box.corners;
    this.text = box.text.normalize('NFC');
    this.start = { x: (topLeft.x + bottomLeft.x) / 2, y: (topLeft.y + bottomLeft.y) / 2 };
    const x = (topRight.x + bottomRight.x) / 2 - this.start.x;
    const y = (topRight.y + bottomRight.y) / 2 - this.start.y;
    this.length = Math.hypot(x, y);
    this.direction = this.length > 0 ? { x: x / this.length, y: y / this.length } : { x: 1, y: 0 };
    this.height = Math.max(1, Math.hypot(bottomLeft.x - topLeft.x, bottomLeft.y - topLeft.y));
  }

  toPage(along: number, down = 0): Point {
    const { x, y } = this.direction;
    return { x: this.start.x + along * x - down * y, y: this.start.y + along * y + down * x };
  }

  fromPage(point: Point): Point {
    const x = point.x - this.start.x;
    const y = point.y - this.start.y;
    return { x: x * this.direction.x + y * this.direction.y, y: y * this.direction.x - x * this.direction.y };
  }

  /**
   * All that a span may take up. Recognizers give no place for a character, and one space can stand for
   * the gap between two cells, so this leaves out only the least room that the rest of the text needs.
   */
  stretchOf({ start, end }: Span): Stretch {
    const { text, length } = this;
    return [
      this.leastWidthOf(text.slice(0, start), text.slice(start)),
      length - this.leastWidthOf(text.slice(end), text.slice(0, end)),
    ];
  }

  get digitWidth(): number {
    return Math.min(this.height, (PROPORTIONAL.digit * this.length) / widthInEms(this.text, PROPORTIONAL));
  }

  /** The corners of a stretch on the page, with a margin. */
  outline(stretch: Stretch): Point[] {
    // An upright frame around sideways text doesn't tell at which end the text starts.
    const isSideways = this.text.length > 3 && this.height > this.length;
    const [from, to] = isSideways ? [0, this.length] : stretch;
    const textHeight = isSideways ? this.length : this.height;
    const reach = this.height / 2 + SIDE_MARGIN * textHeight;
    return [from - END_MARGIN * textHeight, to + END_MARGIN * textHeight].flatMap((along) => [
      this.toPage(along, -reach),
      this.toPage(along, reach),
    ]);
  }

  private leastWidthOf(part: string, rest: string): number {
    const largestEm = /\s/.test(rest) ? SMALLEST_EM * this.height : Infinity;
    const widthIn = (font: Font) =>
      widthInEms(part, font) * Math.min(largestEm, this.length / (widthInEms(this.text, font) || 1));
    // A name and the number in brackets after it share one font, and the name has to stay in sight.
    return (part.endsWith('(') ? 1 : SMALLEST_NEIGHBOUR) * Math.min(widthIn(PROPORTIONAL), widthIn(FIXED));
  }
}
