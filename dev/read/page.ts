import { turnPage } from '@/domain/orientation';
import type { ReadingOptions } from '@/domain/reading/read-paper';
import type { RecognizedPage } from '@/domain/recognition';
import { prepareImage, scanImage, type Findings } from '@/jobs/scan';
import { images } from '@/platform/images/index.web';
import type { Jpeg } from '@/platform/images/types';
import { recognizer } from '@/platform/recognizer/index.web';

export interface ScannedImage extends Findings {
  /** What the recognizer saw, upright, with any ID number still in it. */
  page: RecognizedPage;
  /** The upright JPEG that the app would keep. */
  stored: Jpeg;
  imageHash: string;
}

declare global {
  var scanDataUrl: (url: string, options: ReadingOptions) => Promise<ScannedImage>;
}

globalThis.scanDataUrl = async (url, options) => {
  const { bytes, ...size } = await prepareImage({ images }, url);
  const uri = URL.createObjectURL(new Blob([bytes]));
  try {
    // Called apart from the scan, which gives out only redacted text.
    const boxes = await recognizer.recognize(uri);
    const services = { images, recognizer: { recognize: () => Promise.resolve(boxes) } };
    const { upright, ...scan } = await scanImage(services, { uri, ...size }, options);
    return { ...scan, stored: upright ?? { ...size, bytes }, page: turnPage({ ...size, boxes }, scan.turn) };
  } finally {
    URL.revokeObjectURL(uri);
  }
};
