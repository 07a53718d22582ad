import { createCanvas } from '@napi-rs/canvas';
import fc from 'fast-check';

import { cellsOf } from './cells';
import { findLines } from './find-lines';
import { lightLine } from './lights';
import { inkedColumns } from './set-line';

const SIZE = { width: 400, height: 200 };
const LINE = { centre: { x: 200, y: 100 }, angle: 0, width: 300, height: 32 };

/** Each shape is [colour, x, y, width, height]. Later ones are printed over the earlier. */
function draw(ground, shapes, { angle = 0, blend = 'multiply' } = {}) {
  const context = createCanvas(SIZE.width, SIZE.height).getContext('2d');
  context.fillStyle = ground;
  context.fillRect(0, 0, SIZE.width, SIZE.height);
  context.globalCompositeOperation = blend;
  context.translate(200, 100);
  context.rotate(angle);
  context.translate(-200, -100);
  for (const [colour, ...rect] of shapes) {
    context.fillStyle = colour;
    context.fillRect(...rect);
  }
  return context.getImageData(0, 0, SIZE.width, SIZE.height);
}

function linesIn(cores, angle) {
  const { data } = draw(
    'black',
    cores.map((core) => ['white', ...core]),
    { angle, blend: 'source-over' },
  );
  return findLines({ ...SIZE, pixels: new Uint8Array(data.filter((_, at) => at % 4 === 0)) }, SIZE);
}

const strokesAt = (xs, colour = '#333') => xs.map((x) => [colour, x, 89, 4, 22]);
const STROKES = [60, 70, 80, 90, 100, 300, 310, 320, 330, 340];

function countStrokes(ink, span = { start: 0, end: ink.width }) {
  return inkedColumns(ink, span).filter((column, index, all) => all[index - 1] !== column - 1).length;
}

function strokesByCell(shapes) {
  const ink = lightLine(draw('#ddd', shapes), LINE).inkIn('white');
  return cellsOf(ink).map((cell) => countStrokes(ink, cell));
}

test('a line is found at its place and tilt', () => {
  fc.assert(
    fc.property(fc.double({ min: -0.5, max: 0.5, noNaN: true }), (angle) => {
      expect(linesIn([[100, 95, 200, 10]], angle)).toMatchObject([
        { angle: expect.closeTo(angle), centre: { x: expect.closeTo(200, 0), y: expect.closeTo(100, 0) } },
      ]);
    }),
    { seed: 1, numRuns: 10 },
  );
});

test('a line that the detector broke is one, and its neighbours stay apart', () => {
  const broken = [
    [20, 50, 80, 10],
    [105, 50, 80, 10],
  ];
  const lines = linesIn([...broken, [210, 50, 80, 10], [20, 66, 80, 10]]);
  expect(lines.map(({ width }) => Math.round(width)).sort()).toEqual([179, 94, 94]);
});

test('rulings are erased, and divide a line into cells', () => {
  const rulings = [
    ['#555', 0, 83, 400, 2],
    ['#555', 0, 115, 400, 2],
    ['#555', 200, 0, 2, 200],
  ];
  expect(strokesByCell([...strokesAt(STROKES), ...rulings])).toEqual([5, 5]);
});

test('a number with a cell for each digit stays whole', () => {
  const xs = [70, 110, 150, 190, 230, 270, 310];
  expect(strokesByCell([...strokesAt(xs), ...xs.map((x) => ['#555', x + 22, 0, 2, 200])])).toEqual([7]);
});

test('the edge of the next text is left out', () => {
  expect(strokesByCell(strokesAt([45, ...STROKES]))).toEqual([10]);
});

test('the edge of a shadow is no stroke', () => {
  expect(strokesByCell([...strokesAt(STROKES), ['#777', 200, 0, 200, 200]])).toEqual([10]);
});

test('light text on a dark band is ink too', () => {
  const image = draw('#235', strokesAt(STROKES, 'white'), { blend: 'source-over' });
  expect(countStrokes(lightLine(image, LINE).inkIn('white'))).toBe(10);
});

test.each(['#d33', '#44c'])('bleach takes out a stamp in %s, and leaves the print under it', (colour) => {
  const stamp = [...strokesAt([150, 170, 190], colour), [colour, 308, 89, 8, 22]];
  const line = lightLine(draw('#edc', [...strokesAt(STROKES), ...stamp]), LINE);
  expect(line.hasColour()).toBe(true);
  expect(countStrokes(line.inkIn('white'))).toBe(13);
  expect(countStrokes(line.inkIn('bleach'))).toBe(10);
});
