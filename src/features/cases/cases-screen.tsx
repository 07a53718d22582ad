import { router } from 'expo-router';
import FileOutput from 'lucide-react-native/icons/file-output';
import History from 'lucide-react-native/icons/history';
import ReceiptText from 'lucide-react-native/icons/receipt-text';
import Search from 'lucide-react-native/icons/search';
import Settings from 'lucide-react-native/icons/settings';
import { observer } from 'mobx-react-lite';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { casesText } from '@/i18n/cases';
import { useText } from '@/i18n/language';
import { Button, IconButton } from '@/ui/button';
import { EmptyState } from '@/ui/empty-state';
import { Row } from '@/ui/layout';
import { Screen } from '@/ui/screen';
import { space } from '@/ui/theme';

import { YearSelector } from '../estimate/year-selector';
import { useApp } from '../shell/use-app';
import { CaseList } from './case-list';

export const CasesScreen = observer(function CasesScreen(): ReactNode {
  const text = useText(casesText);
  const isEmpty = useApp().ledger.current.cases.size === 0;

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
      <YearSelector />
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
    <Screen title={text.title} onBack={null} actions={links} pinned={!isEmpty && toolbar} scroll={isEmpty}>
      {isEmpty ? (
        <EmptyState icon={ReceiptText} tone="accent" {...text.empty}>
          <Button small kind="plain" label={text.restore} onPress={() => router.navigate('/restore')} />
        </EmptyState>
      ) : (
        <CaseList />
      )}
    </Screen>
  );
});

const styles = StyleSheet.create({ toolbar: { paddingHorizontal: space.lg, paddingBottom: space.xs } });
