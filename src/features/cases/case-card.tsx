import { router } from 'expo-router';
import ChevronDown from 'lucide-react-native/icons/chevron-down';
import ChevronUp from 'lucide-react-native/icons/chevron-up';
import Ellipsis from 'lucide-react-native/icons/ellipsis';
import { action, computed, type ObservableSet } from 'mobx';
import { observer } from 'mobx-react-lite';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import type { CaseSummary } from '@/domain/cases/summary';
import type { Subject } from '@/domain/cases/transfer';
import { caseActionsText } from '@/i18n/case-actions';
import { casesText } from '@/i18n/cases';
import { useText } from '@/i18n/language';
import { Button, IconButton } from '@/ui/button';
import { Divider, Row, Stack } from '@/ui/layout';
import { radius, space, useColors } from '@/ui/theme';
import { Touchable } from '@/ui/touchable';
import { useAttempt } from '@/ui/use-attempt';

import { useApp } from '../shell/use-app';
import { CaseFace } from './case-face';
import { DocumentRow } from './document-row';
import type { CaseDrag } from './drag/case-drag';
import { Liftable } from './drag/liftable';
import { SwipeToDelete } from './swipe-to-delete';
import { useCaseActions } from './use-case-actions';
import { useNames } from './use-names';

interface CaseCardProps {
  summary: CaseSummary;
  drag: CaseDrag;
  /** The ids of the open cards. A card cannot remember that itself, since the list recycles it. */
  expanded: ObservableSet<string>;
  onMenu(subject: Subject): void;
}

export const CaseCard = observer(function CaseCard({ expanded, ...props }: CaseCardProps): ReactNode {
  const { summary, drag } = props;
  const actions = useCaseActions();
  const attempt = useAttempt();
  const names = useNames();
  const isExpanded = computed(() => expanded.has(summary.id)).get();
  const toggle = action(() => {
    if (expanded.delete(summary.id)) return;
    expanded.add(summary.id);
    drag.surface.showOnceOpen(summary.id);
  });

  return (
    <View role="article" aria-label={names.ofCase(summary)} style={styles.cell}>
      <SwipeToDelete onDelete={() => void attempt(() => actions.deleteCase(summary))}>
        <Ground caseId={summary.id} drag={drag} />
        <Liftable drag={drag} summary={summary}>
          <Touchable aria-expanded={isExpanded} style={styles.face} onPress={toggle}>
            <CaseFace summary={summary} chevron={isExpanded ? ChevronUp : ChevronDown} />
          </Touchable>
        </Liftable>
        {isExpanded && <Contents {...props} />}
      </SwipeToDelete>
    </View>
  );
});

/** Lights up under a drag that it would take, and is outlined for a moment when papers have just come in. */
const Ground = observer(function Ground({ caseId, drag }: { caseId: string; drag: CaseDrag }): ReactNode {
  const { claims } = useApp();
  const colors = useColors();
  const isTarget = computed(() => drag.transfer?.target?.id === caseId && !drag.isRefused).get();
  const look = {
    backgroundColor: isTarget ? colors.accentSoft : colors.surface,
    borderColor: isTarget || claims.arrival?.caseId === caseId ? colors.accent : colors.surface,
  };
  return <View style={[styles.ground, look]} />;
});

function Contents(props: Omit<CaseCardProps, 'expanded'>): ReactNode {
  const { summary, onMenu } = props;
  return (
    <Stack gap="xs">
      <View style={styles.divider}>
        <Divider />
      </View>
      {summary.documents.map((document) => (
        <DocumentRow key={document.id} document={document} {...props} />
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
  cell: { marginHorizontal: space.lg, marginVertical: space.xs },
  ground: { position: 'absolute', inset: 0, borderWidth: 2, borderRadius: radius.card },
  face: { borderRadius: radius.card },
  divider: { paddingHorizontal: space.lg },
  buttons: { padding: space.lg, paddingTop: space.xs },
});
