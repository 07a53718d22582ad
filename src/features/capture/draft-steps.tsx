import Ellipsis from 'lucide-react-native/icons/ellipsis';
import { observer } from 'mobx-react-lite';
import { useState, type ReactNode } from 'react';

import { captureText } from '@/i18n/capture';
import { useText } from '@/i18n/language';
import { Badge } from '@/ui/badge';
import { IconButton } from '@/ui/button';

import { useApp } from '../shell/use-app';
import { CropStep } from './crop-step';
import { QueueMenu } from './queue-menu';
import { ReadingStep } from './reading-step';
import { ReviewStep } from './review-step';
import type { StepProps } from './step-props';

/** The step that a draft has reached. The menu is kept here, so that it stays open when a reading ends. */
export const DraftSteps = observer(function DraftSteps({
  draft,
  page,
}: Omit<StepProps, 'actions'>): ReactNode {
  const { reader, batchSize } = useApp().queue;
  const text = useText(captureText);
  const [isMenuOpen, setMenuOpen] = useState(false);

  const Step = !draft.isCropped ? CropStep : reader.isAwaited(page) ? ReadingStep : ReviewStep;
  const actions = (
    <>
      {batchSize > 1 && <Badge label={text.placeInBatch(draft.position, batchSize)} />}
      <IconButton label={text.more} icon={Ellipsis} onPress={() => setMenuOpen(true)} />
    </>
  );
  return (
    <>
      <Step
        key={String(draft.isCropped && page.reading !== null)}
        draft={draft}
        page={page}
        actions={actions}
      />
      {isMenuOpen && <QueueMenu draft={draft} page={page} onClose={() => setMenuOpen(false)} />}
    </>
  );
});
