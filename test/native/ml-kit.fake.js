/** ML Kit's native module. The library's own JavaScript runs on top. */
const { NativeModules } = require('react-native');

const { codedError, isIos } = require('./device');
const { disk } = require('./disk.fake');

const seesNothing = () => [];

/**
 * `sees(bytes, uri)` gives the lines on an image as `{text, corners}`, or a promise of them. Where it throws,
 * recognition fails. `calls` holds each call's arguments.
 */
const mlKit = { sees: seesNothing, calls: [] };

function place(text, corners) {
  const round = isIos ? Number : Math.round;
  const cornerPoints = corners.map(({ x, y }) => ({ x: round(x), y: round(y) }));
  const [xs, ys] = [cornerPoints.map(({ x }) => x), cornerPoints.map(({ y }) => y)];
  const [left, top] = [Math.min(...xs), Math.min(...ys)];
  return {
    text,
    cornerPoints,
    frame: { left, top, width: Math.max(...xs) - left, height: Math.max(...ys) - top },
  };
}

/** A Hangul syllable is as wide as two digits. */
const widthOf = (text) => text.replace(/[^ -~]/g, '..').length;

function wordsOf({ text, corners: [topLeft, topRight, bottomRight, bottomLeft] }) {
  const before = (index, from, to) => {
    const share = widthOf(text.slice(0, index)) / widthOf(text);
    return { x: from.x + (to.x - from.x) * share, y: from.y + (to.y - from.y) * share };
  };
  return Array.from(text.matchAll(/\S+/g), ({ 0: word, index }) =>
    place(word, [
      before(index, topLeft, topRight),
      before(index + word.length, topLeft, topRight),
      before(index + word.length, bottomLeft, bottomRight),
      before(index, bottomLeft, bottomRight),
    ]),
  );
}

function blockOf(line) {
  const placed = { ...place(line.text, line.corners), recognizedLanguages: [{ languageCode: 'ko' }] };
  return { ...placed, lines: [{ ...placed, elements: wordsOf(line) }] };
}

NativeModules.TextRecognition = {
  async recognize(uri, script) {
    mlKit.calls.push({ uri, script });
    try {
      const lines = await mlKit.sees(disk.read(uri), uri);
      const legible = (text) => (script === 'Korean' ? text : text.replace(/[가-힣]/g, '?'));
      const blocks = lines.map((line) => blockOf({ ...line, text: legible(line.text) }));
      return { text: blocks.map((block) => block.text).join('\n'), blocks };
    } catch {
      throw codedError(isIos ? 'Text Recognition' : 'Text recognition failed', 'Text recognition failed');
    }
  },
};

beforeEach(() => void Object.assign(mlKit, { sees: seesNothing, calls: [] }));

module.exports = { mlKit };
