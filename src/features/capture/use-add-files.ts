import { router, usePathname } from 'expo-router';

import { MAX_PIXELS } from '@/domain/image-file';
import { common } from '@/i18n/common';
import { failures } from '@/i18n/failures';
import { importFailures } from '@/i18n/import-failures';
import { useText } from '@/i18n/language';
import { MAX_FILE_BYTES } from '@/jobs/check-image-file';
import { MAX_FILES, type Refusal } from '@/jobs/import-files';
import { MAX_PDF_PAGES } from '@/jobs/import-pdf';
import type { PickedFile } from '@/platform/picker/types';
import { useDialog } from '@/ui/use-dialog';

import { useApp } from '../shell/use-app';

const LIMITS = { megabytes: MAX_FILE_BYTES / 2 ** 20, megapixels: MAX_PIXELS / 1e6, pdfPages: MAX_PDF_PAGES };

/** Puts files into the queue, opens it, and names those that were left out. It releases all of them. */
export function useAddFiles(): (files: readonly PickedFile[]) => Promise<void> {
  const { queue } = useApp();
  const text = useText(importFailures);
  const { storageFull } = useText(failures);
  const { tryAgain } = useText(common);
  const dialog = useDialog();
  const pathname = usePathname();

  const explain = (refusals: readonly Refusal[]): string => {
    const known = text.reasons(LIMITS);
    const reasons: Record<string, string> = known;
    return refusals
      .map(({ file, code }) => `${file.name}\n${reasons[code] ?? known.unexpected}`)
      .join('\n\n');
  };

  const add = async (files: readonly PickedFile[], openQueue: typeof router.navigate): Promise<void> => {
    const adding = queue.add(files);
    openQueue('/capture');
    const refusals = await adding;
    if (refusals.length === 0) return;

    const message = explain(refusals);
    const unstored = refusals.filter(({ code }) => code === 'storageFull').map(({ file }) => file);
    if (unstored.length === 0) return dialog.tell({ title: text.refused(refusals.length), message });
    // A shot exists nowhere else, so it is held while the user makes room.
    if (await dialog.confirm({ title: storageFull.title, message, action: tryAgain }))
      await add(unstored, router.navigate);
  };

  return async (files) => {
    if (files.length === 0) return;
    try {
      if (files.length > MAX_FILES) return await dialog.tell(text.tooManyFiles(files.length, MAX_FILES));
      // New pages come before those that were left waiting, unless one of those is being reviewed.
      if (pathname !== '/capture' && !queue.importing) queue.goTo(queue.batchSize + 1);
      await add(files, pathname === '/camera' ? router.dismissTo : router.navigate);
    } finally {
      for (const file of files) file.release();
    }
  };
}
