import { action, observable, reaction, runInAction } from 'mobx';

import type { Page } from '@/domain/model/page';
import type { ReadingOptions } from '@/domain/reading/read-paper';
import { scanImage, type Scan } from '@/jobs/scan';
import type { Platform } from '@/platform';
import { withUri } from '@/platform/files/with-uri';

interface Queue {
  /** The drafts' pages, in the order in which the user will reach them. Observable. */
  pages(): Page[];
  options(): ReadingOptions;
  keep(page: Page, scan: Scan): Promise<void>;
}

/** Reads the queue's pages ahead of the user, and drops a page for one that they are waiting for. */
export class QueueReader {
  /** By image, so that a crop or a retake is read again. */
  private readonly givenUp = observable.set<string>();
  private readonly isPaused = observable.box(false);

  constructor(
    private readonly platform: Platform,
    private readonly queue: Queue,
  ) {}

  /** Returns a function that stops it. */
  start(): () => void {
    let reading: AbortController | undefined;
    const stop = reaction(
      () => !this.isPaused.get() && this.queue.pages().find((page) => this.isAwaited(page)),
      (page) => {
        reading?.abort();
        reading = new AbortController();
        if (page) void this.read(page, reading.signal);
      },
      { fireImmediately: true },
    );
    return () => {
      stop();
      reading?.abort();
    };
  }

  /** For while a photo is being cropped, which reading could turn under the user's hand. Returns what resumes. */
  pause(): () => void {
    runInAction(() => this.isPaused.set(true));
    return action(() => this.isPaused.set(false));
  }

  /** A painted page is left as it is, since reading may replace its image with an upright one. */
  canRead(page: Page): boolean {
    return page.reading === null && page.strokes.length === 0;
  }

  isAwaited(page: Page): boolean {
    return this.canRead(page) && !this.givenUp.has(page.originalPath);
  }

  giveUp(page: Page): void {
    runInAction(() => this.givenUp.add(page.originalPath));
  }

  tryAgain(page: Page): void {
    runInAction(() => this.givenUp.delete(page.originalPath));
  }

  private async read(page: Page, signal: AbortSignal): Promise<void> {
    try {
      const { originalPath, width, height } = page;
      const scan = await withUri(this.platform.files, originalPath, (uri) =>
        scanImage(this.platform, { uri, width, height }, { ...this.queue.options(), signal }),
      );
      await this.queue.keep(page, scan);
    } catch {
      // Review says that the page was not read, and offers to try again.
      if (!signal.aborted) this.giveUp(page);
    }
  }
}
