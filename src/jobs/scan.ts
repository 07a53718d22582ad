import { Failure } from '@/domain/failure';
import { containsRect, type Size, type Turn } from '@/domain/geometry';
import { imageHash } from '@/domain/image-hash';
import { CODE_SEARCH_PIXELS, findCodes } from '@/domain/masking/find-codes';
import { findIdNumbers } from '@/domain/masking/find-id-numbers';
import type { IdRegion } from '@/domain/model/page';
import { turnGrey, turnPage, uprightTurn } from '@/domain/orientation';
import { readPaper, type ReadingOptions } from '@/domain/reading/read-paper';
import type { Reading } from '@/domain/reading/reading';
import type { GreyImage, RecognizedPage } from '@/domain/recognition';
import type { ImageEdit, Images, Jpeg } from '@/platform/images/types';
import type { Recognizer } from '@/platform/recognizer/types';

/** About 230 dots an inch on an A4 sheet, which keeps its smallest print legible. */
export const STORED = { maxPixels: 5_000_000, quality: 0.85 };

export interface ScanServices {
  images: Images;
  recognizer: Recognizer;
}

export interface ScanOptions extends ReadingOptions {
  signal?: AbortSignal;
}

/** Places are in the upright image. */
export interface Findings {
  reading: Reading;
  idRegions: IdRegion[];
  /** What stood the paper upright. */
  turn: Turn;
}

export interface Scan extends Findings {
  /** The image to store instead, where the paper lay sideways or upside down. */
  upright: Jpeg | null;
  imageHash: string;
}

/** The JPEG to store for a picked image: with its EXIF orientation applied, and no metadata. */
export function prepareImage(
  { images }: Pick<ScanServices, 'images'>,
  uri: string,
  edit?: ImageEdit,
): Promise<Jpeg> {
  return images.toJpeg(uri, { ...STORED, ...edit });
}

/** Reads a prepared image. It fails if the recognizer does or on an abort, so neither passes for a blank page. */
export async function scanImage(
  { images, recognizer }: ScanServices,
  { uri, width, height }: Size & { uri: string },
  { signal, ...options }: ScanOptions,
): Promise<Scan> {
  const [boxes, asTaken] = await Promise.all([
    recognizer.recognize(uri, signal),
    images.toGrey(uri, CODE_SEARCH_PIXELS),
  ]);
  if (signal?.aborted) throw new Failure('cancelled');

  const findings = scanText({ width, height, boxes }, options);
  const { turn, idRegions } = findings;
  const grey = turnGrey(asTaken, turn);
  return {
    ...findings,
    idRegions: [...idRegions, ...findCodeRegions(grey, findings)],
    upright: turn === 0 ? null : await prepareImage({ images }, uri, { turn }),
    imageHash: imageHash(grey),
  };
}

/** The reader is given only redacted text, so that nothing it returns can hold an ID number. */
export function scanText(page: RecognizedPage, options: ReadingOptions): Findings {
  const turn = uprightTurn(page.boxes);
  const { regions, redacted } = findIdNumbers(turnPage(page, turn), options.today);
  return { reading: readPaper(redacted, options), idRegions: regions, turn };
}

/**
 * Bold text and wood grain can match as a 2D code. A match that contains a recognized amount is dropped as a
 * false positive, so that "Cover all" does not mask the amount. The reader returns no amount for a prescription.
 */
function findCodeRegions(image: GreyImage, findings: Findings): IdRegion[] {
  if (!mayBePrescription(findings)) return [];
  const { patientPaid } = findings.reading.fields;
  const amountRects = [patientPaid, ...patientPaid.candidates].flatMap(({ where }) => where ?? []);
  return findCodes(image).filter((region) => !amountRects.some((rect) => containsRect(region, rect)));
}

/** A prescription's 2D code can hold the ID number. A receipt's is an advertisement. */
function mayBePrescription({ reading, idRegions }: Findings): boolean {
  const { value, doubt } = reading.fields.type;
  return value === 'prescription' || doubt !== null || (value === 'other' && idRegions.length > 0);
}
