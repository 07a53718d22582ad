import { type } from 'arktype';

import { maxBy } from '@/domain/collections';
import { boundsOf } from '@/domain/geometry';
import { boxesOf, type RecognizedPage } from '@/domain/recognition';

const point = type({ x: 'number', y: 'number' });
const placedText = type({
  text: 'string',
  'frame?': { left: 'number', top: 'number', width: 'number >= 0', height: 'number >= 0' },
  'cornerPoints?': [point, point, point, point],
  'confidence?': 'number',
});
const line = placedText.merge({ 'elements?': placedText.array() });
const recognition = type({
  blocks: placedText.merge({ 'lines?': line.array() }).array(),
  'width?': 'number > 0',
  'height?': 'number > 0',
});

/** Takes ML Kit's shape, or blocks alone. A page that gives no size ends where its text does. */
export function pageFromJson(json: unknown): RecognizedPage {
  const { width, height, blocks } = recognition.assert(json);
  const boxes = boxesOf({ blocks });
  const corners = boxes.flatMap((box) => box.corners);
  const reach = (axis: 'x' | 'y'): number =>
    Math.max(1, maxBy(corners, (corner) => corner[axis])?.[axis] ?? 0);
  return { boxes, width: width ?? reach('x'), height: height ?? reach('y') };
}

/** ML Kit's shape, with the page's size and each line's confidence added. */
export function pageToJson({ width, height, boxes }: RecognizedPage): object {
  const blocks = boxes.map(({ text, corners, confidence }) => {
    const cornerPoints = corners.map(({ x, y }) => ({ x: Math.round(x), y: Math.round(y) }));
    const { x: left, y: top, ...size } = boundsOf(cornerPoints);
    const placed = { text, frame: { left, top, ...size }, cornerPoints, recognizedLanguages: [] };
    return { ...placed, lines: [{ ...placed, confidence, elements: [] }] };
  });
  return { width, height, text: boxes.map((box) => box.text).join('\n'), blocks };
}
