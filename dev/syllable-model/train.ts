// Trains the syllable model on printed syllables, and writes its weights. It takes about ten minutes.
import { writeFileSync } from 'node:fs';

import {
  infer,
  lettersOf,
  modelOf,
  WEIGHT_COUNT,
  WEIGHT_STEP,
  type SyllableModel,
} from '@/platform/recognizer/browser/syllable-model';

import { Chance } from './chance';
import { sampleLine, type Sample } from './samples';

const FILE = 'src/platform/recognizer/browser/syllable-model.bin';
const ROUNDS = 20;
const LINES_A_ROUND = 800;
const STEPS_A_ROUND = 50_000;
const FIRST_RATE = 0.004;
/** A sample whose letters are all likelier than this has nothing more to teach. */
const LEARNED = 0.99;
/** Each round shrinks the weights, which helps with typefaces that the model has not seen. */
const DECAY = 0.1;

/** One step of gradient descent. Tells whether the model had the syllable right. */
function learn(model: SyllableModel, { syllable, shape }: Sample, rate: number): boolean {
  const letters = lettersOf(syllable);
  const { hidden, likelihoods } = infer(model, shape);
  const least = Math.min(...letters.map((letter) => likelihoods[letter] ?? 0));
  if (least > LEARNED) return true;

  const blame = new Float32Array(hidden.length + 1);
  for (const [letter, unit] of model.output.entries()) {
    const error = (likelihoods[letter] ?? 0) - Number(letters.includes(letter));
    add(blame, unit, error);
    nudge(unit, hidden, -rate * error);
  }
  for (const [index, unit] of model.hidden.entries()) {
    if (hidden[index]) nudge(unit, shape, -rate * (blame[index] ?? 0));
  }
  return least > 0.5;
}

function nudge(unit: Float32Array, inputs: Float32Array, by: number): void {
  add(unit, inputs, by);
  unit[inputs.length] = (unit[inputs.length] as number) + by;
}

function add(sums: Float32Array, values: Float32Array, times: number): void {
  for (let at = 0; at < values.length; at++) sums[at] = (sums[at] as number) + times * (values[at] as number);
}

async function main(): Promise<void> {
  const chance = new Chance(0x5eed);
  const weights = Float32Array.from({ length: WEIGHT_COUNT }, () => chance.between(-0.06, 0.06));
  const model = modelOf(weights);
  const samples: Sample[] = [];
  for (let round = 0; round < ROUNDS; round++) {
    const left = 1 - round / ROUNDS;
    const fresh: Sample[] = [];
    for (let line = 0; line < LINES_A_ROUND; line++) fresh.push(...(await sampleLine(chance)));
    samples.push(...fresh);

    add(weights, weights, -DECAY * left);
    const right = fresh.filter((sample) => learn(model, sample, FIRST_RATE * left));
    for (let step = 0; step < STEPS_A_ROUND; step++) learn(model, chance.pick(samples), FIRST_RATE * left);
    writeFileSync(
      FILE,
      Int16Array.from(weights, (weight) => Math.round(weight / WEIGHT_STEP)),
    );
    console.log(
      `Round ${round + 1} of ${ROUNDS}: ${right.length} of ${fresh.length} new syllables were right`,
    );
  }
}

void main();
