// Draws every icon in assets/ from one mark: a receipt with a torn edge and a masking bar.
import { join } from 'node:path';

import sharp from 'sharp';

import colours from '../assets/colours.json';

/** The mark is 44 by 58, centred on the origin. */
const SHEET = `M-22 -25a4 4 0 0 1 4 -4h36a4 4 0 0 1 4 4v54${'l-5.5 -4.5l-5.5 4.5'.repeat(4)}z`;
const MASKING_BAR = 'M-15 -3.5h30v9h-30z';

function textLine(x: number, y: number, width: number): string {
  return `M${x + 1.5} ${y}h${width - 3}a1.5 1.5 0 0 1 0 3h${3 - width}a1.5 1.5 0 0 1 0 -3z`;
}

const TEXT = textLine(-15, -20, 17) + textLine(-15, -12.5, 30) + textLine(2, 12, 13);

const MARK = `
  <path d="${SHEET}" fill="${colours.paper}"/>
  <path d="${TEXT}" fill="${colours.accent}" opacity="0.45"/>
  <path d="${MASKING_BAR}" fill="${colours.ink}"/>`;
/** Android keeps only the shape of some icons, so the print is cut out of the sheet. */
const STENCIL = `<path d="${SHEET + TEXT + MASKING_BAR}" fill="${colours.paper}" fill-rule="evenodd"/>`;

function onTile(radius: number): string {
  return `<rect x="-45" y="-45" width="90" height="90" rx="${radius}" fill="${colours.accent}"/>${MARK}`;
}

/** `view` is the icon's side in the mark's units. A launcher may cut an adaptive icon to 61% of it. */
const ICONS = [
  { name: 'icon', pixels: 1024, view: 90, drawing: onTile(0) },
  { name: 'splash-icon', pixels: 512, view: 90, drawing: onTile(20) },
  { name: 'favicon', pixels: 48, view: 90, drawing: onTile(20) },
  { name: 'adaptive-icon', pixels: 1024, view: 136, drawing: MARK },
  { name: 'monochrome-icon', pixels: 1024, view: 136, drawing: STENCIL },
  { name: 'notification-icon', pixels: 96, view: 66, drawing: STENCIL },
];

for (const { name, pixels, view, drawing } of ICONS) {
  const viewBox = [-view / 2, -view / 2, view, view].join(' ');
  const svg = `<svg xmlns="http://www.w3.org/2000/svg" width="${pixels}" height="${pixels}" viewBox="${viewBox}">${drawing}</svg>`;
  void sharp(Buffer.from(svg)).toFile(join(__dirname, `../assets/${name}.png`));
}
