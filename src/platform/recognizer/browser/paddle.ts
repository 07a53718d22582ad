import { InferenceSession, Tensor } from 'onnxruntime-web/wasm';

import type { GreyImage } from '@/domain/recognition';

import type { Glyph } from './glyphs';
import type { ColourImage, Models } from './models';

export type Paddle = Pick<Models, 'detect' | 'readDigits'>;

export interface PaddleFiles {
  detector: string;
  reader: string;
  /** The reader's characters, one a line. */
  alphabet: string;
}

const CHANNELS = 3;
const toSigned = (byte = 0): number => byte / 127.5 - 1;

export async function loadPaddle(files: PaddleFiles): Promise<Paddle> {
  const detector = await InferenceSession.create(files.detector);
  const reader = await InferenceSession.create(files.reader);
  // The model's first class stands for "no character", and its last for a space.
  const classes = ['', ...files.alphabet.trimEnd().split('\n'), ' '];
  return {
    async detect(image) {
      const likelihoods = await run(detector, colourTensor(image));
      return new Uint8Array(likelihoods.map((likelihood) => likelihood * 255));
    },
    readDigits: async (line) => decode(await run(reader, greyTensor(line)), classes),
  };
}

async function run(session: InferenceSession, x: Tensor): Promise<Float32Array> {
  const [output] = Object.values(await session.run({ x }));
  return output?.data as Float32Array;
}

/** Planes of blue, green and red. */
function colourTensor({ data, width, height }: ColourImage): Tensor {
  const area = width * height;
  const planes = new Float32Array(CHANNELS * area);
  for (let plane = 0; plane < CHANNELS; plane++) {
    for (let at = 0; at < area; at++) planes[plane * area + at] = toSigned(data[at * 4 + 2 - plane]);
  }
  return new Tensor(planes, [1, CHANNELS, height, width]);
}

function greyTensor({ pixels, width, height }: GreyImage): Tensor {
  const planes = new Float32Array(CHANNELS * pixels.length).map((_, at) =>
    toSigned(pixels[at % pixels.length]),
  );
  return new Tensor(planes, [1, CHANNELS, height, width]);
}

/** Greedy CTC: the likeliest class of each step, with repeats joined and blanks dropped. */
function decode(steps: Float32Array, classes: readonly string[]): Glyph[] {
  const glyphs: Glyph[] = [];
  for (let start = 0; start < steps.length; start += classes.length) {
    const glyph = { text: '', confidence: 0 };
    for (let index = 0; index < classes.length; index++) {
      const confidence = steps[start + index] ?? 0;
      if (confidence > glyph.confidence) Object.assign(glyph, { text: classes[index], confidence });
    }
    const last = glyphs.at(-1);
    if (last?.text === glyph.text) last.confidence = Math.max(last.confidence, glyph.confidence);
    else glyphs.push(glyph);
  }
  return glyphs.filter((glyph) => glyph.text);
}
