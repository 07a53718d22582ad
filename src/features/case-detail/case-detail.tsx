import { router } from 'expo-router';
import Merge from 'lucide-react-native/icons/merge';
import Split from 'lucide-react-native/icons/split';
import Trash from 'lucide-react-native/icons/trash';
import { useState, type ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { canSplitAll } from '@/domain/cases/placement';
import type { CaseSummary } from '@/domain/cases/summary';
import type { Subject } from '@/domain/cases/transfer';
import { rulesOn } from '@/domain/claims/plan-year';
import { caseActionsText } from '@/i18n/case-actions';
import { caseDetailText } from '@/i18n/case-detail';
import { casesText } from '@/i18n/cases';
import { common } from '@/i18n/common';
import { useText } from '@/i18n/language';
import { terms } from '@/i18n/terms';
import { AmountLine } from '@/ui/amount-line';
import { Button } from '@/ui/button';
import { Card, Divider, Row } from '@/ui/layout';
import { ListRow } from '@/ui/list-row';
import { goBack, Screen } from '@/ui/screen';
import { Heading } from '@/ui/text';
import { space } from '@/ui/theme';

import { CasePicker } from '../cases/case-picker';
import { DocumentRow } from '../cases/document-row';
import { SubjectMenu } from '../cases/subject-menu';
import { useCaseActions } from '../cases/use-case-actions';
import { Working } from '../estimate/working';
import { useApp } from '../shell/use-app';
import { CaseNote } from './case-note';
import { CaseOverview } from './case-overview';

interface Props {
  summary: CaseSummary;
}

export function CaseDetail({ summary }: Props): ReactNode {
  const { ledger } = useApp();
  const text = useText(caseDetailText);
  const { documentCount } = useText(casesText);
  const { figure } = useText(terms);
  const [menuSubject, setMenuSubject] = useState<Subject | null>(null);

  return (
    <Screen title={text.title} footer={<MainActions summary={summary} />}>
      <CaseOverview summary={summary} />
      <Card gap="xs" style={styles.documents}>
        <Heading style={styles.documentsHeading}>{documentCount(summary.documents.length)}</Heading>
        {summary.documents.map((document) => (
          <DocumentRow key={document.id} summary={summary} document={document} onMenu={setMenuSubject} />
        ))}
      </Card>
      <Card>
        <Heading>{text.working}</Heading>
        <Working cases={[summary]} rules={rulesOn(ledger.current, summary.serviceDate)} />
        <Divider />
        <AmountLine variant="heading" color="accent" label={figure.claim} won={summary.figures.claim} />
      </Card>
      <Card list>
        <CaseNote summary={summary} />
        {!summary.submitted && <Rearranging summary={summary} />}
      </Card>
      <SubjectMenu subject={menuSubject} onClose={() => setMenuSubject(null)} />
    </Screen>
  );
}

function MainActions({ summary }: Props): ReactNode {
  const actions = useCaseActions();
  const text = useText(caseDetailText);
  const { action } = useText(terms);
  const exportLabel = useText(casesText).export;
  if (summary.submitted)
    return <Button kind="secondary" label={text.reopen} onPress={() => actions.reopen(summary)} />;
  return (
    <Row wrap>
      <Button
        grow
        kind="tinted"
        label={exportLabel}
        onPress={() => router.navigate(`/export?cases=${summary.id}`)}
      />
      <Button grow label={action.markSubmitted} onPress={() => actions.submit(summary)} />
    </Row>
  );
}

function Rearranging({ summary }: Props): ReactNode {
  const { ledger } = useApp();
  const actions = useCaseActions();
  const text = useText(caseActionsText);
  const [isMerging, setMerging] = useState(false);
  const remove = async (): Promise<void> => {
    await actions.deleteCase(summary);
    if (!ledger.current.cases.has(summary.id)) goBack();
  };

  return (
    <>
      {ledger.current.cases.size > 1 && (
        <ListRow icon={Merge} title={text.merge} onPress={() => setMerging(true)} />
      )}
      {canSplitAll(summary.documents) && (
        <ListRow
          icon={Split}
          title={text.splitAll}
          trailing={null}
          onPress={() => actions.splitAll(summary)}
        />
      )}
      <ListRow destructive icon={Trash} title={useText(common).delete} trailing={null} onPress={remove} />
      {isMerging && <CasePicker subject={{ summary }} onClose={() => setMerging(false)} />}
    </>
  );
}

const styles = StyleSheet.create({
  documents: { paddingHorizontal: 0, paddingBottom: space.sm },
  documentsHeading: { paddingHorizontal: space.lg },
});
