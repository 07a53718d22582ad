import type { ComponentProps, ReactNode } from 'react';

import { common } from '@/i18n/common';
import { useText } from '@/i18n/language';
import { EmptyState } from '@/ui/empty-state';
import { Screen } from '@/ui/screen';

/** Stands in for the app and says why. Its children are the ways forward. */
export function MessageScreen(props: ComponentProps<typeof EmptyState>): ReactNode {
  return (
    <Screen title={useText(common).appName} onBack={null}>
      <EmptyState {...props} />
    </Screen>
  );
}
