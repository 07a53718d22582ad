import { sumBy } from '@/domain/collections';
import type { Rect } from '@/domain/geometry';
import type { Mark } from './sheet';
import { emsOf, type Typeface } from './typefaces';

export interface Style {
  typeface: Typeface;
  /** The font size, in millimetres. */
  size: number;
  align: 'left' | 'centre' | 'right';
  bold: boolean;
  colour: string;
  ruleColour: string;
}

/** A part of a form. It prints itself into whatever area it is given. A string is a ruled cell. */
export type Block = string | ((area: Rect, style: Style) => Mark[]);

/** A block with its share of a row or a column. A bare block has a share of 1. */
export type Share = Block | readonly [share: number, block: Block];

const PADDING = 0.9;
const LINE_PITCH = 1.35;
const ALIGNMENTS = { left: 0, centre: 0.5, right: 1 };

export function print(block: Block, area: Rect, style: Style): Mark[] {
  return typeof block === 'string' ? print(framed(text(block)), area, style) : block(area, style);
}

export const blank: Block = () => [];

/** Unruled lines, which shrink to fit as a report writer's do. */
export function text(content: string, overrides: Partial<Style> = {}): Block {
  return styled(overrides, (area, { typeface, size, align, bold, colour }) => {
    const lines = content.split('\n');
    const pitch = Math.min(size * LINE_PITCH, area.height / lines.length);
    const height = Math.min(size, pitch * 0.85);
    const top = area.y + (area.height - pitch * (lines.length - 1) - height) / 2;
    const room = area.width - 2 * PADDING;
    return lines.flatMap((line, index) => {
      const width = Math.min(room, emsOf(line, typeface) * height);
      const x = area.x + PADDING + (room - width) * ALIGNMENTS[align];
      return line
        ? [{ kind: 'text', text: line, x, y: top + index * pitch, width, height, bold, colour }]
        : [];
    });
  });
}

export function styled(overrides: Partial<Style>, block: Block): Block {
  return (area, style) => print(block, area, { ...style, ...overrides });
}

export const left = (block: Block): Block => styled({ align: 'left' }, block);
export const right = (block: Block): Block => styled({ align: 'right' }, block);

/** Blocks printed over one another, the first lowest. */
export function layers(...blocks: Block[]): Block {
  return (area, style) => blocks.flatMap((block) => print(block, area, style));
}

export function framed(block: Block): Block {
  return layers((area, { ruleColour }) => [{ kind: 'frame', ...area, colour: ruleColour }], block);
}

export function filled(colour: string, block: Block): Block {
  return layers((area) => [{ kind: 'fill', ...area, colour }], block);
}

export function shifted(x: number, y: number, block: Block): Block {
  return (area, style) => print(block, { ...area, x: area.x + x, y: area.y + y }, style);
}

/** A seal or a 2D code in the middle of its area, which it may overflow. */
export function square(kind: 'seal' | 'code', content: string, side: number): Block {
  return ({ x, y, width, height }) => [
    { kind, text: content, x: x + (width - side) / 2, y: y + (height - side) / 2, width: side, height: side },
  ];
}

function split(start: 'x' | 'y', extent: 'width' | 'height', shares: readonly Share[]): Block {
  const parts = shares.map((share) => (typeof share === 'object' ? share : ([1, share] as const)));
  return (area, style) => {
    const unit = area[extent] / sumBy(parts, ([share]) => share);
    let next = area[start];
    return parts.flatMap(([share, block]) => {
      const part = { ...area, [start]: next, [extent]: share * unit };
      next += share * unit;
      return print(block, part, style);
    });
  };
}

export const across = (...shares: Share[]): Block => split('x', 'width', shares);
export const down = (...shares: Share[]): Block => split('y', 'height', shares);

/** Rows of cells under one set of column widths. */
export function table(widths: readonly number[], rows: readonly (readonly Block[])[]): Share {
  const toRow = (cells: readonly Block[]) =>
    across(...widths.map((width, column): Share => [width, cells[column] ?? '']));
  return [rows.length, down(...rows.map(toRow))];
}

export function emptyRows(count: number): Block[][] {
  return Array.from({ length: count }, () => []);
}
