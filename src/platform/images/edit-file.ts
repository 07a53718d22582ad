import { ImageManipulator, type ImageResult, type SaveOptions } from 'expo-image-manipulator';
import pLimit from 'p-limit';

import { Failure, type StorageFailure } from '@/domain/failure';
import { shrinkToFit } from '@/domain/image-size';

import { discardTemporary } from '../files/temporary';
import { explainWriteError } from '../files/write-file';
import { cropInPixels } from './pixels';
import type { ImageEdit } from './types';

interface FileEdit extends ImageEdit, SaveOptions {
  maxPixels?: number;
}

/** A photo is decoded at its full size, and two at once can exhaust a phone's memory. */
const oneAtATime = pLimit(1);

/** An edited copy of a local image, for the length of a task. */
export async function withEditedFile<Result>(
  uri: string,
  edit: FileEdit,
  task: (copy: ImageResult) => Promise<Result>,
): Promise<Result> {
  const copy = await oneAtATime(render, uri, edit);
  try {
    return await task(copy);
  } finally {
    discardTemporary(copy.uri);
  }
}

export function failAsUnreadable(cause: unknown): never {
  throw new Failure<StorageFailure>('imageUnreadable', { cause });
}

async function render(
  uri: string,
  { turn, crop, maxPixels = Infinity, ...encoding }: FileEdit,
): Promise<ImageResult> {
  const held: { release(): void }[] = [];
  const hold = <Native extends { release(): void }>(object: Native): Native => {
    held.push(object);
    return object;
  };
  try {
    const turning = hold(ImageManipulator.manipulate(uri));
    if (turn) turning.rotate(turn);
    const turned = hold(await turning.renderAsync().catch(failAsUnreadable));

    const { x: originX, y: originY, ...kept } = cropInPixels(turned, crop);
    const cutting = hold(ImageManipulator.manipulate(turned));
    cutting.crop({ originX, originY, ...kept }).resize(shrinkToFit(kept, maxPixels));
    const image = hold(await cutting.renderAsync());

    return await image.saveAsync(encoding).catch((cause: unknown) => {
      throw explainWriteError(cause);
    });
  } finally {
    for (const object of held) object.release();
  }
}
