import { observable, runInAction } from 'mobx';
import pLimit from 'p-limit';

import type { Page } from '@/domain/model/page';
import { LOWEST_LEGIBLE, type WeighedImage } from '@/domain/report/grades';
import { nullIfLost } from '@/jobs/pdf/encode-pages';
import type { Files } from '@/platform/files/types';

import type { PagesStore } from './pages-store';
import type { PdfRun } from './pdf-run';

/** The image that each document would give a PDF, and what is known of its size. */
export class ExportImages {
  private readonly weighed = observable.map<string, { page?: Page; image: WeighedImage | null }>(undefined, {
    deep: false,
  });
  /** By path: what encoding has shown, which weighing cannot. */
  private readonly fewestBytes = new Map<string, number>();
  private readonly damaged = new Set<string>();
  private readonly inTurn = pLimit(1);

  constructor(
    private readonly pages: PagesStore,
    private readonly files: Files,
  ) {}

  /** Null where the image is lost, and undefined until it has been weighed. */
  get(id: string): WeighedImage | null | undefined {
    return this.weighed.get(id)?.image;
  }

  /** False until the page has been weighed, and again once it has been painted on. */
  isFresh(id: string): boolean {
    return this.weighed.has(id) && this.weighed.get(id)?.page === this.pages.get(id);
  }

  weigh(ids: readonly string[]): Promise<void> {
    return this.inTurn(async () => {
      await this.pages.load(ids);
      const weighed = await Promise.all(
        ids.map(async (id) => {
          const image = await this.imageOf(id).catch(nullIfLost);
          return { id, image, page: this.pages.get(id) };
        }),
      );
      runInAction(() => weighed.forEach(({ id, ...entry }) => this.weighed.set(id, entry)));
    });
  }

  /** It counts from the next weighing. */
  learn(encoded: PdfRun['encoded']): void {
    for (const [path, { grade, bytes }] of encoded) {
      if (!bytes) this.damaged.add(path);
      else if (grade === LOWEST_LEGIBLE) this.fewestBytes.set(path, bytes);
    }
  }

  private async imageOf(id: string): Promise<WeighedImage | null> {
    const image = await this.pages.imageToExport(id);
    const bytes = await this.files.size(image.path);
    if (!bytes || this.damaged.has(image.path)) return null;
    return { ...image, bytes, fewestBytes: this.fewestBytes.get(image.path) };
  }
}
