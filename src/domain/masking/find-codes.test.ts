import sharp from 'sharp';
import { photograph, scan, toGrey } from '../../../dev/papers/images';
import { makePaper } from '../../../dev/papers/paper';
import { containsRect } from '../geometry';
import { CODE_SEARCH_PIXELS, findCodes } from './find-codes';

const codesIn = async (jpeg) => findCodes(await toGrey(jpeg, CODE_SEARCH_PIXELS));

function expectOutlined(regions, code) {
  expect(regions).toEqual([expect.objectContaining({ kind: 'code', dismissed: false })]);
  expect(containsRect(regions[0], code)).toBe(true);
  expect(regions[0].width).toBeLessThan(1.7 * code.width);
}

test.each([2, 11, 35])(
  'outlines the code, and not the seal or the table, of badly photographed prescription %i',
  async (seed) => {
    const { jpeg, codes } = await photograph(makePaper('prescription', { seed }), { longSide: 1200 });
    expectOutlined(await codesIn(jpeg), codes[0]);
  },
);

test.each([
  ['faded', 0.55, 115],
  ['dimly lit', 0.25, 0],
])('outlines a %s code', async (_, contrast, lift) => {
  const { jpeg, codes } = await scan(makePaper('prescription'), { longSide: 1400 });
  expectOutlined(await codesIn(await sharp(jpeg).linear(contrast, lift).toBuffer()), codes[0]);
});

test.each([14, 35, 90])('outlines a coarse code of %i mm', async (side) => {
  const paper = makePaper('prescription');
  const marks = [{ kind: 'code', text: '900101-1234567 J069', x: 60, y: 90, width: side, height: side }];
  const { jpeg, codes } = await scan({ ...paper, sheet: { ...paper.sheet, marks } }, { longSide: 1450 });
  expectOutlined(await codesIn(jpeg), codes[0]);
});

test.each(['hospital', 'medicineBag'])('takes no text, rule or shadow on a %s for a code', async (kind) => {
  const { jpeg } = await photograph(makePaper(kind), { longSide: 1200 });
  expect(await codesIn(jpeg)).toEqual([]);
});

test.each([0, 1, 300])('finds nothing in a black image of %i pixels a side', (side) => {
  expect(findCodes({ width: side, height: side, pixels: new Uint8Array(side * side) })).toEqual([]);
});
