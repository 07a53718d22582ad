import { router } from 'expo-router';
import Compass from 'lucide-react-native/icons/compass';
import type { ReactNode } from 'react';

import { useText } from '@/i18n/language';
import { shellText } from '@/i18n/shell';
import { Button } from '@/ui/button';

import { MessageScreen } from './message-screen';

export function NotFoundScreen(): ReactNode {
  const text = useText(shellText);
  return (
    <MessageScreen icon={Compass} {...text.notFound}>
      <Button label={text.toCases} onPress={() => router.dismissTo('/')} />
    </MessageScreen>
  );
}
