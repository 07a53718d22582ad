import pLimit from 'p-limit';

import { startWorker, type WebWorker } from '../web-worker';
import type { PageWorker } from './browser/page.worker';
import type { Recognizer } from './types';

/** One page keeps every core busy, and the first of a batch should not wait for the others. */
const oneAtATime = pLimit(1);

let running: WebWorker<PageWorker> | undefined;

export const recognizer: Recognizer = {
  recognize: (uri, signal) =>
    oneAtATime(async () => {
      signal?.throwIfAborted();
      const worker = (running ??= startWorker<PageWorker>('page'));
      const cancel = (): void => void worker.ask((page) => page.cancel());
      signal?.addEventListener('abort', cancel);
      try {
        return await worker.ask((page) => page.recognize(uri));
      } catch (error) {
        // A model that failed to load or ran out of memory stays broken, so the next page starts afresh.
        if (!signal?.aborted) {
          worker.stop();
          running = undefined;
        }
        throw error;
      } finally {
        signal?.removeEventListener('abort', cancel);
      }
    }),
};
