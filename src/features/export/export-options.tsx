import { observer } from 'mobx-react-lite';
import { useState, type ReactNode } from 'react';

import { CLAIMANT_FIELDS } from '@/domain/report/claim';
import { MEGABYTE } from '@/domain/report/grades';
import { exportText } from '@/i18n/export';
import { useText } from '@/i18n/language';
import { Card, Divider } from '@/ui/layout';
import { ListRow } from '@/ui/list-row';

import { useApp } from '../shell/use-app';
import { ClaimantSheet, SizeLimitSheet } from './option-sheets';

export const ExportOptions = observer(function ExportOptions(): ReactNode {
  const { claimant, pdfLimitMegabytes } = useApp().ledger.current.settings;
  const text = useText(exportText);
  const [open, setOpen] = useState<'claimant' | 'limit' | null>(null);
  const close = (): void => setOpen(null);
  const named = CLAIMANT_FIELDS.map((field) => claimant[field]).filter(Boolean);

  return (
    <Card list>
      <ListRow
        title={text.claimant.title}
        detail={named.join(' · ') || text.claimant.none}
        onPress={() => setOpen('claimant')}
      />
      <Divider />
      <ListRow
        title={text.limit.title}
        detail={text.size(pdfLimitMegabytes * MEGABYTE)}
        onPress={() => setOpen('limit')}
      />
      {open === 'claimant' && <ClaimantSheet claimant={claimant} onClose={close} />}
      {open === 'limit' && <SizeLimitSheet megabytes={pdfLimitMegabytes} onClose={close} />}
    </Card>
  );
});
