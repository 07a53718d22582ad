import { Image } from 'react-native';

import { toFractions, toPixels, type Size } from '@/domain/geometry';
import { boxesOf } from '@/domain/recognition';
import type { Recognizer } from '@/platform/recognizer/types';

import fixtures from './fixtures.json';

/** What the fixtures' frames are measured on. */
const PAGE = { width: 1500, height: 2100 };

let calls = 0;

/** Looks at no pixel: it answers with each made-up paper in turn, stretched over the image. */
export const recognizer: Recognizer = {
  async recognize(uri) {
    const { blocks = [] } = fixtures[calls++ % fixtures.length] ?? {};
    const image = await new Promise<Size>((resolve, reject) =>
      Image.getSize(uri, (width, height) => resolve({ width, height }), reject),
    );
    return boxesOf({
      blocks: blocks.map(({ text, frame }) => {
        const { x, y, ...size } = toPixels(
          toFractions({ ...frame, x: frame.left, y: frame.top }, PAGE),
          image,
        );
        return { text, frame: { left: x, top: y, ...size } };
      }),
    });
  },
};
