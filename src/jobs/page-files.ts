import { bytesToHex } from '@noble/hashes/utils.js';

import type { MaskStroke, Page } from '@/domain/model/page';
import type { Platform } from '@/platform';
import { IMAGES_FOLDER } from '@/platform/files/path';
import { withUri } from '@/platform/files/with-uri';

import { burnStrokes } from './burn-strokes';

const THUMBNAIL = { maxPixels: 120_000, quality: 0.7 };

export function pathsOf({ originalPath, maskedPath, thumbnailPath }: Page): string[] {
  return maskedPath ? [originalPath, maskedPath, thumbnailPath] : [originalPath, thumbnailPath];
}

export const isOriginal = (path: string): boolean => !/-small|-masked/.test(path);

/** Writes a page's images, always under new names, and remembers them in case their row is never stored. */
export class PageFiles {
  readonly written: string[] = [];

  constructor(private readonly platform: Platform) {}

  async write(bytes: Uint8Array<ArrayBuffer>, suffix = ''): Promise<string> {
    const path = `${IMAGES_FOLDER}/${this.platform.cryptography.randomId()}${suffix}.jpg`;
    this.written.push(path);
    await this.platform.files.write(path, bytes);
    return path;
  }

  /** The masked copy, and a thumbnail that shows no more than it does. */
  async derive(
    originalPath: string,
    strokes: readonly MaskStroke[],
  ): Promise<Pick<Page, 'maskedPath' | 'thumbnailPath'>> {
    const { files, images, skia } = this.platform;
    let maskedPath = null;
    if (strokes.length > 0) {
      const masked = burnStrokes(await skia.load(), await files.read(originalPath), strokes);
      maskedPath = await this.write(masked, await this.maskSuffix(strokes, masked.length));
    }

    const { bytes } = await withUri(files, maskedPath ?? originalPath, (uri) =>
      images.toJpeg(uri, THUMBNAIL),
    );
    return { maskedPath, thumbnailPath: await this.write(bytes, '-small') };
  }

  /** Whether the masked copy is there, whole, and made from the page's present strokes. */
  async hasFreshMask({ maskedPath, strokes }: Page): Promise<boolean> {
    if (!maskedPath) return false;
    const size = await this.platform.files.size(maskedPath);
    return size !== null && maskedPath.includes(await this.maskSuffix(strokes, size));
  }

  private async maskSuffix(strokes: readonly MaskStroke[], size: number): Promise<string> {
    const digest = await this.platform.cryptography.sha256(
      new TextEncoder().encode(JSON.stringify([size, strokes])),
    );
    return `-masked-${bytesToHex(digest.subarray(0, 8))}`;
  }
}
