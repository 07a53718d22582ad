import { openSettings } from 'expo-linking';
import Bell from 'lucide-react-native/icons/bell';
import BellOff from 'lucide-react-native/icons/bell-off';
import { observer } from 'mobx-react-lite';
import type { ReactNode } from 'react';

import { useText } from '@/i18n/language';
import { settingsText } from '@/i18n/settings';
import { Button } from '@/ui/button';
import { Notice } from '@/ui/notice';

import { useApp } from '../shell/use-app';

/** Whether deadlines come as notifications or only as badges, and the way to turn the first on. */
export const ReminderStatus = observer(function ReminderStatus(): ReactNode {
  const { reminders, ledger } = useApp();
  const text = useText(settingsText);
  const { permission } = reminders;
  const isOn = permission === 'granted';
  const action = {
    undetermined: { label: text.turnOn, onPress: () => reminders.reconcile({ mayAsk: true }) },
    denied: { label: text.openSettings, onPress: openSettings },
    granted: null,
    unsupported: null,
  }[permission];

  return (
    <Notice
      icon={isOn ? Bell : BellOff}
      title={text.reminders[permission]}
      message={isOn ? text.remindsAt(ledger.current.settings.reminderLeadDays) : text.badgesOnly}
    >
      {action && <Button small {...action} />}
    </Notice>
  );
});
