export const MAX_WON = 100_000_000;

/** 12300 as "12,300". By hand, because `toLocaleString` drops the commas on a Hermes without Intl. */
export function groupDigits(amount: number): string {
  return String(amount).replace(/\B(?=(\d{3})+$)/g, ',');
}

/** An amount as a field holds it: empty for none. */
export function amountText(won: number | null): string {
  return won ? groupDigits(won) : '';
}

const DIGITS = /^(\d+|\d{1,3}(,\d{3})+)$/;
/** Before a unit, a decimal is clear (1.5만). Alone it is not: 12.300 could be a comma or a point. */
const DECIMAL = /^\d+\.\d{1,2}$/;

/** Hundred million, ten thousand, thousand, hundred, ten. */
const UNITS = [
  ['억', 100_000_000],
  ['만', 10_000],
  ['천', 1000],
  ['백', 100],
  ['십', 10],
] as const;

/** An amount as people type it (12,300, 12300원, ₩12,300, １２３００, 1만 2천), or null where it is unclear. */
export function parseWon(typed: string): number | null {
  const text = typed
    .normalize('NFKC')
    .trim()
    // A Korean keyboard's won key types a backslash.
    .replace(/^([₩\\]|krw)\s*|\s*(원|won|krw)$/gi, '')
    .replace(/\s*([억만천백십])\s*/g, '$1');
  const amount = valueOf(text, Infinity);
  return Number.isInteger(amount) ? amount : null;
}

/** The value of text that may use only the units under `ceiling`, or NaN. */
function valueOf(text: string, ceiling: number): number {
  const found = UNITS.find(([sign, size]) => size < ceiling && text.includes(sign));
  if (!found) return DIGITS.test(text) ? Number(text.replace(/,/g, '')) : NaN;

  const [sign, size] = found;
  const before = text.slice(0, text.indexOf(sign));
  const after = text.slice(before.length + 1);
  const count = DECIMAL.test(before) ? Number(before) : valueOf(before || '1', size);
  const rest = valueOf(after || '0', size);
  return rest < size ? (Math.round(count * 100) * size) / 100 + rest : NaN;
}

/** Keeps the commas in place while digits are added or deleted at the end. Other edits stay as typed. */
export function regroupWhileTyping(previous: string, typed: string): string {
  const wasGrouped = DIGITS.test(previous);
  const isOneKey = typed.slice(0, -1) === previous || previous.slice(0, -1) === typed;
  if (!wasGrouped || !isOneKey || !/^[\d,]{0,14}\d$/.test(typed)) return typed;
  return groupDigits(Number(typed.replace(/,/g, '')));
}
