import { router } from 'expo-router';
import { observer } from 'mobx-react-lite';
import type { ReactNode } from 'react';

import { pagesOf } from '@/domain/report/claim';
import { exportText } from '@/i18n/export';
import { useText } from '@/i18n/language';
import type { OutgoingFile } from '@/platform/sharing/types';
import type { ExportStore } from '@/stores/export-store';
import { Button } from '@/ui/button';
import { useAttempt } from '@/ui/use-attempt';
import { useDialog } from '@/ui/use-dialog';
import { useLongWork } from '@/ui/use-long-work';

import { ExposedSheet } from './exposed-sheet';
import { LookSheet } from './look-sheet';
import { ReadySheet } from './ready-sheet';
import { useCoverAll } from './use-cover-all';
import { useSetbacks } from './use-setbacks';

/** The open sheet: a warning on the way to a PDF, a look at doubtful pages by itself, or the finished files. */
export type Step = 'warning' | 'look' | OutgoingFile[] | null;

interface ExportStepsProps {
  store: ExportStore;
  step: Step;
  onStep(step: Step): void;
}

/** "Generate PDF" and all that follows it: the warnings, the work, the share sheet and the offer to mark. */
export const ExportSteps = observer(function ExportSteps({
  store,
  step,
  onStep,
}: ExportStepsProps): ReactNode {
  const text = useText(exportText);
  const dialog = useDialog();
  const attempt = useAttempt(text.failures);
  const generating = useLongWork(text.generating, { closesOnCancel: true });
  const coverAll = useCoverAll(store);
  const setbacks = useSetbacks(store);
  const close = (): void => onStep(null);

  const write = async (): Promise<void> => {
    close();
    // The cover is the last step.
    const steps = pagesOf(store.claim).length + 1;
    const written = await generating.run((progress, signal) =>
      store.write({ signal, onProgress: (pagesDone) => progress(pagesDone / steps) }),
    );
    if (Array.isArray(written)) {
      onStep(written);
      await written[0]?.share(text.share);
    } else if (written === 'newWarning') {
      onStep('warning');
    } else if (written && written !== 'cancelled') {
      if (!(await dialog.confirm(setbacks[written]()))) return;
      if (written === 'tooLarge') store.allowSplit(true);
      await write();
    }
  };
  const exportAnyway = (): unknown => attempt(write);
  const exportIfSafe = (): unknown =>
    attempt(async () => {
      await store.refresh();
      if (store.doubtfulIds.length > 0) onStep('warning');
      else await write();
    });
  const coverAndGoOn = async (): Promise<void> => {
    close();
    if (await coverAll.run()) await exportIfSafe();
  };
  const mask = (id: string): void => {
    close();
    router.push(`/mask/${id}`);
  };

  const { exposed, unchecked } = store;
  const warning = { unchecked, onMask: mask, onClose: close };
  return (
    <>
      <Button label={text.generate} disabled={store.chosen.length === 0} onPress={exportIfSafe} />
      {step === 'warning' && exposed.length > 0 && (
        <ExposedSheet
          {...warning}
          exposed={exposed}
          onCoverAll={coverAndGoOn}
          onExportAnyway={exportAnyway}
        />
      )}
      {step === 'warning' && exposed.length === 0 && (
        <LookSheet {...warning} onAllChecked={exportIfSafe} onExportAnyway={exportAnyway} />
      )}
      {step === 'look' && <LookSheet {...warning} onAllChecked={close} />}
      {Array.isArray(step) && <ReadySheet store={store} files={step} onClose={close} />}
      {coverAll.sheet}
      {generating.sheet}
    </>
  );
});
