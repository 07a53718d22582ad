import fc from 'fast-check';
import { assortedPaper } from '../../../dev/papers/assortment';
import { idealPage, makePaper, PAPER_KINDS } from '../../../dev/papers/paper';
import { RECUTS, tilted } from '../../../test/support/recut-page';
import { hospitalReceipt, read, typedPage } from '../../../test/support/typed-page';
import { sortBy } from '../collections';

const PAPERS = [
  ...PAPER_KINDS.map((kind) => makePaper(kind)),
  ...Array.from({ length: 11 }, (_, seed) => assortedPaper('receipts', seed)),
];

const comparable = (parts) => sortBy(parts, (part) => part.amount).map(({ item, ...part }) => part);

describe.each(Object.entries(RECUTS))('a page %s', (_, recut) => {
  it('gives every field, part and mark of every kind of paper', () => {
    for (const paper of PAPERS) {
      const { kind, seed, truth } = paper;
      const { fields, parts, marks } = read(recut(idealPage(paper)));
      const values = Object.fromEntries(Object.entries(fields).map(([name, field]) => [name, field.value]));
      expect({ kind, seed, ...values, parts: comparable(parts), marks }).toEqual({
        kind,
        seed,
        ...truth,
        parts: comparable(truth.parts),
      });
    }
  });
});

describe('a badly recognized receipt', () => {
  const FAULTS = {
    lost: () => '',
    syllable: (text, at) => text.replace(new RegExp(`(?<=^.{${at}})[가-힣]`), '뷁'),
    digit: (text, at) => text.replace(new RegExp(`(?<=^.{${at}})\\d`), (digit) => (Number(digit) + 3) % 10),
  };
  const fault = fc.record({
    kind: fc.constantFrom(...Object.keys(FAULTS)),
    box: fc.noBias(fc.nat(999)),
    at: fc.nat(5),
  });

  it('never gives a wrong amount without a flag', () => {
    const receipts = PAPERS.filter(({ truth }) => truth.type === 'receipt');
    const property = fc.property(
      fc.nat(receipts.length - 1),
      fc.array(fault, { minLength: 40, maxLength: 80 }),
      (index, faults) => {
        const paper = receipts[index];
        const page = idealPage(paper);
        for (const { kind, box, at } of faults.slice(0, page.boxes.length / 2)) {
          const hit = page.boxes[box % page.boxes.length];
          hit.text = FAULTS[kind](hit.text, at);
        }
        const { value, doubt } = read(page).fields.patientPaid;
        return doubt !== null || value === paper.truth.patientPaid;
      },
    );
    fc.assert(property, { seed: 1, numRuns: 100, endOnFailure: true });
  });
});

it('points to where a value was read on the image as it was photographed', () => {
  const { fields, boxes } = read(tilted(5)(typedPage(hospitalReceipt({ total: '39.500' }))));
  const { where } = boxes.find((box) => box.text === '39.500');
  for (const side of ['x', 'y', 'width', 'height'])
    expect(fields.patientPaid.where[side]).toBeCloseTo(where[side]);
});

it('takes any boxes at all, and keeps its places on the image', () => {
  const point = fc.record({ x: fc.integer({ min: -50, max: 500 }), y: fc.integer({ min: -50, max: 500 }) });
  const text = fc.oneof(fc.string({ unit: 'binary' }), fc.constantFrom(...hospitalReceipt().split(/[|\n]/)));
  const boxes = fc.array(fc.record({ text, corners: fc.tuple(point, point, point, point) }), {
    maxLength: 40,
  });
  const property = fc.property(boxes, fc.array(fc.string({ unit: 'binary' })), (some, words) => {
    const { fields } = read({ width: 450, height: 450, boxes: some }, words);
    const sides = Object.values(fields).flatMap((field) => Object.values(field.where ?? {}));
    return sides.every((side) => side >= 0 && side <= 1);
  });
  fc.assert(property, { seed: 1, numRuns: 200, endOnFailure: true });
});

describe('legibility', () => {
  const smudged = typedPage('진료비 계산셔\n환자부당 종액 | 39,500\n뷁궭 쉚');

  it('leaves the fields of an empty page empty and flagged', () => {
    const { legibility, fields } = read({ width: 100, height: 100, boxes: [] });
    expect(legibility).toBe('noText');
    expect(Object.values(fields).map((field) => field.value)).toEqual(Array(6).fill(null));
    expect(fields.patientPaid.doubt).toBe('notFound');
  });

  it('blames blur where the labels survive but the recognizer doubts nearly everything', () => {
    const page = typedPage('진료비 계산서\n환자부담 총액 | 39,500\n진료기간\n상호');
    const boxes = page.boxes.map((box) => ({ ...box, confidence: 0.3 }));
    expect(read(page).legibility).toBe('legible');
    expect(read({ ...page, boxes }).legibility).toBe('blurred');
  });

  it('blames blur where large text is misread, and size where small text is', () => {
    expect(read(smudged).legibility).toBe('blurred');
    expect(read(RECUTS['at half the size'](smudged)).legibility).toBe('tooSmall');
  });

  it('has no complaint about a sharp page of another kind', () => {
    expect(read('오늘의 장보기\n두부 | 2,900\n사과 | 8,000').legibility).toBe('legible');
  });

  it('has no complaint about a small photo that was read without doubt', () => {
    expect(read(RECUTS['at half the size'](typedPage(hospitalReceipt()))).legibility).toBe('legible');
  });
});
