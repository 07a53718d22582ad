import { router, useLocalSearchParams } from 'expo-router';
import FileText from 'lucide-react-native/icons/file-text';
import SearchX from 'lucide-react-native/icons/search-x';
import Undo2 from 'lucide-react-native/icons/undo-2';
import { observer } from 'mobx-react-lite';
import { useState, type ReactNode } from 'react';

import { markReturned } from '@/domain/changes/submissions';
import { localDay } from '@/domain/dates';
import { formats } from '@/i18n/formats';
import { useText } from '@/i18n/language';
import { submissionsText } from '@/i18n/submissions';
import { Button } from '@/ui/button';
import { EmptyState } from '@/ui/empty-state';
import { Row } from '@/ui/layout';
import { Notice } from '@/ui/notice';
import { Screen } from '@/ui/screen';
import { useDialog } from '@/ui/use-dialog';

import { CsvButton } from '../export/csv-button';
import { useApp } from '../shell/use-app';
import { ClaimedCases } from './claimed-cases';
import { OutcomeCard } from './outcome-card';
import { ReceivedSheet } from './received-sheet';

export const SubmissionScreen = observer(function SubmissionScreen(): ReactNode {
  const { id } = useLocalSearchParams<{ id: string }>();
  const { ledger, claims } = useApp();
  const text = useText(submissionsText);
  const format = useText(formats);
  const dialog = useDialog();
  const [isRecording, setRecording] = useState(false);

  const submission = ledger.current.submissions.get(id);
  if (!submission) {
    return (
      <Screen title={text.one}>
        <EmptyState icon={SearchX} {...text.gone} />
      </Screen>
    );
  }
  const { submittedAt, returnedAt, amountReceived } = submission;
  const cases = submission.claims.flatMap(({ caseId }) => claims.summaryOf(caseId) ?? []);

  if (returnedAt !== null) {
    const openIds = cases.flatMap((each) => (each.submitted ? [] : each.id));
    const claimAgain = (): void => router.navigate(`/export?cases=${openIds.join()}`);
    return (
      <Screen
        title={text.one}
        footer={openIds.length > 0 && <Button label={text.claimAgain} onPress={claimAgain} />}
      >
        <OutcomeCard submission={submission} />
        <Notice icon={Undo2} {...text.returnedOn(format.date(localDay(returnedAt)))} />
        <ClaimedCases submission={submission} />
      </Screen>
    );
  }

  const sendBack = async (): Promise<void> => {
    if (!(await dialog.confirm(text.confirmReturned(cases.length)))) return;
    await ledger.apply(markReturned(id), { undoMessage: () => text.markedReturned });
  };
  const footer = (
    <Button label={amountReceived === null ? text.record : text.change} onPress={() => setRecording(true)} />
  );
  return (
    <Screen title={text.one} footer={footer}>
      <OutcomeCard submission={submission}>
        <Row wrap>
          <Button
            small
            kind="secondary"
            icon={FileText}
            label={text.pdfAgain}
            onPress={() => router.navigate(`/export?submission=${id}`)}
          />
          <CsvButton cases={cases} name={text.csvName(localDay(submittedAt))} />
          <Button small kind="secondary" icon={Undo2} label={text.markReturned} onPress={sendBack} />
        </Row>
      </OutcomeCard>
      <ClaimedCases submission={submission} />
      {isRecording && <ReceivedSheet submission={submission} onClose={() => setRecording(false)} />}
    </Screen>
  );
});
