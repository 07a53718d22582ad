import Table from 'lucide-react-native/icons/table';
import type { ReactNode } from 'react';

import type { CaseSummary } from '@/domain/cases/summary';
import { useText } from '@/i18n/language';
import { report } from '@/i18n/report';
import { sharingText } from '@/i18n/sharing';
import { Button } from '@/ui/button';
import { useAttempt } from '@/ui/use-attempt';

import { useApp } from '../shell/use-app';

interface CsvButtonProps {
  cases: readonly CaseSummary[];
  /** The file's name, without its extension. */
  name: string;
}

export function CsvButton({ cases, name }: CsvButtonProps): ReactNode {
  const { sharing } = useApp().platform;
  const text = useText(sharingText);
  const words = useText(report);
  const attempt = useAttempt(text.failures);

  const share = async (): Promise<void> => {
    const { casesToCsv } = await import('@/domain/report/csv');
    const bytes = new TextEncoder().encode(casesToCsv(cases, words));
    const file = await sharing.write(`${name}.csv`, 'text/csv', (append) => append(bytes));
    await file.share(text.saveCsv);
  };

  return (
    <Button
      small
      kind="secondary"
      icon={Table}
      label={text.saveCsv}
      disabled={cases.length === 0}
      onPress={() => attempt(share)}
    />
  );
}
