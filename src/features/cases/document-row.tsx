import { router } from 'expo-router';
import EllipsisVertical from 'lucide-react-native/icons/ellipsis-vertical';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { mismatchesOf, type Mismatch } from '@/domain/cases/placement';
import type { CaseSummary } from '@/domain/cases/summary';
import type { Subject } from '@/domain/cases/transfer';
import type { Document } from '@/domain/model/document';
import { caseActionsText } from '@/i18n/case-actions';
import { casesText } from '@/i18n/cases';
import { useText } from '@/i18n/language';
import { Badge } from '@/ui/badge';
import { Button, IconButton } from '@/ui/button';
import { Row, Stack } from '@/ui/layout';
import { space } from '@/ui/theme';
import { Touchable } from '@/ui/touchable';

import { DocumentFace } from './document-face';
import type { CaseDrag } from './drag/case-drag';
import { Liftable } from './drag/liftable';
import { useCaseActions } from './use-case-actions';
import { useNames } from './use-names';

interface DocumentRowProps {
  summary: CaseSummary;
  document: Document;
  /** Where the row can be dragged. */
  drag?: CaseDrag;
  onMenu(subject: Subject): void;
}

export function DocumentRow({ summary, document, drag, onMenu }: DocumentRowProps): ReactNode {
  const text = useText(caseActionsText);
  const mismatches = mismatchesOf(document, summary);
  const face = (
    <Touchable onPress={() => router.navigate(`/document/${document.id}`)}>
      <DocumentFace document={document} />
    </Touchable>
  );
  return (
    <Stack>
      <Row gap="none">
        <Stack grow>
          {drag ? (
            <Liftable drag={drag} summary={summary} document={document}>
              {face}
            </Liftable>
          ) : (
            face
          )}
        </Stack>
        <IconButton
          label={text.documentMenu(useNames().ofDocument(document))}
          icon={EllipsisVertical}
          color="inkSoft"
          onPress={() => onMenu({ summary, document })}
        />
      </Row>
      {mismatches.length > 0 && <Misplaced document={document} mismatches={mismatches} />}
    </Stack>
  );
}

function Misplaced({ document, mismatches }: { document: Document; mismatches: Mismatch[] }): ReactNode {
  const text = useText(casesText);
  const actions = useCaseActions();
  return (
    <Row wrap spread style={styles.misplaced}>
      <Stack gap="xs" style={styles.reasons}>
        {mismatches.map((mismatch) => (
          <Badge key={mismatch} tone="warning" label={text.differs[mismatch]} />
        ))}
      </Stack>
      <Button small kind="secondary" label={text.move} onPress={() => actions.regroup(document)} />
    </Row>
  );
}

const styles = StyleSheet.create({
  misplaced: { paddingHorizontal: space.lg, paddingBottom: space.sm },
  reasons: { flexShrink: 1, alignItems: 'flex-start' },
});
