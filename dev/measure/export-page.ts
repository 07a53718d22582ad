import { PDFDocument } from '@cantoo/pdf-lib';
import * as headlessSkia from '@shopify/react-native-skia/lib/commonjs/headless';
import { LoadSkiaWeb } from '@shopify/react-native-skia/lib/commonjs/web/LoadSkiaWeb';

import type { Rect } from '@/domain/geometry';
import { coverRegions } from '@/domain/masking/strokes';
import type { WeighedImage } from '@/domain/report/grades';
import { burnStrokes } from '@/jobs/burn-strokes';
import { writePdf } from '@/jobs/pdf/write-pdf';
import type { Jpeg } from '@/platform/images/types';
import type { SkiaModule } from '@/platform/skia/types';

/** Cover all and export, by the app's own code. With no limit on the file's size, the image is at its sharpest. */
export async function exportPage({ bytes, ...size }: Jpeg, regions: readonly Rect[]): Promise<Uint8Array> {
  await LoadSkiaWeb();
  const skia = { ...headlessSkia, ...headlessSkia.getSkiaExports() } as unknown as SkiaModule;
  const masked = burnStrokes(skia, bytes, coverRegions(regions, size));

  const refuse = () => Promise.reject(new Error('The page was to go into the PDF as it is stored.'));
  const image = { ...size, path: 'masked.jpg', bytes: masked.length } as WeighedImage;
  const blankCover = (await PDFDocument.create()).save();
  const pieces: Uint8Array[] = [];
  await writePdf(
    { files: { read: async () => masked, open: refuse }, images: { toJpeg: refuse } },
    { cover: blankCover, pages: [{ image, caseNumber: 1 }], room: Infinity },
    async (piece) => void pieces.push(piece),
  );
  return Buffer.concat(pieces);
}
