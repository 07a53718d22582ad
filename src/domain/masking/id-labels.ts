import { alignWord, syllablesOf } from '../reading/text/hangul';
import type { BoxFrame } from './box-frame';
import type { Span } from './id-number-text';
import { piecesOf, textOf, type Piece, type Run } from './text-runs';

/** The end of a label's first line, which is what its value is placed by. */
export interface Label extends Piece {
  /** In text heights: how far below that line the label's middle is. */
  drop: number;
}

const FULL_LABEL = '주민등록번호'; // resident registration number
/** How much of each may be misread. That leaves out 환자등록번호, the patient's chart number. */
const BUDGETS = {
  [FULL_LABEL]: 1.45,
  주민번호: 0.5, // its short form
  외국인등록번호: 1, // a foreign resident's number
};
/** A particle, a comma, "and", "or" or a long run of words makes it part of a sentence in the small print. */
const SENTENCE_GOES_ON = /^([를는가와의나로,]|[^가-힣\d]{0,3}(및|또는|등을|등의)|( ?[가-힣]){14})/;
/** In text heights: how far down the second line of a wrapped label is. */
const NEXT_LINE = [0.5, 2] as const;

function labelSpansIn(text: string): Span[] {
  if (!/[주민외]/.test(text)) return [];
  const syllables = syllablesOf(text);
  const places = [...text.matchAll(/[가-힣]/g)].map(({ index }) => index);
  const spans: Span[] = [];
  for (let at = 0; at < syllables.length; at++) {
    const opening = syllables.slice(at, at + 2);
    const start = places[at] ?? 0;
    // A name such as 이영민 can end in half of the label's first word, and 주문번호 is an order's number.
    if (opening === '주문' || (places[at - 1] === start - 1 && opening !== '주민')) continue;
    for (const [word, budget] of Object.entries(BUDGETS)) {
      const startsAlike = opening[0] === word[0] || opening.includes(word.charAt(1));
      const found = startsAlike && alignWord(word, syllables, at, budget);
      if (!found) continue;
      const end = (places[found.end - 1] ?? 0) + 1;
      spans.push({ start, end: text[end] === ':' ? end + 1 : end });
      at = found.end - 1;
      break;
    }
  }
  return spans.filter(({ end }) => !SENTENCE_GOES_ON.test(text.slice(end)));
}

/** A narrow cell breaks the label into 주민등록 over 번호, or 주민 over 등록번호. */
function wrappedLabels(frames: readonly BoxFrame[]): Label[] {
  return frames
    .filter(({ text }) => /[주민]/.test(text) && [2, 4].includes(syllablesOf(text).length))
    .flatMap((frame) =>
      frames.flatMap((next) => {
        const { x, y } = frame.fromPage(next.start);
        const lines = y / frame.height;
        const isBelow =
          lines > NEXT_LINE[0] && lines < NEXT_LINE[1] && x < frame.length && x + next.length > 0;
        const isLabel =
          isBelow && alignWord(FULL_LABEL, syllablesOf(frame.text + next.text), 0, BUDGETS[FULL_LABEL]);
        return isLabel ? [{ frame, start: 0, end: frame.text.length, drop: lines / 2 }] : [];
      }),
    );
}

export function findIdLabels(runs: readonly Run[]): Label[] {
  const ends = runs.flatMap((run) =>
    labelSpansIn(textOf(run)).flatMap((span) => piecesOf(run, span).slice(-1)),
  );
  return [...ends.map((end) => ({ ...end, drop: 0 })), ...wrappedLabels(runs.flat())];
}
