import sharp, { type Sharp } from 'sharp';
import { boundsOf, toFractions, type Point, type Rect, type Size } from '@/domain/geometry';
import { cornersOfRect, type GreyImage } from '@/domain/recognition';
import { drawSheet, type Bitmap } from './image/draw-sheet';
import { expose } from './image/expose';
import { randomPose } from './image/pose';
import { makePaper, type Paper, type PaperKind, type PaperOptions } from './paper';
import { Random } from './random';
import { findText, placesOf } from './sheet';

/** The rectangles are fractions of the image. */
export interface PaperImage extends Size {
  jpeg: Buffer;
  idNumbers: Rect[];
  idDigits: Rect[];
  codes: Rect[];
  patientNames: Rect[];
}

export interface ImageOptions {
  /** In pixels. A photo of 4,000 has 12 megapixels. */
  longSide?: number;
  /** Of the JPEG, from 1 to 100. */
  quality?: number;
}

export interface PhotoOptions extends ImageOptions {
  /** From 0, square on and in good light, to 1 (the default). */
  roughness?: number;
}

const SCAN_PIXELS_PER_MM = 8;
/** From a photo that a messenger has shrunk to one straight from the camera. */
const PHOTO_SIDES = [1440, 2000, 2600, 3264, 4000];
/** The standard deviation of a lens's blur, in millimetres on the paper. */
const BLUR_MM = [0.04, 0.13] as const;
const SHARP_MIN_BLUR = 0.3;

function load({ data, width, height }: Bitmap): Sharp {
  return sharp(Buffer.from(data.buffer), { raw: { width, height, channels: 4 } }).removeAlpha();
}

function locate({ sheet, facts }: Paper, { width, height }: Size, toImage: (point: Point) => Point) {
  const carry = (rect: Rect) => toFractions(boundsOf(cornersOfRect(rect).map(toImage)), { width, height });
  const numbers = facts.idNumber ? placesOf(sheet, facts.idNumber) : [];
  return {
    width,
    height,
    idNumbers: numbers.map(carry),
    idDigits: findText({ ...sheet, marks: numbers }, /\d/g).map(carry),
    codes: sheet.marks.filter((mark) => mark.kind === 'code').map(carry),
    patientNames: placesOf(sheet, facts.patientName).map(carry),
  };
}

/** The paper flat, sharp and evenly lit. */
export async function scan(paper: Paper, { longSide, quality = 85 }: ImageOptions = {}): Promise<PaperImage> {
  const { sheet } = paper;
  const scale = longSide ? longSide / Math.max(sheet.width, sheet.height) : SCAN_PIXELS_PER_MM;
  const bitmap = drawSheet(sheet, scale);
  const jpeg = await load(bitmap).jpeg({ quality }).toBuffer();
  return { jpeg, ...locate(paper, bitmap, ({ x, y }) => ({ x: x * scale, y: y * scale })) };
}

/** The paper photographed badly: tilted, in perspective, folded, shadowed, grainy and blurred, by its seed. */
export async function photograph(paper: Paper, options: PhotoOptions = {}): Promise<PaperImage> {
  const { sheet, seed, kind } = paper;
  const random = new Random(seed, `photo of ${kind}`);
  const {
    longSide,
    quality,
    roughness = 1,
  } = {
    longSide: random.pick(PHOTO_SIDES),
    quality: random.whole(65, 92),
    ...options,
  };
  const shortSide = Math.round((longSide * 3) / 4);
  const size =
    sheet.width > sheet.height
      ? { width: longSide, height: shortSide }
      : { width: shortSide, height: longSide };
  const pose = randomPose(sheet, size, roughness, random);
  const sigma = Math.max(SHARP_MIN_BLUR, random.between(...BLUR_MM) * pose.pixelsPerMm);
  const jpeg = await load(expose(sheet, pose, roughness, random))
    .blur({ sigma, minAmplitude: 0.05 })
    .jpeg({ quality })
    .toBuffer();
  return { jpeg, ...locate(paper, size, pose.toPhoto) };
}

/** Stands in, under Node, for the platform's `toGrey`. */
export async function toGrey(image: Buffer, maxPixels: number): Promise<GreyImage> {
  const { width, height } = await sharp(image).metadata();
  const { data, info } = await sharp(image)
    .resize(Math.round(Math.sqrt((maxPixels * width) / height)), null, { withoutEnlargement: true })
    .greyscale()
    .raw()
    .toBuffer({ resolveWithObject: true });
  return { width: info.width, height: info.height, pixels: data };
}

/** A clean scan in a plain typeface, in the shape that Playwright's `setFiles` takes. */
export async function paperFile(
  kind: PaperKind,
  options?: PaperOptions,
): Promise<{ name: string; mimeType: string; buffer: Buffer }> {
  const paper = makePaper(kind, { typeface: 'sans', ...options });
  return { name: `${kind}-${paper.seed}.jpg`, mimeType: 'image/jpeg', buffer: (await scan(paper)).jpeg };
}
