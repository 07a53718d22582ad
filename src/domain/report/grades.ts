import { sumBy } from '../collections';
import { scaleToFit } from '../image-size';
import type { ImageToExport } from '../model/page';

/** The smaller of the two megabytes, so that a file passes whichever a portal means. */
export const MEGABYTE = 1_000_000;

export interface WeighedImage extends ImageToExport {
  /** As it is stored. */
  bytes: number;
  /** At the lowest grade, once it has been encoded at that. */
  fewestBytes?: number;
}

/** A resolution and a JPEG quality at which a page can go into the PDF. */
export interface Grade {
  maxPixels: number;
  quality: number;
  /** About the most that this quality leaves of a stored photo's bytes. Most photos come out smaller. */
  share: number;
}

export const AS_STORED: Grade = { maxPixels: Infinity, quality: 1, share: 1 };

/** 160 dots an inch on an A4 sheet. Below that, a receipt's small Hangul runs together. */
export const LOWEST_LEGIBLE: Grade = { maxPixels: 2_500_000, quality: 0.45, share: 0.7 };

/** Best first. Quality goes before resolution does, since small print suffers less from it. */
export const GRADES: readonly Grade[] = [
  AS_STORED,
  { maxPixels: 5_000_000, quality: 0.7, share: 0.86 },
  { maxPixels: 5_000_000, quality: 0.55, share: 0.76 },
  { maxPixels: 4_000_000, quality: 0.5, share: 0.74 },
  { maxPixels: 3_200_000, quality: 0.5, share: 0.74 },
  LOWEST_LEGIBLE,
];

/** Bytes fall a little more slowly than pixels, because the same print is packed into fewer of them. */
const PIXEL_EXPONENT = 0.9;

/** A camera's photos come out at about this much of their estimate, and little comes out smaller. */
export const USUAL_LUCK = 0.65;

/** A cautious estimate, made without decoding the image. */
export function bytesAt(grade: Grade, { width, height, bytes, fewestBytes }: WeighedImage): number {
  const pixelsLeft = Math.min(1, scaleToFit({ width, height }, grade.maxPixels)) ** 2;
  const estimate = bytes * grade.share * pixelsLeft ** PIXEL_EXPONENT;
  if (fewestBytes === undefined) return estimate;
  return grade === LOWEST_LEGIBLE ? fewestBytes : Math.max(fewestBytes, estimate);
}

/** Shares a number of bytes out among images, and learns from each how far off the estimates are. */
export class ByteBudget {
  private readonly waiting: Set<WeighedImage>;
  private readonly reencoded = { estimated: 0, actual: 0 };

  constructor(
    images: readonly WeighedImage[],
    private left: number,
  ) {
    this.waiting = new Set(images);
  }

  /** The best grade that this image and all those still waiting are likely to be able to have. */
  grant(image: WeighedImage): Grade {
    this.waiting.delete(image);
    const { estimated, actual } = this.reencoded;
    const forWaiting = (grade: Grade, guess: number): number => {
      const luck = estimated > 0 ? actual / estimated : guess;
      return (grade === AS_STORED ? 1 : luck) * sumBy(this.waiting, (each) => bytesAt(grade, each));
    };
    // The first images may count on the usual luck, but must leave enough for the rest to fit without it.
    const reserved = forWaiting(LOWEST_LEGIBLE, 1);
    const fits = (grade: Grade): boolean =>
      bytesAt(grade, image) + Math.max(reserved, forWaiting(grade, USUAL_LUCK)) <= this.left;
    const grade = GRADES.find(fits) ?? LOWEST_LEGIBLE;
    this.left -= bytesAt(grade, image);
    return grade;
  }

  /** Books what an image really took at the grade that it was granted. */
  settle(image: WeighedImage, grade: Grade, bytes: number): void {
    const estimated = bytesAt(grade, image);
    this.left += estimated - bytes;
    if (grade === AS_STORED) return;
    this.reencoded.estimated += estimated;
    this.reencoded.actual += bytes;
  }
}
