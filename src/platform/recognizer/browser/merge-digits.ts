import { align } from './align';
import type { Glyph } from './models';

const isHangul = (glyph?: Glyph): boolean => /[가-힣]/.test(glyph?.text ?? '');
const isDigit = (glyph?: Glyph): boolean => /\d/.test(glyph?.text ?? '');
const isChinese = (glyph?: Glyph): boolean => /[\u4e00-\u9fff]/.test(glyph?.text ?? '');

function costOf(h?: Glyph, d?: Glyph): number {
  if (!h) return isDigit(d) ? 1 : 0.5;
  if (!d) return h.text === ' ' ? 0 : isDigit(h) ? 1 : 0.4;
  if (h.text === d.text) return 0;
  if (h.text === ' ') return 2;
  if (isHangul(h)) return isChinese(d) ? 0.3 : 1.1;
  return isDigit(h) === isDigit(d) ? 0.6 : 1;
}

export function mergeDigits(hangul: readonly Glyph[], digits: readonly Glyph[]): Glyph[] {
  const plain = digits.map((g) =>
    /[\uff01-\uff5e]/.test(g.text) ? { ...g, text: g.text.normalize('NFKC') } : g,
  );
  const pairs = align(hangul, plain, costOf);
  return pairs.flatMap(([h, d], i): Glyph[] => {
    const inNumber = [pairs[i - 1]?.[1], pairs[i + 1]?.[1]].some((g) => isDigit(g) && g!.confidence > 0.8);
    const doubt = (g: Glyph) => [{ ...g, confidence: g.confidence * 0.8 }];
    if (h && d) {
      if (h.text === d.text) return [{ ...h, confidence: 1 }];
      if (isHangul(h))
        return isDigit(d) && inNumber && d.confidence > 0.85 && !/[년월일원세호층번시분인회정]/.test(h.text)
          ? doubt(d)
          : [h];
      if (/[①-⑳]/.test(d.text)) return [d];
      if (/[!-~]/.test(d.text) && d.confidence > 0.6)
        return h.text === ',' && d.text === '.' ? [h] : doubt(d);
      return doubt(h);
    }
    if (d)
      return /[\d,.\-*]/.test(d.text) && inNumber && d.confidence > 0.7
        ? doubt(d)
        : /[A-Za-z]/.test(d.text) && d.confidence > 0.9
          ? [d]
          : [];
    if (!h) return [];
    if (isHangul(h) || /[ ~\-*()]/.test(h.text)) return [h];
    if (/[.,]/.test(h.text))
      return [pairs[i - 1]?.[1], pairs[i + 1]?.[1]].some((g) => /[.,]/.test(g?.text ?? '')) ? [] : [h];
    return inNumber ? [{ text: '', confidence: isDigit(h) ? 0.7 : 1 }] : isDigit(h) ? doubt(h) : [h];
  });
}
