import { exportWarningText } from '@/i18n/export-warning';
import { useText } from '@/i18n/language';
import type { ExportStore } from '@/stores/export-store';

import { useApp } from '../shell/use-app';
import type { Progress } from './use-progress';

/** Covers the ID numbers that are in sight in the claim, and resolves to false where the user cancels. */
export function useCoverAll(store: ExportStore, progress: Progress): () => Promise<boolean> {
  const { pages } = useApp();
  const text = useText(exportWarningText);
  return () =>
    progress.during(text.covering, store.exposed.length, async (signal, onProgress) => {
      for (const [index, { document }] of store.exposed.entries()) {
        await pages.coverAll(document.id);
        if (signal.aborted) return false;
        onProgress(index + 1);
      }
      return true;
    });
}
