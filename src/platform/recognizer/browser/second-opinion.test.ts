import { createCanvas, GlobalFonts } from '@napi-rs/canvas';
import { readFileSync } from 'node:fs';

import { findSyllables } from './find-syllables';
import { SURE, textOf } from './glyphs';
import { lightLine } from './lights';
import { confidenceOf } from './read-cell';
import { withSecondOpinion } from './second-opinion';
import { parseSyllableModel } from './syllable-model';

const MODEL = parseSyllableModel(new Uint8Array(readFileSync(`${__dirname}/syllable-model.bin`)).buffer);
GlobalFonts.registerFromPath('node_modules/pretendard/dist/public/static/Pretendard-Regular.otf', 'print');

function check(printed, read, confidence) {
  const context = createCanvas(300, 60).getContext('2d');
  context.fillStyle = '#ddd';
  context.fillRect(0, 0, 300, 60);
  Object.assign(context, { fillStyle: '#333', font: '20px print', textAlign: 'center' });
  context.fillText(printed, 150, 37);
  const box = {
    centre: { x: 150, y: 30 },
    angle: 0,
    width: context.measureText(printed).width + 8,
    height: 26,
  };
  const ink = lightLine(context.getImageData(0, 0, 300, 60), box).inkIn('white');
  return withSecondOpinion(
    Array.from(read, (text) => ({ text, confidence })),
    (syllables) => findSyllables(MODEL, ink, { start: 0, end: ink.width }, syllables),
  );
}

test.each([
  ['a final consonant', '남새봄의원', '날새봄의원'],
  ['a square initial', '민들레치과', '인들레치과'],
  ['a syllable that Tesseract lacks', '상호 : 새봄팜약국', '상호 : 새봄밤약국'],
])('%s is put right', (_, printed, read) => {
  expect(textOf(check(printed, read, 0.6))).toBe(printed);
});

test('a name that both models read alike is sure', () => {
  expect(confidenceOf(check('푸른솔내과의원', '푸른솔내과의원', 0.75))).toBeGreaterThanOrEqual(SURE);
});

test('a slip that Tesseract is sure of does not stay both wrong and sure', () => {
  const glyphs = check('남새봄의원', '날새봄의원', 1);
  expect(textOf(glyphs) === '남새봄의원' || confidenceOf(glyphs) < SURE).toBe(true);
});
