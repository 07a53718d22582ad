import fc from 'fast-check';
import { addDays } from '../../dates';
import { amountIn } from './amounts';
import { dateIn } from './dates';

it.each([
  '12,300',
  '12300',
  '12.300원',
  '12, 300',
  '****12,300',
  '₩12,300',
  '⑧ 12,300',
  '12,3OO',
  '１２,３００',
  '12,3002',
])('reads %s as 12,300 won', (text) => {
  expect(amountIn(text)).toBe(12_300);
});

it.each(['02-000-1234', '2025-03-10', '14:05', '250mg', ',600', '701호', '(1+2+3)', ''])(
  'finds no amount in "%s"',
  (text) => {
    expect(amountIn(text)).toBeNull();
  },
);

it.each([
  '2025-03-09',
  '2025.03.09',
  '2025. 3. 9.',
  '2025년03월09일',
  '2025 닌 03 뭘 09 일',
  '20250309',
  '25.03.09',
  '25 03.09까지',
  '2025-03-009',
  '2025/03/0914:05',
  '2O25-O3-O9',
  '20250309-00012',
])('reads %s as 9 March 2025', (text) => {
  expect(dateIn(text)).toBe('2025-03-09');
});

it.each(['2025-02-30', '2025 5년03월', '123-45-67891', '02-000-1234', '12,300', ''])(
  'finds no date in "%s"',
  (text) => {
    expect(dateIn(text)).toBeNull();
  },
);

const SEEDED = { seed: 1, numRuns: 300 };

it('reads any amount back, however it is grouped and whatever stands around it', () => {
  const property = fc.property(
    fc.integer({ min: 100, max: 99_999_999 }),
    fc.constantFrom(',', '.', ', ', ''),
    fc.constantFrom('', '₩', '***', '합계 : ', '⑧'),
    fc.constantFrom('', '원', ' 원', ' |'),
    (won, separator, before, after) =>
      amountIn(before + won.toLocaleString('en').replaceAll(',', separator) + after) === won,
  );
  fc.assert(property, SEEDED);
});

it('reads any day back in every spelling, and no amount in it', () => {
  const property = fc.property(
    fc.nat(11_000).map((days) => addDays('2001-01-01', days)),
    fc.constantFrom('20$1-$2-$3', '20$1.$2.$3.', '20$1년 $2월 $3일', '20$1/$2/$3 14:05', '$1.$2.$3'),
    fc.constantFrom('', '진료기간 ', '수납일:'),
    (day, spelling, label) => {
      const text = label + day.replace(/20(..)-(..)-(..)/, spelling);
      return dateIn(text) === day && amountIn(text) === null;
    },
  );
  fc.assert(property, SEEDED);
});
