import Lock from 'lucide-react-native/icons/lock';
import { observer } from 'mobx-react-lite';
import { useEffect, useState, type ReactNode } from 'react';

import { useText } from '@/i18n/language';
import { lockText } from '@/i18n/lock';
import { SwitchRow } from '@/ui/list-row';

import { useApp } from '../shell/use-app';

export const LockRow = observer(function LockRow(): ReactNode {
  const { lock, clock, platform } = useApp();
  const text = useText(lockText);
  const [isAvailable, setAvailable] = useState(true);
  // Asked again on each return to the app, which may be from setting a screen lock.
  useEffect(() => void platform.lock.isAvailable().then(setAvailable), [platform, clock.lastTick]);

  return (
    <SwitchRow
      icon={Lock}
      title={text.setting}
      detail={isAvailable ? text.available : text.unavailable}
      disabled={!isAvailable}
      value={isAvailable && lock.isEnabled}
      onChange={(isOn) => lock.setEnabled(isOn)}
    />
  );
});
