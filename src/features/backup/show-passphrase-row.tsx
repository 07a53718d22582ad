import type { ReactNode } from 'react';

import { backupText } from '@/i18n/backup';
import { useText } from '@/i18n/language';
import { CheckRow } from '@/ui/list-row';

/** More than a comfort: iOS and browsers allow no Korean keyboard in a field whose text is hidden. */
export function ShowPassphraseRow(props: { value: boolean; onChange(value: boolean): void }): ReactNode {
  const text = useText(backupText);
  return <CheckRow title={text.showPassphrase} detail={text.showPassphraseHint} {...props} />;
}
