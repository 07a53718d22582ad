import { observer } from 'mobx-react-lite';
import type { ReactNode } from 'react';

import { common } from '@/i18n/common';
import { useText } from '@/i18n/language';
import { Amount } from '@/ui/amount-line';
import { Screen } from '@/ui/screen';

import { useApp } from '../shell/use-app';

export const CasesScreen = observer(function CasesScreen(): ReactNode {
  return (
    <Screen title={useText(common).appName} onBack={null}>
      <Amount variant="figure" won={useApp().claims.estimate.expected} />
    </Screen>
  );
});
