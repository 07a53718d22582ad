import { isFailure } from '@/domain/failure';
import { pagesOf, type Claim } from '@/domain/report/claim';
import type { CoverWords } from '@/domain/report/cover/words';
import { forecastSize } from '@/domain/report/file-size';
import type { Grade } from '@/domain/report/grades';
import type { EncodedPage } from '@/jobs/pdf/encode-pages';
import { writeClaim, type ClaimServices } from '@/jobs/pdf/write-claim';
import type { OutgoingFile } from '@/platform/sharing/types';

/** What may come to light only while the pages are encoded. */
export type Setback = 'imagesLost' | 'tooLarge';

export type RunOutcome = OutgoingFile[] | Setback | 'cancelled';

/** All that decides what the files hold. */
export interface PdfOrder {
  parts: readonly Claim[];
  limit: number;
  words: CoverWords;
}

/** The same for orders that give the same files. That a case has been exported before shows in none. */
export function keyOf(order: PdfOrder): string {
  return JSON.stringify(order, (name, value: unknown) => (name === 'exported' ? undefined : value));
}

/** One making of a claim's files, which starts at once. Unless its outcome is the files, it leaves none. */
export class PdfRun {
  readonly key: string;
  readonly outcome: Promise<RunOutcome>;
  /** The images done so far, by path. A lost one has no bytes. */
  readonly encoded = new Map<string, { grade: Grade; bytes?: number }>();
  /** Set once the user is waiting for it. */
  onProgress?: (pagesDone: number) => void;
  private readonly controller = new AbortController();

  constructor(services: ClaimServices, order: PdfOrder) {
    this.key = keyOf(order);
    this.outcome = this.write(services, order);
  }

  /** Stops the work, and removes what it has made. */
  async discard(): Promise<void> {
    this.controller.abort();
    const outcome = await this.outcome.catch(() => null);
    if (Array.isArray(outcome)) await discardAll(outcome);
  }

  private async write(services: ClaimServices, { parts, limit, words }: PdfOrder): Promise<RunOutcome> {
    const { signal } = this.controller;
    const onPage = ({ image, grade, jpeg }: EncodedPage): void => {
      this.encoded.set(image.path, { grade, bytes: jpeg?.length });
      this.onProgress?.(this.encoded.size);
    };

    const files: OutgoingFile[] = [];
    try {
      for (const part of parts) {
        const file = await writeClaim(services, part, { words, limit, signal, onPage });
        files.push(file);
        if (file.size > limit && wasGuessedToFit(part, limit)) return 'tooLarge';
      }
      return files.splice(0);
    } catch (error) {
      if (signal.aborted) return 'cancelled';
      if (isFailure(error, 'imageUnreadable')) return 'imagesLost';
      throw error;
    } finally {
      await discardAll(files);
    }
  }
}

/** A file that cannot be removed now goes with the next launch's sweep. */
async function discardAll(files: readonly OutgoingFile[]): Promise<void> {
  await Promise.allSettled(files.map((file) => file.discard()));
}

function wasGuessedToFit(part: Claim, limit: number): boolean {
  return (
    forecastSize(part, limit).mayFit && pagesOf(part).some(({ image }) => image.fewestBytes === undefined)
  );
}
