import { SHAPE_SIZE } from './syllable-shape';

/** A syllable is built of an initial consonant, a vowel and a final consonant or none. The model names each. */
const [INITIALS, VOWELS, FINALS] = [19, 21, 28];
const LETTERS = INITIALS + VOWELS + FINALS;
const HIDDEN = 256;

export const WEIGHT_COUNT = HIDDEN * (SHAPE_SIZE + 1) + LETTERS * (HIDDEN + 1);
/** In the model's file each weight is a 16-bit count of these. */
export const WEIGHT_STEP = 1 / 4096;

/** A network of two layers. Each unit has a weight for every input, and then its bias. */
export interface SyllableModel {
  hidden: Float32Array[];
  output: Float32Array[];
}

export function modelOf(weights: Float32Array): SyllableModel {
  let end = 0;
  const layer = (length: number, inputs: number): Float32Array[] =>
    Array.from({ length }, () => weights.subarray(end, (end += inputs + 1)));
  return { hidden: layer(HIDDEN, SHAPE_SIZE), output: layer(LETTERS, HIDDEN) };
}

export function parseSyllableModel(file: ArrayBuffer): SyllableModel {
  if (file.byteLength !== 2 * WEIGHT_COUNT) throw new Error('This is not the syllable model');
  return modelOf(Float32Array.from(new Int16Array(file), (steps) => steps * WEIGHT_STEP));
}

/** The three outputs that stand for a syllable's letters. */
export function lettersOf(syllable: string): number[] {
  const index = syllable.charCodeAt(0) - '가'.charCodeAt(0);
  return [
    Math.floor(index / FINALS / VOWELS),
    INITIALS + (Math.floor(index / FINALS) % VOWELS),
    INITIALS + VOWELS + (index % FINALS),
  ];
}

/** How likely each letter is. Training needs the hidden layer too. */
export function infer(
  model: SyllableModel,
  shape: Float32Array,
): { hidden: Float32Array; likelihoods: number[] } {
  const hidden = new Float32Array(model.hidden.map((unit) => Math.max(0, weigh(unit, shape))));
  const scores = model.output.map((unit) => weigh(unit, hidden));
  return {
    hidden,
    likelihoods: [INITIALS, VOWELS, FINALS].flatMap((count) => softmax(scores.splice(0, count))),
  };
}

/** Four sums side by side are twice as quick as one. */
function weigh(unit: Float32Array, inputs: Float32Array): number {
  let [a, b, c, d] = [unit[inputs.length] as number, 0, 0, 0];
  for (let at = 0; at < inputs.length; at += 4) {
    a += (unit[at] as number) * (inputs[at] as number);
    b += (unit[at + 1] as number) * (inputs[at + 1] as number);
    c += (unit[at + 2] as number) * (inputs[at + 2] as number);
    d += (unit[at + 3] as number) * (inputs[at + 3] as number);
  }
  return a + b + c + d;
}

function softmax(scores: number[]): number[] {
  const best = Math.max(...scores);
  const odds = scores.map((score) => Math.exp(score - best));
  const total = odds.reduce((sum, each) => sum + each);
  return odds.map((each) => each / total);
}
