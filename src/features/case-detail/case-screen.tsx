import { router, useLocalSearchParams } from 'expo-router';
import FileX from 'lucide-react-native/icons/file-x';
import { observer } from 'mobx-react-lite';
import { useState, type ReactNode } from 'react';

import { caseDetailText } from '@/i18n/case-detail';
import { dueText } from '@/i18n/due';
import { failures } from '@/i18n/failures';
import { useText } from '@/i18n/language';
import { Button } from '@/ui/button';
import { EmptyState } from '@/ui/empty-state';
import { Screen } from '@/ui/screen';

import { useApp } from '../shell/use-app';
import { CaseDetail } from './case-detail';

export const CaseScreen = observer(function CaseScreen(): ReactNode {
  const { id } = useLocalSearchParams<{ id: string }>();
  const { claims, ledger } = useApp();
  const text = useText(caseDetailText);
  const { allCases } = useText(dueText);
  const { noLongerThere } = useText(failures);

  // A case goes when its last document moves out. The screen then follows that document.
  const own = claims.summaryOf(id);
  const [lastDocumentId, setLastDocumentId] = useState('');
  if (own?.documents[0] && own.documents[0].id !== lastDocumentId) setLastDocumentId(own.documents[0].id);
  const summary = own ?? claims.summaryOf(ledger.current.documents.get(lastDocumentId)?.caseId ?? '');

  if (summary) return <CaseDetail summary={summary} />;
  return (
    <Screen title={text.title}>
      <EmptyState icon={FileX} {...noLongerThere}>
        <Button kind="secondary" label={allCases} onPress={() => router.dismissTo('/')} />
      </EmptyState>
    </Screen>
  );
});
