import pLimit from 'p-limit';

import { startWorker, WORKER_FOLDER } from '../../web-worker';
import type { Models } from './models';
import type { PaddleWorker } from './paddle.worker';
import { parseSyllableModel } from './syllable-model';
import { loadTesseract } from './tesseract';

/** Each set of models takes some 200 MB. */
const MAX_SETS = 4;

type InWorkers = Omit<Models, 'syllables'>;

async function startModels(): Promise<InWorkers> {
  const paddle = startWorker<PaddleWorker>('paddle');
  const [tesseract] = await Promise.all([
    loadTesseract({
      workerPath: `${WORKER_FOLDER}/tesseract.worker.js`,
      corePath: WORKER_FOLDER,
      langPath: WORKER_FOLDER,
    }),
    paddle.ask((models) => models.whenLoaded()),
  ]);
  return {
    ...tesseract,
    detect: (image) => paddle.ask((models) => models.detect(image)),
    readDigits: (line) => paddle.ask((models) => models.readDigits(line)),
  };
}

/** One set of models for each core. A call goes to the first that is free. */
export async function startModelPool(): Promise<Models> {
  const free = await Promise.all(
    Array.from({ length: Math.min(MAX_SETS, navigator.hardwareConcurrency) }, startModels),
  );
  const whenFree = pLimit(free.length);
  const borrow = <Result>(task: (models: InWorkers) => Promise<Result>): Promise<Result> =>
    whenFree(() => {
      const models = free.pop() as InWorkers;
      return task(models).finally(() => free.push(models));
    });
  const weights = await fetch(`${WORKER_FOLDER}/syllable-model.bin`);
  return {
    syllables: parseSyllableModel(await weights.arrayBuffer()),
    detect: (image) => borrow((models) => models.detect(image)),
    readDigits: (line) => borrow((models) => models.readDigits(line)),
    readHangul: (line) => borrow((models) => models.readHangul(line)),
  };
}
