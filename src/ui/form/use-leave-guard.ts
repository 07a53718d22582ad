import { useNavigation } from 'expo-router';
import { usePreventRemove } from 'expo-router/react-navigation';
import { useRef } from 'react';

import { common } from '@/i18n/common';
import { useText } from '@/i18n/language';

import { goBack } from '../screen';
import { useDialog } from '../use-dialog';
import { useUnloadGuard } from './use-unload-guard';

/** Runs `leave` at once where nothing would be lost, and otherwise only if the user agrees. */
export function useConfirmDiscard(hasEdits: boolean): (leave: () => void) => Promise<void> {
  const dialog = useDialog();
  const text = useText(common);
  return async (leave) => {
    if (!hasEdits || (await dialog.confirm({ ...text.discardEdits, destructive: true }))) leave();
  };
}

/** Asks before a screen with unsaved edits is left. It returns the way out for when they have been saved. */
export function useLeaveGuard(hasEdits: boolean): (navigate?: () => void) => void {
  const navigation = useNavigation();
  const confirmDiscard = useConfirmDiscard(hasEdits);
  const isSaved = useRef(false);

  useUnloadGuard(hasEdits);
  usePreventRemove(hasEdits, ({ data }) => {
    const leave = (): void => navigation.dispatch(data.action);
    if (isSaved.current) leave();
    else void confirmDiscard(leave);
  });

  return (navigate = goBack) => {
    isSaved.current = true;
    navigate();
  };
}
