/** What recognizers and typists put for a digit. */
const LOOK_ALIKES: Record<string, string> = {
  O: '0',
  o: '0',
  D: '0',
  Q: '0',
  ㅇ: '0',
  l: '1',
  I: '1',
  i: '1',
  '|': '1',
  ㅣ: '1',
  Z: '2',
  z: '2',
  S: '5',
  s: '5',
  G: '6',
  b: '6',
  B: '8',
  g: '9',
  q: '9',
};
const DASHES = /[\u00ad\u2010-\u2015−﹣－─ㅡ一ー_]/g;
const MASKS = /[＊∗✱※★☆●○◯•∙·ㆍ…■□▪◆#@+×xX]/g;
const FULL_WIDTH_DIGITS = /[０-９]/g;

export const DIGITS = `0-9${Object.keys(LOOK_ALIKES).join('')}`;
export const DIGIT = `[${DIGITS}]`;
const ANY_DIGIT = new RegExp(DIGIT, 'g');

/** One spelling for digits, dashes and masks. Every character keeps its place. */
export function simplify(text: string): string {
  return text
    .replace(FULL_WIDTH_DIGITS, (digit) => digit.normalize('NFKC'))
    .replace(DASHES, '-')
    .replace(MASKS, '*');
}

export function asDigits(text: string): string {
  return text.replace(/\s/g, '').replace(/\D/g, (letter) => LOOK_ALIKES[letter] ?? letter);
}

export function countDigits(text: string): number {
  return text.match(/[\d０-９]/g)?.length ?? 0;
}

export function asStars(text: string): string {
  return text.replace(FULL_WIDTH_DIGITS, '*').replace(ANY_DIGIT, '*');
}
