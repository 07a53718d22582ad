import { observer } from 'mobx-react-lite';
import type { ReactNode } from 'react';

import { unmarkedExports } from '@/domain/report/choice';
import { exportText } from '@/i18n/export';
import { formats } from '@/i18n/formats';
import { useText } from '@/i18n/language';
import { terms } from '@/i18n/terms';
import { Button } from '@/ui/button';
import { Notice } from '@/ui/notice';

import { useApp } from '../shell/use-app';
import { useMarkSubmitted } from './use-mark-submitted';

/** A PDF is often sent some time after it is made. These ask about each that is not yet marked. */
export const UnmarkedNotices = observer(function UnmarkedNotices(): ReactNode {
  const { ledger } = useApp();
  const text = useText(exportText);
  const { action } = useText(terms);
  const { won } = useText(formats);
  const markSubmitted = useMarkSubmitted();
  return unmarkedExports(ledger.current).map(({ caseIds, claim }) => (
    <Notice key={caseIds[0]} {...text.unmarked(caseIds.length, won(claim))}>
      <Button small label={action.markSubmitted} onPress={() => markSubmitted(caseIds)} />
    </Notice>
  ));
});
