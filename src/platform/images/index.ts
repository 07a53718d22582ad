import { File } from 'expo-file-system';
import { SaveFormat, type ImageResult } from 'expo-image-manipulator';

import { Failure, type StorageFailure } from '@/domain/failure';
import { faultOfImage, headerOf } from '@/domain/image-file';

import { explainWriteError } from '../files/write-file';
import { failAsUnreadable, withEditedFile } from './edit-file';
import { decodeToGrey, flattenToJpeg } from './skia-pixels';
import type { Images, Jpeg } from './types';

export const images: Images = {
  async toJpeg(uri, { quality, ...edit }) {
    if (await isJpeg(uri).catch(failAsUnreadable))
      return withEditedFile(uri, { ...edit, format: SaveFormat.JPEG, compress: quality }, load);
    // Android's encoder turns a transparent ground black, and the text on it would be lost.
    const png = await withEditedFile(uri, { ...edit, format: SaveFormat.PNG }, load);
    return { ...png, bytes: await flattenToJpeg(png.bytes, quality) };
  },

  toGrey: (uri, maxPixels) =>
    images.toJpeg(uri, { maxPixels, quality: 1 }).then(({ bytes }) => decodeToGrey(bytes)),
};

/** Only a local file gets past this, which matters because the manipulator would download any other URI. */
async function isJpeg(uri: string): Promise<boolean> {
  return headerOf(await new File(uri).bytes()).type === 'jpg';
}

async function load({ uri, width, height }: ImageResult): Promise<Jpeg> {
  const bytes = await new File(uri).bytes();
  // On a full disk Android stops short and says nothing, and half a receipt would be stored.
  if (faultOfImage(bytes)) throw explainWriteError(new Failure<StorageFailure>('imageUnreadable'));
  return { width, height, bytes };
}
