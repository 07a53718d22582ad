import pLimit from 'p-limit';

import { Failure } from '@/domain/failure';

import { startWorker } from '../web-worker';
import type { Images } from './types';

/** A decoded photo takes some 50 MB. */
const fewAtATime = pLimit(4);

/** Each image gets a worker of its own, whose memory goes with it. */
function inWorker<Result>(task: (images: Images) => Promise<Result>): Promise<Result> {
  return fewAtATime(async () => {
    const worker = startWorker<Images>('images');
    try {
      return await worker.ask(task);
    } catch (cause) {
      throw new Failure('imageUnreadable', { cause });
    } finally {
      worker.stop();
    }
  });
}

export const images: Images = {
  toJpeg: (uri, { crop, ...options }) =>
    // The crop is copied because an observable cannot be sent to a worker.
    inWorker((worker) => worker.toJpeg(uri, { ...options, crop: crop && { ...crop } })),
  toGrey: (uri, maxPixels) => inWorker((worker) => worker.toGrey(uri, maxPixels)),
};
