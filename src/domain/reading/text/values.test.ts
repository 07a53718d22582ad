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

it.each(['02-000-1234', '2025-03-10', '14:05', '250mg', '701호', '(1+2+3)', ''])(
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
  '2025/03/0914:05',
  '2O25-O3-O9',
  '20250309-00012',
])('reads %s as 9 March 2025', (text) => {
  expect(dateIn(text)).toBe('2025-03-09');
});

it.each(['2025-02-30', '123-45-67891', '02-000-1234', '12,300', ''])('finds no date in "%s"', (text) => {
  expect(dateIn(text)).toBeNull();
});
