import { File } from 'expo-file-system';
import { ImageManipulator, SaveFormat, type SaveOptions } from 'expo-image-manipulator';
import pLimit from 'p-limit';

import { Failure, type StorageFailure } from '@/domain/failure';

import { discardTemporary } from '../files/temporary';
import { explainWriteError } from '../files/write-file';
import { cropInPixels, shrinkToFit } from './pixels';
import { decodeToGrey, flattenToJpeg } from './skia-pixels';
import type { ImageEdit, Images, Jpeg } from './types';

/** A photo is decoded at its full size, and two at once can exhaust a phone's memory. */
const oneAtATime = pLimit(1);

const JPEG_START = [0xff, 0xd8];

export const images: Images = {
  toJpeg: (uri, { maxPixels, quality, ...edit }) =>
    oneAtATime(async () => {
      if (await isJpeg(uri))
        return render(uri, maxPixels, edit, { format: SaveFormat.JPEG, compress: quality });
      // Android's encoder turns a transparent ground black, and the text on it would be lost.
      const png = await render(uri, maxPixels, edit, { format: SaveFormat.PNG });
      return { ...png, bytes: await flattenToJpeg(png.bytes, quality) };
    }),

  toGrey: (uri, maxPixels) =>
    images.toJpeg(uri, { maxPixels, quality: 1 }).then(({ bytes }) => decodeToGrey(bytes)),
};

function failAsUnreadable(cause: unknown): never {
  throw new Failure<StorageFailure>('imageUnreadable', { cause });
}

/** Only a local file gets past this, which matters because the manipulator would download any other URI. */
async function isJpeg(uri: string): Promise<boolean> {
  try {
    const bytes = await new File(uri).bytes();
    return JPEG_START.every((byte, index) => bytes[index] === byte);
  } catch (cause) {
    return failAsUnreadable(cause);
  }
}

async function render(uri: string, maxPixels: number, edit: ImageEdit, encoding: SaveOptions): Promise<Jpeg> {
  const held: { release(): void }[] = [];
  const hold = <Native extends { release(): void }>(object: Native): Native => {
    held.push(object);
    return object;
  };
  try {
    const turning = hold(ImageManipulator.manipulate(uri));
    if (edit.turn) turning.rotate(edit.turn);
    const turned = hold(await turning.renderAsync().catch(failAsUnreadable));

    const { x: originX, y: originY, ...kept } = cropInPixels(turned, edit.crop);
    const cutting = hold(ImageManipulator.manipulate(turned));
    cutting.crop({ originX, originY, ...kept }).resize(shrinkToFit(kept, maxPixels));
    const image = hold(await cutting.renderAsync());

    const saved = await image.saveAsync(encoding).catch((cause: unknown) => {
      throw explainWriteError(cause);
    });
    hold({ release: () => discardTemporary(saved.uri) });
    return { width: saved.width, height: saved.height, bytes: await new File(saved.uri).bytes() };
  } finally {
    for (const object of held) object.release();
  }
}
