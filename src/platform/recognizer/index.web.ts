import pLimit from 'p-limit';

import type { TextBox } from '@/domain/recognition';

import { startWorker, type WebWorker } from '../web-worker';
import type { PageWorker } from './browser/page.worker';
import type { Recognizer } from './types';

/** The models hold most of a gigabyte, which is given back when no more papers come. */
const IDLE_MS = 5 * 60_000;

/** One page keeps every core busy, and the first of a batch should not wait for the others. */
const oneAtATime = pLimit(1);

let running: WebWorker<PageWorker> | undefined;
let idleTimer: ReturnType<typeof setTimeout> | undefined;

export const recognizer: Recognizer = {
  // A failure shows again when a page is read.
  warmUp: () => withWorker((worker) => worker.ask((page) => page.whenLoaded()).catch(stop)),
  recognize: (uri, signal) =>
    withWorker((worker) =>
      read(worker, uri, signal).catch(() => {
        signal?.throwIfAborted();
        // A model that failed to load or ran out of memory stays broken, so the second try starts afresh.
        stop();
        return read(start(), uri, signal);
      }),
    ),
};

function withWorker<Result>(task: (worker: WebWorker<PageWorker>) => Promise<Result>): Promise<Result> {
  return oneAtATime(() => {
    clearTimeout(idleTimer);
    return task(start()).finally(() => (idleTimer = setTimeout(stop, IDLE_MS)));
  });
}

function start(): WebWorker<PageWorker> {
  return (running ??= startWorker<PageWorker>('page'));
}

function stop(): void {
  running?.stop();
  running = undefined;
}

async function read(worker: WebWorker<PageWorker>, uri: string, signal?: AbortSignal): Promise<TextBox[]> {
  signal?.throwIfAborted();
  return worker.ask((page) => {
    const cancel = (): void => void page.cancel();
    signal?.addEventListener('abort', cancel);
    return page.recognize(uri).finally(() => signal?.removeEventListener('abort', cancel));
  });
}
