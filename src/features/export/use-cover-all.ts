import type { ReactNode } from 'react';

import { exportWarningText } from '@/i18n/export-warning';
import { useText } from '@/i18n/language';
import type { ExportStore } from '@/stores/export-store';
import { useLongWork } from '@/ui/use-long-work';

import { useApp } from '../shell/use-app';

/** Covers the ID numbers that are in sight in the claim. `run` gives true unless the user cancels. */
export function useCoverAll(store: ExportStore): { run(): Promise<boolean | undefined>; sheet: ReactNode } {
  const { pages } = useApp();
  const covering = useLongWork(useText(exportWarningText).covering, { closesOnCancel: true });

  const run = () =>
    covering.run(async (progress) => {
      const { exposed } = store;
      for (const [index, { document }] of exposed.entries()) {
        await pages.coverAll(document.id);
        progress((index + 1) / exposed.length);
      }
      return true;
    });
  return { run, sheet: covering.sheet };
}
