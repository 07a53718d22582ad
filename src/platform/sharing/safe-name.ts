/** A name may take 255 bytes, and a character up to four. */
const LONGEST_STEM = 60;
/** What some system refuses or reads as part of a URL, controls, and marks that reverse the text's order. */
const UNSAFE = /[\\/:*?"<>|%#[\]\u0000-\u001f\u007f\u200e\u200f\u202a-\u202e\u2066-\u2069]+/g;

export function safeFileName(name: string): string {
  // Windows shows decomposed Hangul as loose letters.
  const safe = name.normalize('NFC').replace(UNSAFE, '_');
  const extension = /\.\w+$/.exec(safe)?.[0] ?? '';
  const stem = safe.slice(0, safe.length - extension.length).replace(/^[.\s]+/, '');
  return ([...stem].slice(0, LONGEST_STEM).join('').trim() || '_') + extension;
}
