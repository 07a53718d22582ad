import { useFocusEffect } from 'expo-router';
import Images from 'lucide-react-native/icons/images';
import { observer } from 'mobx-react-lite';
import { useCallback, type ReactNode } from 'react';

import { captureText } from '@/i18n/capture';
import { common } from '@/i18n/common';
import { useText } from '@/i18n/language';
import { Button } from '@/ui/button';
import { EmptyState } from '@/ui/empty-state';
import { ProgressBar } from '@/ui/progress';
import { goBack, Screen } from '@/ui/screen';

import { useApp } from '../shell/use-app';
import { DraftSteps } from './draft-steps';

/** Takes each draft of the queue through its crop, its reading and its review, and closes after the last. */
export const CaptureScreen = observer(function CaptureScreen(): ReactNode {
  const { queue, pages } = useApp();
  const text = useText(captureText);
  const { cancel } = useText(common);
  const { importing } = queue;
  const [draft] = queue.remaining;
  const page = draft && pages.get(draft.id);

  const isDone = !draft && !importing;
  useFocusEffect(useCallback(() => (isDone ? goBack() : undefined), [isDone]));

  if (importing) {
    const { done, total } = importing;
    return (
      <Screen
        title={text.import}
        footer={<Button kind="secondary" label={cancel} onPress={importing.cancel} />}
      >
        <EmptyState
          icon={Images}
          tone="accent"
          title={text.adding}
          message={text.addedOf(Math.floor(done), total)}
        >
          <ProgressBar label={text.adding} fraction={done / total} />
        </EmptyState>
      </Screen>
    );
  }
  return draft && page && <DraftSteps key={draft.id} draft={draft} page={page} />;
});
