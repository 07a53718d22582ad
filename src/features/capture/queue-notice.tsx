import { router } from 'expo-router';
import Images from 'lucide-react-native/icons/images';
import { observer } from 'mobx-react-lite';
import type { ReactNode } from 'react';

import { captureText } from '@/i18n/capture';
import { useText } from '@/i18n/language';
import { Button } from '@/ui/button';
import { Notice } from '@/ui/notice';

import { useApp } from '../shell/use-app';

/** The way back to pages that were imported and not yet saved. */
export const QueueNotice = observer(function QueueNotice(): ReactNode {
  const { queue } = useApp();
  const text = useText(captureText);
  if (queue.drafts.length === 0) return null;

  const resume = (): void => {
    queue.goTo(1);
    router.navigate('/capture');
  };
  return (
    <Notice
      tone="accent"
      icon={Images}
      title={text.waiting(queue.drafts.length)}
      message={text.waitingMessage}
    >
      <Button small label={text.resume} onPress={resume} />
    </Notice>
  );
});
