import { isFailure } from '@/domain/failure';
import { bareJpeg } from '@/domain/report/bare-jpeg';
import type { ClaimPage } from '@/domain/report/claim';
import { AS_STORED, ByteBudget, type Grade, type WeighedImage } from '@/domain/report/grades';
import type { Files } from '@/platform/files/types';
import { withUri } from '@/platform/files/with-uri';
import type { Images } from '@/platform/images/types';

/** So many pages are under way at once, and no more are ever in memory. */
const AT_ONCE = 5;

export interface ImageServices {
  files: Pick<Files, 'read' | 'open'>;
  images: Pick<Images, 'toJpeg'>;
}

export type PdfPage = Pick<ClaimPage, 'image' | 'caseNumber'>;

export interface EncodedPage extends PdfPage {
  grade: Grade;
  /** Null where the image is lost. */
  jpeg: Uint8Array<ArrayBuffer> | null;
}

/** Answers null for an image that is gone or damaged, which must not hold up the others. */
export function nullIfLost(error: unknown): null {
  if (isFailure(error, 'fileMissing') || isFailure(error, 'imageUnreadable')) return null;
  throw error;
}

/** The pages' JPEGs in order, at the best grades that keep them within `room` bytes together. */
export async function* encodePages(
  services: ImageServices,
  pages: readonly PdfPage[],
  room: number,
): AsyncGenerator<EncodedPage> {
  const budget = new ByteBudget(
    pages.map(({ image }) => image),
    room,
  );
  const underWay: Promise<EncodedPage>[] = [];
  const waiting = [...pages];

  for (;;) {
    for (const page of waiting.splice(0, AT_ONCE - underWay.length)) {
      const grade = budget.grant(page.image);
      const encoding = encode(services, page.image, grade)
        .then(bareJpeg)
        .catch(nullIfLost)
        .then((jpeg) => ({ ...page, grade, jpeg }));
      // A failure is met in its turn, or not at all once the caller has stopped.
      encoding.catch(() => {});
      underWay.push(encoding);
    }
    const next = await underWay.shift();
    if (!next) return;
    if (next.jpeg) budget.settle(next.image, next.grade, next.jpeg.length);
    yield next;
  }
}

async function encode(
  { files, images }: ImageServices,
  { path }: WeighedImage,
  grade: Grade,
): Promise<Uint8Array> {
  if (grade === AS_STORED) return files.read(path);
  const { maxPixels, quality } = grade;
  return (await withUri(files, path, (uri) => images.toJpeg(uri, { maxPixels, quality }))).bytes;
}
