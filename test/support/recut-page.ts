import { sortBy } from '@/domain/collections';
import { boundsOf } from '@/domain/geometry';
import { boxesOf } from '@/domain/recognition';

/** The same page as another recognizer might hand it over. */

const between = (a, b, share) => ({ x: a.x + (b.x - a.x) * share, y: a.y + (b.y - a.y) * share });
const heightOf = ({ corners: [a, , , d] }) => Math.hypot(d.x - a.x, d.y - a.y);
const widthOf = (text) => [...text].reduce((sum, char) => sum + (/[ -~]/.test(char) ? 0.5 : 1), 0);

function frameAround(boxes) {
  const { x, y, width, height } = boundsOf(boxes.flatMap((box) => box.corners));
  return { left: x, top: y, width, height };
}

function moved(page, move) {
  return { ...page, boxes: page.boxes.map((box) => ({ ...box, corners: box.corners.map(move) })) };
}

/** Groups boxes, taken in order, with the first group whose last box they follow. */
function chains(boxes, follows) {
  const groups = [];
  for (const box of boxes) {
    const group = groups.find((each) => follows(each.at(-1), box));
    if (group) group.push(box);
    else groups.push([box]);
  }
  return groups;
}

function inWords(page) {
  const boxes = page.boxes.flatMap((box) =>
    [...box.text.matchAll(/\S+/g)].map(({ 0: text, index }) => {
      const [a, b, c, d] = box.corners;
      const [from, to] = [index, index + text.length].map(
        (at) => widthOf(box.text.slice(0, at)) / widthOf(box.text),
      );
      return {
        ...box,
        text,
        corners: [between(a, b, from), between(a, b, to), between(d, c, to), between(d, c, from)],
      };
    }),
  );
  return { ...page, boxes };
}

/** Joins boxes on one line that are less than `gap` text heights apart. */
const joined = (gap) => (page) => {
  const lines = chains(
    sortBy(page.boxes, (box) => box.corners[0].x),
    (last, box) => {
      const end = between(last.corners[1], last.corners[2], 0.5);
      const start = between(box.corners[0], box.corners[3], 0.5);
      const height = Math.min(heightOf(last), heightOf(box));
      return Math.abs(start.y - end.y) < 0.35 * height && start.x - end.x < gap * height;
    },
  );
  const boxes = lines.map((line) => ({
    text: line.map((box) => box.text).join(' '),
    corners: [line[0].corners[0], line.at(-1).corners[1], line.at(-1).corners[2], line[0].corners[3]],
  }));
  return { ...page, boxes };
};

/** Lines that stand close under one another become one block, with only an upright frame around it. */
function inBlocks(page) {
  const paragraphs = chains(
    sortBy(page.boxes, (box) => box.corners[0].y),
    (last, box) => {
      const [above, below] = [frameAround([last]), frameAround([box])];
      const step = (below.top - above.top) / heightOf(box);
      const shared =
        Math.min(above.left + above.width, below.left + below.width) - Math.max(above.left, below.left);
      return step > 0.6 && step < 1.8 && shared > 0.6 * Math.max(above.width, below.width);
    },
  );
  const blocks = paragraphs.map((lines) => ({
    text: lines.map((line) => line.text).join('\n'),
    frame: frameAround(lines),
  }));
  return { ...page, boxes: boxesOf({ blocks }) };
}

function inFrames(page) {
  return {
    ...page,
    boxes: boxesOf({ blocks: page.boxes.map((box) => ({ ...box, frame: frameAround([box]) })) }),
  };
}

const scaled = (factor) => (page) => ({
  ...moved(page, ({ x, y }) => ({ x: x * factor, y: y * factor })),
  width: page.width * factor,
  height: page.height * factor,
});

export const tilted = (degrees) => (page) => {
  const [cos, sin] = [Math.cos, Math.sin].map((of) => of((degrees * Math.PI) / 180));
  const [middleX, middleY] = [page.width / 2, page.height / 2];
  return moved(page, ({ x, y }) => ({
    x: middleX + (x - middleX) * cos - (y - middleY) * sin,
    y: middleY + (x - middleX) * sin + (y - middleY) * cos,
  }));
};

const shuffled = (page) => ({
  ...page,
  boxes: sortBy(page.boxes, ({ corners: [{ x, y }] }) => Math.sin(x * 12.9898 + y * 78.233)),
});

export const RECUTS = {
  'as it is': (page) => page,
  'in words': inWords,
  'in lines': joined(1.5),
  'with neighbouring cells joined': joined(6),
  'in multi-line blocks': inBlocks,
  shuffled,
  'at half the size': scaled(0.5),
  'at three times the size': scaled(3),
  'tilted by 5°': tilted(5),
  'in words tilted by -5°': (page) => tilted(-5)(inWords(page)),
  'tilted by 5° with only upright frames': (page) => inFrames(tilted(5)(page)),
};
