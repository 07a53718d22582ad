import fc from 'fast-check';
import { assortedPaper } from '../../../dev/papers/assortment';
import { idealPage, makePaper } from '../../../dev/papers/paper';
import { findText, placesOf } from '../../../dev/papers/sheet';
import { groupBy, sortBy } from '../collections';
import { boundsOf, containsRect, toFractions } from '../geometry';
import { cornersOfRect } from '../recognition';
import { findIdNumbers } from './find-id-numbers';
import examples from './id-number-examples.json';

const TODAY = '2025-06-01';
const PAGE = { width: 4000, height: 4000 };

const box = (text, x, y, width = 12 * text.length, height = 20) => ({
  text,
  corners: cornersOfRect({ x, y, width, height }),
});
const find = (...boxes) => findIdNumbers({ ...PAGE, boxes }, TODAY);
const textsOf = ({ redacted }) => redacted.boxes.map(({ text }) => text);
const isOutlined = ({ regions }, { corners }) =>
  regions.some((region) => containsRect(region, toFractions(boundsOf(corners), PAGE)));

describe.each(examples)('"$line"', ({ line, regions }) => {
  test(`has ${regions}, as one box and as words`, () => {
    const words = [...line.matchAll(/\S+/g)].map((word) => box(word[0], 100 + 12 * word.index, 100));
    expect(find(box(line, 100, 100)).regions).toHaveLength(regions);
    expect(find(...words.reverse()).regions).toHaveLength(regions);
  });
});

test.each([
  ['side by side', box('900101', 100, 100), box('-1234567', 180, 102)],
  ['overlapping at the dash', box('900101-', 100, 100), box('-1234567', 172, 100)],
  ['in cells of their own', box('900101', 100, 100), box('1234567', 320, 100)],
  ['wrapped in a narrow cell', box('900101-', 100, 100), box('1234567', 100, 126)],
])('halves %s make one region', (_, first, second) => {
  const found = find(second, first);
  expect(found.regions).toHaveLength(1);
  expect([first, second].map((half) => isOutlined(found, half))).toEqual([true, true]);
  expect(textsOf(found).join('')).not.toMatch(/\d/);
});

test('all of an upright frame around sideways text is outlined', () => {
  const frame = box('주민등록번호 900101-1234567', 100, 100, 20, 300);
  expect(isOutlined(find(frame), frame)).toBe(true);
});

test.each([
  ['its first digit', box('00101-1234567', 112, 100)],
  ['its second half', box('900101-', 100, 100)],
  ['its last digits', box('900101-1234', 100, 100)],
])('a number is wholly outlined where no box holds %s', (_, read) => {
  expect(isOutlined(find(read), box('900101-1234567', 100, 100))).toBe(true);
});

test.each([
  ['9088286700980', 0.97, 1],
  ['9088286700980', 1, 0],
  ['2025031000123', 0.72, 0],
])('%s, no day of birth, at a confidence of %f gives %i regions', (text, confidence, regions) => {
  expect(find({ ...box(text, 100, 100), confidence }).regions).toHaveLength(regions);
});

