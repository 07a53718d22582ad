import { expose } from 'comlink';
import { env } from 'onnxruntime-web/wasm';

import { loadPaddle, type Paddle } from './paddle';

// The cores are shared out among workers, which unlike threads need no cross-origin isolation.
env.wasm.numThreads = 1;

const paddle = fetch('digits.txt')
  .then((response) => response.text())
  .then((alphabet) => loadPaddle({ detector: 'detector.onnx', reader: 'digits.onnx', alphabet }));

export interface PaddleWorker extends Paddle {
  whenLoaded(): Promise<void>;
}

expose({
  whenLoaded: async () => void (await paddle),
  detect: async (image) => (await paddle).detect(image),
  readDigits: async (line) => (await paddle).readDigits(line),
} satisfies PaddleWorker);
