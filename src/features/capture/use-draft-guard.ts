import { useNavigation } from 'expo-router';
import { usePreventRemove } from 'expo-router/react-navigation';

import { useText } from '@/i18n/language';
import { reviewText } from '@/i18n/review';
import { useDialog } from '@/ui/use-dialog';

/** Leaving loses nothing, but someone who has typed may believe that the page is saved. */
export function useDraftGuard(hasEdits: boolean): void {
  const navigation = useNavigation();
  const dialog = useDialog();
  const { leaveDraft } = useText(reviewText);
  usePreventRemove(hasEdits, ({ data }) => {
    void dialog.confirm(leaveDraft).then((leaves) => leaves && navigation.dispatch(data.action));
  });
}