describe('a label whose number was not read', () => {
  test.each([
    '주민등록번호',
    '주 민 등 록 번 호',
    '주민동록번호',
    '주민흥록변호',
    '수민등록번호',
    '주민번호:',
    '외국인등록번호',
  ])('%s has the cell beside it outlined', (label) => {
    const found = find(box(label, 100, 100, 120));
    expect(found.regions.map(({ kind }) => kind)).toEqual(['cell']);
    expect(isOutlined(found, box('900101-1234567', 260, 100))).toBe(true);
  });

  test.each([
    ['주민등록', '번호'],
    ['주민', '등록번호'],
  ])('%s over %s has the cell between their lines outlined', (first, second) => {
    const found = find(box(first, 100, 100, 80), box(second, 100, 128, 80));
    expect(found.regions).toHaveLength(1);
    expect(isOutlined(found, box('900101-1234567', 220, 114))).toBe(true);
  });

  test('loses the digits in that cell, and no others', () => {
    const scraps = box('9Ø01 니2345', 260, 100, 170);
    const others = [box('2025-03-10', 260, 65), box('02-000-1234', 700, 100)];
    const found = find(box('주민등록번호', 100, 100, 120), scraps, ...others);
    expect(isOutlined(found, scraps)).toBe(true);
    expect(textsOf(found).slice(1)).toEqual(['*Ø** 니****', '2025-03-10', '02-000-1234']);
  });

  test('loses the digits in its own box', () => {
    expect(textsOf(find(box('주민번호 90?10112?4567', 100, 100)))).toEqual(['주민번호 **?*****?****']);
  });

  test('loses the digits below it where it heads a column', () => {
    const scraps = box('90?10112?4567', 80, 135);
    const found = find(box('주민등록번호', 100, 100, 120), scraps);
    expect(isOutlined(found, scraps)).toBe(true);
    expect(textsOf(found)[1]).not.toMatch(/\d/);
  });

  test.each([
    '환자등록번호',
    '김민주 등록번호',
    '이영민 등록번호',
    '주문번호',
    '주소 전화번호',
    '외래 사업자등록번호',
    '주민등록번호를 적지 않습니다',
    '주민등록번호 또는 전화번호',
    '주민등록번호 -또는 전화번호',
  ])('%s is no such label', (text) => expect(find(box(text, 100, 100)).regions).toEqual([]));
});

describe('on generated papers', () => {
  const joinRow = (cells) => ({
    ...boundsOf(cells.flatMap(cornersOfRect)),
    text: sortBy(cells, ({ x }) => x)
      .map(({ text }) => text)
      .join(' '),
  });
  const CUTS = {
    words: (sheet) => findText(sheet, /\S+/g),
    cells: (sheet) => findText(sheet, /.+/g),
    rows: (sheet) => [...groupBy(findText(sheet, /\S+/g), ({ y }) => y.toFixed(1)).values()].map(joinRow),
  };
  const seeds = fc.nat(10_000);
  const cuts = fc.constantFrom(...Object.keys(CUTS));
  const angles = fc.constantFrom(0, -5, 5, 12, 90, 183, 270);

  function lay(rect, degrees) {
    const [cos, sin] = [Math.cos, Math.sin].map((of) => 10 * of((degrees * Math.PI) / 180));
    const corners = cornersOfRect({ ...rect, x: rect.x - 130, y: rect.y - 130 });
    return {
      text: rect.text,
      corners: corners.map(({ x, y }) => ({ x: 2000 + x * cos - y * sin, y: 2000 + x * sin + y * cos })),
    };
  }
  const findOn = ({ sheet }, cut, degrees) =>
    find(...sortBy(CUTS[cut](sheet), ({ text }) => text).map((mark) => lay(mark, degrees)));

  test('the number is outlined and starred however the page is cut, ordered and turned', () => {
    fc.assert(
      fc.property(seeds, cuts, angles, (seed, cut, degrees) => {
        const paper = assortedPaper('idNumbers', seed);
        const found = findOn(paper, cut, degrees);
        expect(found.regions.map(({ kind }) => kind)).toEqual(['number']);
        expect(isOutlined(found, lay(placesOf(paper.sheet, paper.facts.idNumber)[0], degrees))).toBe(true);
        expect(textsOf(found).join(' ')).toContain(paper.facts.idNumber.replace(/\d/g, '*').split(' ')[0]);
      }),
      { seed: 1, numRuns: 200 },
    );
  });

  test('a receipt without one is left as it is', () => {
    fc.assert(
      fc.property(seeds, cuts, angles, (seed, cut, degrees) => {
        expect(findOn(assortedPaper('receipts', seed), cut, degrees).regions).toEqual([]);
      }),
      { seed: 1, numRuns: 100 },
    );
  });

  test.each(['prescription', 'paymentCertificate', 'briefPrescription'])(
    'a %s keeps its name in sight',
    (kind) => {
      const paper = makePaper(kind);
      const [region] = findIdNumbers(idealPage(paper), TODAY).regions;
      const name = toFractions(placesOf(paper.sheet, paper.facts.patientName)[0], paper.sheet);
      const hidden = cornersOfRect(name).filter((corner) =>
        containsRect(region, { ...corner, width: 0, height: 0 }),
      );
      expect(hidden).toEqual([]);
    },
  );
});
