import { readdirSync } from 'node:fs';
import { dirname, join } from 'node:path';
import { createCanvas, GlobalFonts, type SKRSContext2D } from '@napi-rs/canvas';
import { create as createQrCode } from 'qrcode';
import type { Rect, Size } from '@/domain/geometry';
import { BLACK_INK, findText, type Sheet, type TextMark } from '../sheet';
import type { Typeface } from '../typefaces';

/** Four bytes a pixel. */
export interface Bitmap extends Size {
  data: Uint8ClampedArray;
}

const RULE_WIDTH = 0.2;
const SEAL_INK = 'rgba(205, 40, 45, 0.7)';
/** Runs of one script. Each is fitted to its own place, so a sheet's rectangles hold in any font. */
const SCRIPT_RUN = /[가-힣]+|[^가-힣\s]+/g;
const MAX_STRETCH = 1.15;
/** Text is set at this size and scaled down, since glyphs of a few units are spaced badly. */
const SET_SIZE = 100;

function register(path: string): string {
  if (!GlobalFonts.has(path)) GlobalFonts.registerFromPath(path, path);
  return `"${path}"`;
}

function fontsOf({ fonts }: Typeface, bold: boolean): string {
  const subset = new RegExp(`-(latin|korean)-${bold ? 700 : 400}-normal.woff2$`);
  const paths = fonts.flatMap((name) => {
    const folder = join(dirname(require.resolve(`@fontsource/${name}/package.json`)), 'files');
    return readdirSync(folder).flatMap((file) => (subset.test(file) ? [join(folder, file)] : []));
  });
  // Pretendard has the circled numbers and other signs that the rest lack.
  const fallback = require.resolve(
    `pretendard/dist/public/static/Pretendard-${bold ? 'Bold' : 'Regular'}.otf`,
  );
  return `${SET_SIZE}px ${[...paths, fallback].map(register).join(', ')}`;
}

function fitText(context: SKRSContext2D, text: string, { x, y, width, height }: Rect) {
  const scale = height / SET_SIZE;
  context.save();
  context.translate(x + width / 2, y + 0.85 * height);
  context.scale(Math.min(MAX_STRETCH * scale, width / context.measureText(text).width), scale);
  context.fillText(text, 0, 0);
  context.restore();
}

function drawSeal(context: SKRSContext2D, { x, y, width, text }: Rect & Pick<TextMark, 'text'>) {
  const syllables = [...text.replaceAll(' ', '')];
  const perRow = Math.ceil(Math.sqrt(syllables.length));
  const side = width / perRow;
  context.fillStyle = context.strokeStyle = SEAL_INK;
  context.lineWidth = width / 25;
  context.beginPath();
  context.roundRect(x, y, width, width, width / 8);
  context.stroke();
  for (let at = 0; at < perRow * perRow; at++) {
    const place = { x: x + (at % perRow) * side, y: y + Math.floor(at / perRow) * side };
    fitText(context, syllables[at] ?? '인', { ...place, width: side, height: side });
  }
}

function drawCode(context: SKRSContext2D, { x, y, width, text }: Rect & Pick<TextMark, 'text'>) {
  const { size, data } = createQrCode(text).modules;
  const side = width / size;
  context.fillStyle = BLACK_INK;
  context.beginPath();
  data.forEach((isDark, at) => {
    if (isDark) context.rect(x + (at % size) * side, y + Math.floor(at / size) * side, side, side);
  });
  context.fill();
}

export function drawSheet(sheet: Sheet, pixelsPerMm: number): Bitmap {
  const width = Math.round(sheet.width * pixelsPerMm);
  const height = Math.round(sheet.height * pixelsPerMm);
  const [regular, bold] = [fontsOf(sheet.typeface, false), fontsOf(sheet.typeface, true)];
  const context = createCanvas(width, height).getContext('2d');
  context.fillStyle = 'white';
  context.fillRect(0, 0, width, height);
  context.scale(pixelsPerMm, pixelsPerMm);
  context.textAlign = 'center';
  context.font = bold;
  for (const mark of sheet.marks) {
    if (mark.kind === 'seal') drawSeal(context, mark);
    if (mark.kind === 'code') drawCode(context, mark);
    if (mark.kind === 'fill' || mark.kind === 'frame') {
      context.fillStyle = context.strokeStyle = mark.colour;
      context.lineWidth = RULE_WIDTH;
      context[mark.kind === 'fill' ? 'fillRect' : 'strokeRect'](mark.x, mark.y, mark.width, mark.height);
    }
  }
  for (const run of findText(sheet, SCRIPT_RUN)) {
    context.font = run.bold ? bold : regular;
    context.fillStyle = run.colour;
    fitText(context, run.text, run);
  }
  return { width, height, data: context.getImageData(0, 0, width, height).data };
}
