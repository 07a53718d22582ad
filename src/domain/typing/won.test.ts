import fc from 'fast-check';

import { groupDigits, MAX_WON, parseWon, regroupWhileTyping } from './won';

const amounts = fc.integer({ min: 0, max: MAX_WON });
const fullWidth = (text) =>
  text.replace(/[\d,]/g, (sign) => String.fromCharCode(sign.charCodeAt(0) + 0xfee0));

test('every spelling of an amount gives that amount', () => {
  const property = fc.property(amounts, (amount) => {
    const grouped = amount.toLocaleString('en-US');
    const inUnits = `${Math.floor(amount / 10_000)}만 ${Math.floor(amount / 1000) % 10}천 ${amount % 1000}원`;
    const spellings = [
      grouped,
      `${amount}원`,
      ` ₩${grouped} `,
      `\\${amount}`,
      `${grouped} KRW`,
      `￦${fullWidth(grouped)}`,
      inUnits,
    ];
    expect(spellings.map(parseWon)).toEqual(spellings.map(() => amount));
    expect(groupDigits(amount)).toBe(grouped);
  });
  fc.assert(property, { seed: 1 });
});

test.each([
  ['1만 2천', 12_000],
  ['만원', 10_000],
  ['1.5만', 15_000],
  ['3백만', 3_000_000],
  ['1,000만원', 10_000_000],
  ['1억', 100_000_000],
  ['1만 2천'.normalize('NFD'), 12_000],
])('%s is %i won', (typed, amount) => {
  expect(parseWon(typed)).toBe(amount);
});

test.each([
  '',
  '12.300',
  '1,23',
  '12,3000',
  '-500',
  '1e3',
  '0x10',
  '12 300',
  '2천 1만 3만',
  '1만 20000',
  'abc',
])('"%s" is unclear, and gives no amount', (typed) => expect(parseWon(typed)).toBeNull());

test('commas keep up with digits typed one by one', () => {
  const property = fc.property(amounts, (amount) => {
    const shown = [...String(amount)].reduce((text, digit) => regroupWhileTyping(text, text + digit), '');
    expect(shown).toBe(groupDigits(amount));
  });
  fc.assert(property, { seed: 1 });
});

test.each(['12,300', '1,234,500', '1만 2천', '12300원', '₩12,300'])(
  '%s typed key by key keeps its value',
  (typed) => {
    const shown = [...typed].reduce((text, key) => regroupWhileTyping(text, text + key), '');
    expect(parseWon(shown)).toBe(parseWon(typed));
  },
);
