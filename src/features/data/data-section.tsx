import { router } from 'expo-router';
import Archive from 'lucide-react-native/icons/archive';
import ArchiveRestore from 'lucide-react-native/icons/archive-restore';
import Stethoscope from 'lucide-react-native/icons/stethoscope';
import Trash from 'lucide-react-native/icons/trash';
import { observer } from 'mobx-react-lite';
import type { ReactNode } from 'react';

import { localDay } from '@/domain/dates';
import { dataText } from '@/i18n/data';
import { formats } from '@/i18n/formats';
import { useText } from '@/i18n/language';
import { Card, Stack } from '@/ui/layout';
import { ListRow } from '@/ui/list-row';
import { Heading } from '@/ui/text';

import { LockRow } from '../lock/lock-row';
import { useApp } from '../shell/use-app';
import { useDeleteAll } from './use-delete-all';

/** The part of Settings that looks after the stored data, with its heading. */
export const DataSection = observer(function DataSection(): ReactNode {
  const { lastBackupAt } = useApp().ledger.current.settings;
  const text = useText(dataText);
  const format = useText(formats);
  const deleteAll = useDeleteAll();
  return (
    <Stack gap="sm">
      <Heading>{text.title}</Heading>
      <Card list>
        <ListRow
          icon={Archive}
          title={text.backUp}
          detail={lastBackupAt ? text.lastBackup(format.date(localDay(lastBackupAt))) : text.noBackup}
          onPress={() => router.navigate('/settings/backup')}
        />
        <ListRow icon={ArchiveRestore} title={text.restore} onPress={() => router.navigate('/restore')} />
        <LockRow />
        <ListRow
          icon={Stethoscope}
          title={text.checkDevice}
          onPress={() => router.navigate('/settings/check')}
        />
        <ListRow destructive icon={Trash} title={text.deleteAll} trailing={null} onPress={deleteAll.run} />
      </Card>
      {deleteAll.sheet}
    </Stack>
  );
});
