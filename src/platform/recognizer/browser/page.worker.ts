import { expose } from 'comlink';

import type { TextBox } from '@/domain/recognition';

import { drawBitmap, withBitmap } from '../../images/draw-bitmap';
import { startModelPool } from './model-pool';
import { readPhoto, type Photo } from './read-photo';

const models = startModelPool();
let current = new AbortController();

const photoOf = (bitmap: ImageBitmap): Photo => ({
  width: bitmap.width,
  height: bitmap.height,
  draw: (size, turn) => drawBitmap(bitmap, size, { turn }).getImageData(0, 0, size.width, size.height),
});

const pageWorker = {
  whenLoaded: async (): Promise<void> => void (await models),
  recognize(uri: string): Promise<TextBox[]> {
    const { signal } = (current = new AbortController());
    return withBitmap(uri, async (bitmap) => readPhoto(await models, photoOf(bitmap), signal));
  },
  cancel: (): void => current.abort(),
};

export type PageWorker = typeof pageWorker;

expose(pageWorker);
