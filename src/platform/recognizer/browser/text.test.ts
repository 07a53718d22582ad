import fc from 'fast-check';

import { align } from './align';
import { SURE, textOf } from './glyphs';
import { mergeLatin } from './latin';
import { mergeDigits } from './merge-digits';
import { confidenceOf } from './read-cell';
import { vote } from './vote';

const read = (text, confidence = 0.97) => Array.from(text, (character) => ({ text: character, confidence }));
const outcomeOf = (glyphs) => [textOf(glyphs), confidenceOf(glyphs) >= SURE ? 'sure' : 'in doubt'];

test('an alignment keeps both sequences whole, and pairs all of one that lies within the other', () => {
  const marked = fc.array(fc.tuple(fc.constantFrom(...'가나다12'), fc.boolean()), { maxLength: 12 });
  fc.assert(
    fc.property(marked, (items) => {
      const whole = items.map(([item]) => item);
      const part = items.filter(([, isKept]) => isKept).map(([item]) => item);
      const pairs = align(whole, part, (a, b) => (a === b ? 0 : 1));
      expect(pairs.flatMap(([a]) => a ?? [])).toEqual(whole);
      expect(pairs.filter(([a, b]) => a === b).map(([, b]) => b)).toEqual(part);
    }),
    { seed: 1 },
  );
});

test.each([
  ['합계 45,300', '45,300', '합계 45,300', 'sure'],
  ['45,300', '45.300', '45,300', 'sure'],
  ['45,800', '45,300', '45,300', 'in doubt'],
  ['금,217,890', '3,217,890', '3,217,890', 'in doubt'],
  ['2군1,600', '211,600', '211,600', 'in doubt'],
  ['5,300', '45,300', '45,300', 'in doubt'],
  ['2025703710', '2025/03/10', '2025/03/10', 'sure'],
  ['2025년03월10일', '20254039102', '2025년03월10일', 'sure'],
  ['12,300원', '12,3009', '12,300원', 'sure'],
])('Tesseract’s %s and the digit model’s %s make %s, %s', (hangul, digits, ...outcome) => {
  expect(outcomeOf(mergeDigits(read(hangul), read(digits)))).toEqual(outcome);
});

test('an unsure syllable beside a number counts only where it is part of a name', () => {
  const number = read(' 02-123-4567');
  expect(outcomeOf([...read('전화', 0.4), ...number])[1]).toBe('sure');
  expect(outcomeOf([...read('새봄약국', 0.4), ...number])[1]).toBe('in doubt');
});

test('a digit that both models only guess stays in doubt', () => {
  expect(outcomeOf(mergeDigits(read('39,200', 0.5), read('39,200', 0.5)))).toEqual(['39,200', 'in doubt']);
});

test.each([
  ['491', '8491'],
  ['과,300', '8,300'],
])('%s stays in doubt where the digit model guesses %s', (hangul, digits) => {
  const guess = [...read(digits[0], 0.4), ...read(digits.slice(1))];
  expect(outcomeOf(mergeDigits(read(hangul, 0.7), guess))).toEqual([hangul, 'in doubt']);
});

test.each([
  [['한빛약국', '한빛약국', '한빛약국'], 'sure'],
  [['한빚약국', '한빛악국', '한빛약극'], 'in doubt'],
  [['한약국', '한빛약국', '한빛약국인'], 'in doubt'],
])('the readings %j elect 한빛약국, %s', (readings, verdict) => {
  expect(outcomeOf(vote(readings.map((text) => read(text))))).toEqual(['한빛약국', verdict]);
});

test('a syllable that most readings barely see is not voted away', () => {
  const guess = [...read('으'), ...read('틈', 0.01), ...read('약국')];
  expect(outcomeOf(vote([guess, guess, read('으약국')]))).toEqual(['으틈약국', 'in doubt']);
});

test.each([
  ['5새봄치과', 'S2l', 'S새봄치과', 'in doubt'],
  ['\\/여성병원', 'W', 'W여성병원', 'in doubt'],
  ['365한빛약국', '365', '365한빛약국', 'sure'],
  ['새봄이비인후과', 'OIH', '새봄이비인후과', 'sure'],
])('%s with the Latin letters %s is %s, %s', (name, latin, ...outcome) => {
  expect(outcomeOf(mergeLatin(read(name), read(latin)))).toEqual(outcome);
});
