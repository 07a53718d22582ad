import Eye from 'lucide-react-native/icons/eye';
import ShieldAlert from 'lucide-react-native/icons/shield-alert';
import { observer } from 'mobx-react-lite';
import type { ReactNode } from 'react';

import { exportWarningText } from '@/i18n/export-warning';
import { useText } from '@/i18n/language';
import { terms } from '@/i18n/terms';
import type { ExportStore } from '@/stores/export-store';
import { Button } from '@/ui/button';
import { Notice } from '@/ui/notice';

import { useCoverAll } from './use-cover-all';

/** Stays until every ID number in the claim is covered and every doubtful page has been looked over. */
export const IdNotice = observer(function IdNotice({
  store,
  onLook,
}: {
  store: ExportStore;
  onLook(): void;
}): ReactNode {
  const text = useText(exportWarningText);
  const { action } = useText(terms);
  const coverAll = useCoverAll(store);
  const { exposed, unchecked } = store;
  return (
    <>
      {exposed.length > 0 && (
        <Notice tone="danger" icon={ShieldAlert} title={text.exposed(exposed.length)} message={text.whyCover}>
          <Button small label={action.coverAll} onPress={coverAll.run} />
        </Notice>
      )}
      {unchecked.length > 0 && (
        <Notice tone="warning" icon={Eye} title={text.unchecked(unchecked.length)} message={text.whyLook}>
          <Button small label={text.lookNow} onPress={onLook} />
        </Notice>
      )}
      {coverAll.sheet}
    </>
  );
});
