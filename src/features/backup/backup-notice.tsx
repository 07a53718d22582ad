import { router } from 'expo-router';
import Archive from 'lucide-react-native/icons/archive';
import { observer } from 'mobx-react-lite';
import type { ReactNode } from 'react';

import { backupNudge } from '@/domain/backup/nudge';
import type { Change } from '@/domain/changes/change';
import { changeSettings } from '@/domain/changes/settings';
import { backupNoticeText } from '@/i18n/backup-notice';
import { useText } from '@/i18n/language';
import { Button } from '@/ui/button';
import { Notice } from '@/ui/notice';

import { useApp } from '../shell/use-app';

const dismiss: Change = (ledger, context) =>
  changeSettings({ backupNoticeDismissedAt: context.now })(ledger, context);

/** Renders nothing while no backup is called for. */
export const BackupNotice = observer(function BackupNotice(): ReactNode {
  const { ledger, clock } = useApp();
  const text = useText(backupNoticeText);
  const nudge = backupNudge(ledger.current, clock.today);
  return (
    nudge && (
      <Notice icon={Archive} tone={nudge === 'overdue' ? 'warning' : 'neutral'} {...text[nudge]}>
        <Button small kind="tinted" label={text.backUp} onPress={() => router.navigate('/settings/backup')} />
        <Button small kind="plain" label={text.later} onPress={() => ledger.apply(dismiss)} />
      </Notice>
    )
  );
});
