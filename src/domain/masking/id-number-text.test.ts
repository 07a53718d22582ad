import fc from 'fast-check';
import examples from './id-number-examples.json';
import { findIdNumberSpans, redactIdNumbers } from './id-number-text';

const TODAY = '2025-06-01';

test.each(examples)('"$line" holds $regions', ({ line, regions }) => {
  expect(findIdNumberSpans(line, TODAY)).toHaveLength(regions);
});

test.each([
  ['엄마 900101-2234567 감기', '엄마 ******-******* 감기'],
  ['9OO1O1-l234567', '******-*******'],
  ['９００１０１－１２３４５６７', '******－*******'],
  ['900101ㅡ1234567', '******ㅡ*******'],
  ['900101 1234567', '****** *******'],
  ['900101.1234567', '******.*******'],
  ['9 0 0 1 0 1 1 2 3 4 5 6 7', '* * * * * * * * * * * * *'],
  ['900101-\n1234567', '******-\n*******'],
  ['900101-1......', '******-*......'],
  ['900101-1xxxxxx', '******-*xxxxxx'],
  ['9001011******', '*************'],
  ['******-1234567', '******-*******'],
  ['김하늘(900101-2) 12,300원', '김하늘(******-*) 12,300원'],
  ['907101-1234567', '******-*******'],
  ['900101-12367', '******-*****'],
  ['1900101-12345671', '*******-********'],
  ['900101-1그34567', '******-*그*****'],
  ['210305-3그34567', '******-*그*****'],
  ['9001이-1234567', '****이-*******'],
  ['00101-1...', '*****-*...'],
  ['900101-ㅠㅠㅠ', '******-ㅠㅠㅠ'],
  ['900101는1234567', '******는*******'],
  ['900101123****', '*************'],
  ['200305-4123456', '******-*******'],
  ['12 900101-1234567 3', '12 ******-******* 3'],
])('redacts %j', (text, redacted) => {
  expect(redactIdNumbers(text, TODAY)).toBe(redacted);
});

test.each([
  '250310-123456',
  '202503-1234567',
  '250310-',
  '110310-0012',
  '2025.03.10-1234567',
  '02-1234567',
  '20250310-1234',
  '20250310-1234567',
  '940915******1234',
  '536510-******-1234',
  '900101-24-123456',
  '110-900101-12345',
  '640102170 1250',
  '250310 ******27,700',
  '2025-03-10 ~ 2025-03-17',
  '2512314123456',
  '9002301234567',
  '||||||-|||||||',
])('leaves %j alone', (text) => {
  expect(redactIdNumbers(text, TODAY)).toBe(text);
});

test('no digit of any number is left, whatever words surround it', () => {
  const birth = fc.date({ min: new Date('1920-01-01'), max: new Date(TODAY), noInvalidDate: true });
  const words = fc.stringMatching(/^[가-힣a-zA-Z (),:|]{0,12}$/);
  const dash = fc.constantFrom('-', '', ' ', ' - ', '–');
  fc.assert(
    fc.property(birth, dash, fc.stringMatching(/^\d{6}$/), words, words, (day, mark, rest, before, after) => {
      const digits = day.toISOString().slice(2, 10).replace(/-/g, '');
      const number = `${digits}${mark}${day.getUTCFullYear() < 2000 ? 2 : 3}${rest}`;
      expect(redactIdNumbers(before + number + after, TODAY)).not.toMatch(/\d/);
    }),
    { seed: 1, numRuns: 500 },
  );
});

test("one character lost, added or misread anywhere leaves no digit of an adult's number", () => {
  const birth = fc.date({ min: new Date('1930-01-01'), max: new Date('1999-12-31'), noInvalidDate: true });
  const slip = fc.record({ at: fc.nat(13), lost: fc.nat(1), added: fc.constantFrom('', ...'그?(A/.:% ') });
  fc.assert(
    fc.property(birth, fc.stringMatching(/^[12]\d{6}$/), slip, (day, tail, { at, lost, added }) => {
      const number = `${day.toISOString().slice(2, 10).replace(/-/g, '')}-${tail}`;
      const misread = number.slice(0, at) + added + number.slice(at + lost);
      expect(redactIdNumbers(`김하늘 ${misread} 외래`, TODAY)).toMatch(/^김하늘 \D+ 외래$/);
    }),
    { seed: 1, numRuns: 2000 },
  );
});
