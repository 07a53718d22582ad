import { boundsOf, containsRect, toFractions, type Rect } from '@/domain/geometry';

import type { PaperImage } from '../papers/images';
import { overlaps } from '../papers/sheet';
import type { ScannedImage } from '../read/page';
import type { Check } from './tally';

const BARS = {
  numbers: { name: 'numbers with every digit outlined', share: 0.99 },
  codes: { name: '2D codes wholly outlined', share: 0.99 },
  // An employer needs the name, and an outline around the whole page must not pass.
  names: { name: "patients' names left in sight", share: 0.9 },
  gone: { name: 'outlined numbers not found in the PDF', share: 1 },
};

const centreOf = ({ x, y, width, height }: Rect): Rect => ({
  x: x + width / 2,
  y: y + height / 2,
  width: 0,
  height: 0,
});

function textAt(places: readonly Rect[], { page }: ScannedImage): string {
  return page.boxes
    .filter(({ corners }) => places.some((place) => overlaps(toFractions(boundsOf(corners), page), place)))
    .map(({ text }) => text)
    .join(' | ');
}

export function checkOutlines(photo: PaperImage, scanned: ScannedImage): [number: Check, ...others: Check[]] {
  const isOutlined = (rect: Rect) => scanned.idRegions.some((region) => containsRect(region, rect));
  const fault = `the number was read as "${textAt(photo.idDigits.map(centreOf), scanned)}"`;
  return [
    { bar: BARS.numbers, holds: photo.idDigits.length > 0 && photo.idDigits.every(isOutlined), fault },
    ...photo.codes.map((code) => ({ bar: BARS.codes, holds: isOutlined(code), fault: 'it is in sight' })),
    { bar: BARS.names, holds: !photo.patientNames.map(centreOf).every(isOutlined), fault },
  ];
}

/** Asks the app's finder, and also looks for either half in the raw text, where the finder might miss it. */
export function checkExported(idNumber: string, photo: PaperImage, images: readonly ScannedImage[]): Check {
  const digitsOf = (text: string) => text.replace(/\D/g, '');
  const digits = digitsOf(idNumber);
  const leaks = images.filter(
    ({ page, idRegions }) =>
      page.boxes.some(({ text }) =>
        [digits.slice(0, 6), digits.slice(-6)].some((half) => digitsOf(text).includes(half)),
      ) ||
      idRegions.some(
        (region) =>
          region.kind === 'number' && photo.idDigits.some((digit) => overlaps(region, centreOf(digit))),
      ),
  );
  return {
    bar: BARS.gone,
    holds: images.length > 0 && leaks.length === 0,
    fault: `${idNumber} is on ${leaks.length} of the PDF's ${images.length} images`,
  };
}
