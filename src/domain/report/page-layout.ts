import type { Rect, Size } from '../geometry';

export const A4_POINTS: Size = { width: 595, height: 842 };

/** An office printer leaves about 6 mm blank at each edge. */
const MARGIN = 18;

/** The line under an image. In points, from the page's foot and sides. */
export const FOOTER = { fontSize: 9, baseline: 18, side: 30, height: 32 };

export interface PageLayout {
  page: Size;
  /** From the page's top left. */
  image: Rect;
}

/** An A4 page that lies as the image does, with the whole image on it as large as it fits. */
export function layOutPage(image: Size): PageLayout {
  const page = image.width > image.height ? { width: A4_POINTS.height, height: A4_POINTS.width } : A4_POINTS;
  const room = { width: page.width - 2 * MARGIN, height: page.height - MARGIN - FOOTER.height };
  const scale = Math.min(room.width / image.width, room.height / image.height);
  const width = image.width * scale;
  const height = image.height * scale;
  return {
    page,
    image: { x: (page.width - width) / 2, y: MARGIN + (room.height - height) / 2, width, height },
  };
}

/** These two are the same in every language, because a PDF's built-in fonts have no Hangul. */
export function caseStamp(caseNumber: number): string {
  return `No. ${caseNumber}`;
}

export function pageStamp(page: number, pageCount: number): string {
  return `${page} / ${pageCount}`;
}
