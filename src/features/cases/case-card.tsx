import { router } from 'expo-router';
import ChevronDown from 'lucide-react-native/icons/chevron-down';
import ChevronUp from 'lucide-react-native/icons/chevron-up';
import Ellipsis from 'lucide-react-native/icons/ellipsis';
import type { ObservableSet } from 'mobx';
import { action } from 'mobx';
import { observer } from 'mobx-react-lite';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import type { CaseSummary } from '@/domain/cases/summary';
import { caseActionsText } from '@/i18n/case-actions';
import { casesText } from '@/i18n/cases';
import { useText } from '@/i18n/language';
import { Button, IconButton } from '@/ui/button';
import { Divider, Row, Stack } from '@/ui/layout';
import { radius, space, useColors } from '@/ui/theme';
import { Touchable } from '@/ui/touchable';

import { CaseFace } from './case-face';
import { DocumentRow } from './document-row';
import type { Subject } from './subject';
import { useNames } from './use-names';

interface CaseCardProps {
  summary: CaseSummary;
  /** The ids of the open cards. A card cannot remember that itself, since the list recycles it. */
  expanded: ObservableSet<string>;
  onMenu(subject: Subject): void;
}

export const CaseCard = observer(function CaseCard({ summary, expanded, onMenu }: CaseCardProps): ReactNode {
  const names = useNames();
  const isExpanded = expanded.has(summary.id);
  const toggle = action(() => expanded.delete(summary.id) || expanded.add(summary.id));

  return (
    <View
      role="article"
      aria-label={names.ofCase(summary)}
      style={[styles.card, { backgroundColor: useColors().surface }]}
    >
      <Touchable aria-expanded={isExpanded} onPress={toggle}>
        <CaseFace summary={summary} chevron={isExpanded ? ChevronUp : ChevronDown} />
      </Touchable>
      {isExpanded && <Contents summary={summary} onMenu={onMenu} />}
    </View>
  );
});

function Contents({ summary, onMenu }: Omit<CaseCardProps, 'expanded'>): ReactNode {
  return (
    <Stack gap="xs">
      <Divider />
      {summary.documents.map((document) => (
        <DocumentRow key={document.id} summary={summary} document={document} onMenu={onMenu} />
      ))}
      <Row style={styles.buttons}>
        <Button
          small
          grow
          kind="secondary"
          label={useText(casesText).details}
          onPress={() => router.navigate(`/case/${summary.id}`)}
        />
        <IconButton
          label={useText(caseActionsText).caseMenu}
          icon={Ellipsis}
          style={{ backgroundColor: useColors().fill }}
          onPress={() => onMenu({ summary })}
        />
      </Row>
    </Stack>
  );
}

const styles = StyleSheet.create({
  card: { borderRadius: radius.card },
  buttons: { padding: space.lg, paddingTop: space.xs },
});
