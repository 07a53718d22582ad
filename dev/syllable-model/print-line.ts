import { createCanvas, GlobalFonts } from '@napi-rs/canvas';
import sharp from 'sharp';

import type { LineBox } from '@/platform/recognizer/browser/line-box';
import type { ColourImage } from '@/platform/recognizer/browser/models';

import type { Chance } from './chance';

const fontsource = (name: string, ...weights: number[]): string[] =>
  weights.map((weight) => `@fontsource/${name}/files/${name}-korean-${weight}-normal.woff2`);

/** Gothic and serif faces for laser printers, and bitmap ones for thermal and dot-matrix print. */
const FONTS = [
  ...fontsource('nanum-gothic', 400, 700),
  ...fontsource('nanum-gothic-coding', 400),
  ...fontsource('gothic-a1', 300, 400, 600),
  ...fontsource('nanum-myeongjo', 400, 700),
  ...fontsource('noto-serif-kr', 300, 500),
  ...['Light', 'Medium'].map((weight) => `pretendard/dist/public/static/Pretendard-${weight}.otf`),
  ...['11', '14'].map((size) => `galmuri/dist/Galmuri${size}.ttf`),
];
for (const font of FONTS) {
  if (!GlobalFonts.registerFromPath(`node_modules/${font}`, font)) throw new Error(`${font} is missing`);
}

/** In pixels, before the line is shrunk to a photo's resolution. */
const EM = 36;

export interface PrintedLine {
  image: ColourImage;
  box: LineBox;
  /** The distance between syllables, in the image's pixels. The text is centred in its box. */
  pitch: number;
}

/** A line of syllables as a poor printer and a poor photo leave it, with the box that the detector would give. */
export async function printLine(text: string, chance: Chance): Promise<PrintedLine> {
  const { data, width, height, pitch } = typeset(text, chance);
  const scale = Math.round((width * Math.exp(chance.between(Math.log(10), Math.log(30)))) / EM) / width;
  const small = await sharp(data, { raw: { width, height, channels: 4 } })
    .resize(Math.round(width * scale))
    .extractChannel('alpha')
    .blur({ sigma: chance.between(0.3, 0.3 + scale), minAmplitude: 0.05 })
    .raw()
    .toBuffer({ resolveWithObject: true });

  const [strength, fading, grain] = [
    chance.between(90, 210),
    chance.between(0.6, 1.7),
    chance.between(0, 10),
  ];
  const grainy = small.data.map(
    (ink) => 230 - strength * (ink / 255) ** fading * chance.between(0.8, 1) + chance.between(-grain, grain),
  );
  const jpeg = await sharp(grainy, { raw: small.info })
    .jpeg({ quality: Math.round(chance.between(55, 95)) })
    .toBuffer();
  const image = {
    ...small.info,
    data: new Uint8ClampedArray(await sharp(jpeg).ensureAlpha().raw().toBuffer()),
  };
  const box = {
    centre: { x: image.width / 2, y: image.height * chance.between(0.48, 0.52) },
    angle: chance.between(-0.012, 0.012),
    width: (text.length * pitch + EM / 3) * scale,
    height: EM * scale * chance.between(1.1, 1.5),
  };
  return { image, box, pitch: pitch * scale };
}

function typeset(text: string, chance: Chance): ColourImage & { pitch: number } {
  const stretch = chance.between(0.75, 1.2);
  const pitch = EM * stretch * chance.between(0.93, 1.15);
  const [width, height] = [Math.ceil(pitch * text.length + 2 * EM), 2 * EM];
  const context = createCanvas(width, height).getContext('2d');
  context.font = `${EM}px "${chance.pick(FONTS)}"`;
  context.textAlign = 'center';
  const { actualBoundingBoxAscent: ascent, actualBoundingBoxDescent: descent } = context.measureText('한빛');
  // Windows makes a face bold by printing it twice.
  const strikes = chance.oneIn(4) ? [-0.7, 0.7] : [0];
  const lean = chance.between(-0.1, 0.1);
  for (const [index, syllable] of [...text].entries()) {
    const x = width / 2 + (index + 0.5 - text.length / 2) * pitch;
    context.setTransform(
      stretch,
      chance.between(-0.04, 0.04),
      lean,
      chance.between(0.92, 1.08),
      x,
      EM + chance.between(-1, 1),
    );
    for (const shift of strikes) context.fillText(syllable, shift, (ascent - descent) / 2);
  }
  return { data: context.getImageData(0, 0, width, height).data, width, height, pitch };
}
