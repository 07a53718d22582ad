import { router, useLocalSearchParams } from 'expo-router';
import FileText from 'lucide-react-native/icons/file-text';
import { reaction } from 'mobx';
import { observer } from 'mobx-react-lite';
import { useEffect, useMemo, useState, type ReactNode } from 'react';

import { coverWords } from '@/i18n/cover';
import { exportText } from '@/i18n/export';
import { useText } from '@/i18n/language';
import { ExportStore } from '@/stores/export-store';
import { Button } from '@/ui/button';
import { EmptyState } from '@/ui/empty-state';
import { Notice } from '@/ui/notice';
import { Screen } from '@/ui/screen';
import { useAttempt } from '@/ui/use-attempt';

import { useApp } from '../shell/use-app';
import { CaseChoices } from './case-choices';
import { ClaimCard } from './claim-card';
import { LackingPapersNotice, LostImagesNotice, SplitNotice } from './claim-notices';
import { ExportOptions } from './export-options';
import { ExportSteps, type Step } from './export-steps';
import { IdNotice } from './id-notice';
import { UnmarkedNotices } from './unmarked-notices';

function useExportStore(): ExportStore {
  const app = useApp();
  const attempt = useAttempt(useText(exportText).failures);
  const words = useText(coverWords);
  const { cases, submission } = useLocalSearchParams<{ cases?: string; submission?: string }>();
  const store = useMemo(
    () => new ExportStore(app, words, { caseIds: cases?.toString().split(','), submissionId: submission }),
    [app, words, cases, submission],
  );
  useEffect(
    () =>
      reaction(
        () => store.staleIds.join(),
        () => void attempt(() => store.refresh(store.staleIds)),
        { fireImmediately: true },
      ),
    [attempt, store],
  );
  useEffect(() => store.makeAhead(), [store]);
  return store;
}

export const ExportScreen = observer(function ExportScreen(): ReactNode {
  const store = useExportStore();
  const text = useText(exportText);
  const [step, setStep] = useState<Step>(null);

  if (store.offered.length === 0) {
    return (
      <Screen title={text.title}>
        <EmptyState icon={FileText} {...text.empty}>
          <Button
            kind="secondary"
            label={text.seeSubmissions}
            onPress={() => router.replace('/submissions')}
          />
        </EmptyState>
      </Screen>
    );
  }

  return (
    <Screen
      title={text.title}
      scroll={false}
      footer={<ExportSteps store={store} step={step} onStep={setStep} />}
    >
      <CaseChoices store={store}>
        {store.isRepeat && <Notice {...text.repeat} />}
        <ClaimCard store={store} />
        {/* The sheets have the same buttons as these two. */}
        {!step && <IdNotice store={store} onLook={() => setStep('look')} />}
        {!step && !store.isRepeat && <UnmarkedNotices />}
        <LostImagesNotice store={store} />
        <LackingPapersNotice store={store} />
        <SplitNotice store={store} />
        <ExportOptions />
      </CaseChoices>
    </Screen>
  );
});
