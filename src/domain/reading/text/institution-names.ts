import { maxBy } from '../../collections';
import { alignWord, syllablesOf } from './hangul';

/** Clinic, hospital, pharmacy, herbal clinic and hospital, nursing hospital, medical and public health centres */
const KINDS = [
  '의원',
  '병원',
  '약국',
  '한의원',
  '한방병원',
  '요양병원',
  '대학교병원',
  '의료원',
  '보건소',
  '보건지소',
  '클리닉',
  '센터',
];

/** The medical specialties, from internal medicine to dentistry. A clinic's name often ends with its own. */
const SPECIALTIES = [
  ...[
    '내과',
    '외과',
    '안과',
    '치과',
    '피부과',
    '소아과',
    '신경과',
    '정신과',
    '비뇨기과',
    '산부인과',
    '정형외과',
    '신경외과',
  ],
  ...[
    '성형외과',
    '흉부외과',
    '이비인후과',
    '가정의학과',
    '재활의학과',
    '비뇨의학과',
    '영상의학과',
    '응급의학과',
  ],
  ...['통증의학과', '소아청소년과', '마취통증의학과', '정신건강의학과'],
];

const ENDINGS = [...KINDS, ...SPECIALTIES];
const ENDING = `(?:${ENDINGS.join('|')})`;
/** A branch may follow the name: (강남점), 본원. */
const WHOLE_NAME = new RegExp(`${ENDING}(?:\\([가-힣]{2,}\\)|[가-힣]{1,5}점|본원|분원)?$`);
/** A department, or a class of institution such as "general hospital". */
const COMMON_NOUN = new RegExp(`^(?:종합|일반|병)?${ENDING}+$`);

export function endsLikeName(text: string): boolean {
  return WHOLE_NAME.test(text.replace(/\s/g, ''));
}

export function isCommonNoun(text: string): boolean {
  return COMMON_NOUN.test(syllablesOf(text));
}

export function isPharmacyName(name: string): boolean {
  return syllablesOf(name).includes('약국');
}

/** Drops the rules and seal marks read with a name, closes up letter spacing, and mends a misread ending. */
export function tidyName(text: string): string {
  const words = text
    .replace(/[([]\s*(?:직\s*)?인\s*[)\]]/g, '')
    .replace(/[^가-힣A-Za-z0-9()&\s]/g, ' ')
    .trim()
    .split(/\s+/);
  const isSpacedOut = words.some((word) => word.length === 1);
  return mendEnding(words.join(isSpacedOut ? '' : ' '));
}

function mendEnding(name: string, endings: readonly string[] = ENDINGS): string {
  const fits = endings.flatMap((ending) => {
    const tail = name.slice(-ending.length);
    const found =
      syllablesOf(tail).length === ending.length &&
      alignWord(ending, tail, 0, mendingBudget(ending, endings));
    return found && found.end === tail.length ? [{ ending, cost: found.cost }] : [];
  });
  const ending = maxBy(fits, (fit) => fit.ending.length - 3 * fit.cost)?.ending;
  if (!ending) return name;
  const stem = name.slice(0, -ending.length);
  return (KINDS.includes(ending) ? mendEnding(stem, SPECIALTIES) : stem) + ending;
}

function mendingBudget(ending: string, endings: readonly string[]): number {
  if (ending.length >= 5) return 1.25;
  if (ending.length === 4) return 0.85;
  return endings === ENDINGS ? 0.45 : 0;
}
