import { markExportSubmitted } from '@/domain/changes/submissions';
import { exportText } from '@/i18n/export';
import { useText } from '@/i18n/language';

import { useApp } from '../shell/use-app';

export function useMarkSubmitted(): (caseIds: readonly string[]) => Promise<void> {
  const { ledger } = useApp();
  const text = useText(exportText);
  return (caseIds) =>
    ledger.apply(markExportSubmitted(caseIds), { undoMessage: () => text.marked(caseIds.length) });
}
