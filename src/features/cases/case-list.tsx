import { FlashList } from '@shopify/flash-list';
import { observable } from 'mobx';
import { observer } from 'mobx-react-lite';
import { useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { space } from '@/ui/theme';

import { EstimateBanner } from '../estimate/estimate-banner';
import { useApp } from '../shell/use-app';
import { CaseCard } from './case-card';
import type { Subject } from './subject';
import { SubjectMenu } from './subject-menu';

export const CaseList = observer(function CaseList(): ReactNode {
  const { estimate } = useApp().claims;
  const [expanded] = useState(() => observable.set<string>());
  const [menuSubject, setMenuSubject] = useState<Subject | null>(null);
  return (
    <>
      <FlashList
        data={[...estimate.cases].reverse()}
        keyExtractor={({ id }) => id}
        maintainVisibleContentPosition={{ disabled: true }}
        ListHeaderComponent={<EstimateBanner estimate={estimate} />}
        ListHeaderComponentStyle={styles.cell}
        renderItem={({ item }) => (
          <View style={styles.cell}>
            <CaseCard summary={item} expanded={expanded} onMenu={setMenuSubject} />
          </View>
        )}
      />
      <SubjectMenu subject={menuSubject} onClose={() => setMenuSubject(null)} />
    </>
  );
});

const styles = StyleSheet.create({ cell: { paddingHorizontal: space.lg, paddingVertical: space.xs } });
