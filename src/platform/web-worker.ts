import { wrap, type Remote } from 'comlink';

/** Where the web build puts the workers and their models. */
export const WORKER_FOLDER = '/recognizer';

export interface WebWorker<Api> {
  /** Rejects if the worker did not load or has crashed, where Comlink alone would wait for ever. */
  ask<Result>(question: (api: Remote<Api>) => Promise<Result>): Promise<Result>;
  stop(): void;
}

export function startWorker<Api>(name: 'images' | 'page' | 'paddle'): WebWorker<Api> {
  const worker = new Worker(`${WORKER_FOLDER}/${name}.worker.js`, { type: 'module' });
  const api = wrap<Api>(worker);
  const waiting = new Set<(error: Error) => void>();
  let failure: Error | undefined;
  worker.addEventListener('error', (cause) => {
    cause.preventDefault();
    failure = new Error(`The ${name} worker failed`, { cause });
    for (const reject of waiting) reject(failure);
  });
  return {
    ask: (question) =>
      new Promise((resolve, reject) => {
        if (failure) throw failure;
        waiting.add(reject);
        void question(api)
          .then(resolve, reject)
          .finally(() => waiting.delete(reject));
      }),
    stop: () => worker.terminate(),
  };
}
