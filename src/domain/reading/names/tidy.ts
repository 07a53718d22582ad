import { endsLikeName, isCommonNoun } from './endings';

/** What is left of 상호 (trade name) or 명칭 (name) where it was misread, or runs into the name. */
const LABEL_REMNANT = /^(?:.{0,8}\s)?(?:상호명?|명칭|(?:상\s?\S?|\S?[호칭])\s(?=\S\S))\s*/;
/** "(seal)" */
const SEAL_MARK = /[([]\s*(?:직\s*)?인\s*[)\]]/g;
/** A foundation or a corporation, in full or by its initial, unless "attached to" follows it. */
const OWNER = /^(?:.*(?:재단|법인)\)?|\([의재학사복]\))(?!\s*부[설속])\s*(?=[^(]*$)/;
/** A digit by itself starts a name only before a counter, as in 1번약국 (No. 1 Pharmacy). */
const LONE_DIGIT = /^[058](?= ?[가-힣])(?! ?[번층가동단])/;
const LATIN_LOOK_ALIKES: Record<string, string> = { 0: 'O', 5: 'S', 8: 'B' };

/** Drops the rules, specks and seal marks that were read with a name. */
export function withoutSpecks(text: string): string {
  return text
    .replace(SEAL_MARK, '')
    .replace(/^(\([가-힣])[^가-힣)]/, '$1)')
    .replace(/(\([가-힣 ]+\))|[^가-힣A-Za-z0-9&]/g, (_, bracketed: string | undefined) => bracketed ?? ' ')
    .replace(/^\s*[\dIl]\s|\s[\dA-Za-z\s]+$|\d+\s*$/g, '')
    .replace(/\s+/g, ' ')
    .trim();
}

export function withoutLabel(text: string): string {
  const name = text.replace(LABEL_REMNANT, '');
  return isCommonNoun(name) ? text : name;
}

/** The name that people know it by, and that its other papers print. */
export function withoutOwner(text: string): string {
  const name = text.replace(OWNER, '');
  return endsLikeName(name) && !isCommonNoun(name) ? name : text;
}

export function withoutLetterSpacing(text: string): string {
  const words = text.split(' ');
  return words.some((word) => word.length === 1) ? words.join('') : text;
}

export function withLatinInitial(name: string): string {
  return name.replace(LONE_DIGIT, (digit) => LATIN_LOOK_ALIKES[digit] ?? digit);
}
