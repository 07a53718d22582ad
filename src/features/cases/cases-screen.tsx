import { router } from 'expo-router';
import FileOutput from 'lucide-react-native/icons/file-output';
import History from 'lucide-react-native/icons/history';
import ReceiptText from 'lucide-react-native/icons/receipt-text';
import Search from 'lucide-react-native/icons/search';
import Settings from 'lucide-react-native/icons/settings';
import { observer } from 'mobx-react-lite';
import { useState, type ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { useSharedValue } from 'react-native-reanimated';

import type { Subject } from '@/domain/cases/transfer';
import { casesText } from '@/i18n/cases';
import { useText } from '@/i18n/language';
import { Button, IconButton } from '@/ui/button';
import { EmptyState } from '@/ui/empty-state';
import { Row } from '@/ui/layout';
import { Screen } from '@/ui/screen';
import { space } from '@/ui/theme';

import { CaptureBar } from '../capture/capture-bar';
import { QueueNotice } from '../capture/queue-notice';
import { YearSelector } from '../estimate/year-selector';
import { useApp } from '../shell/use-app';
import { CaseList } from './case-list';
import { CaseDrag } from './drag/case-drag';
import { DragLayer } from './drag/drag-layer';
import { SubjectMenu } from './subject-menu';

export const CasesScreen = observer(function CasesScreen(): ReactNode {
  const text = useText(casesText);
  const { ledger, platform } = useApp();
  const finger = useSharedValue({ x: 0, y: 0 });
  const [drag] = useState(() => new CaseDrag(finger, ledger, platform.haptics));
  const [menuSubject, setMenuSubject] = useState<Subject | null>(null);
  const isEmpty = ledger.current.cases.size === 0;

  const links = (
    <>
      {!isEmpty && (
        <IconButton label={text.search} icon={Search} onPress={() => router.navigate('/search')} />
      )}
      <IconButton label={text.submissions} icon={History} onPress={() => router.navigate('/submissions')} />
      <IconButton label={text.settings} icon={Settings} onPress={() => router.navigate('/settings')} />
    </>
  );
  const toolbar = (
    <Row wrap spread style={styles.toolbar}>
      <YearSelector variant="heading" />
      <Button
        small
        kind="tinted"
        icon={FileOutput}
        label={text.export}
        onPress={() => router.navigate('/export')}
      />
    </Row>
  );

  return (
    <>
      <Screen
        title={text.title}
        onBack={null}
        actions={links}
        pinned={!isEmpty && toolbar}
        scroll={isEmpty}
        footer={<CaptureBar />}
      >
        {isEmpty ? (
          <>
            <QueueNotice />
            <EmptyState icon={ReceiptText} tone="accent" {...text.empty}>
              <Button small kind="plain" label={text.restore} onPress={() => router.navigate('/restore')} />
            </EmptyState>
          </>
        ) : (
          <CaseList drag={drag} onMenu={setMenuSubject} />
        )}
      </Screen>
      <DragLayer drag={drag} />
      <SubjectMenu subject={menuSubject} onClose={() => setMenuSubject(null)} />
    </>
  );
});

const styles = StyleSheet.create({ toolbar: { paddingHorizontal: space.lg, paddingBottom: space.xs } });
