import { useMemo, type ReactNode } from 'react';

import { maskStateOf } from '@/domain/masking/mask-state';
import type { Page } from '@/domain/model/page';
import type { PaperSoFar } from '@/domain/review/typed-fields';
import { useText } from '@/i18n/language';
import { terms } from '@/i18n/terms';
import { Badge } from '@/ui/badge';
import { Button } from '@/ui/button';
import { Row } from '@/ui/layout';

import { MaskStateBadge } from '../page/mask-badge';
import { useApp } from '../shell/use-app';

interface PageStatusProps {
  page: Page;
  paper: Pick<PaperSoFar, 'type' | 'personId'>;
}

/** What kind of paper this is, whose it is and how its ID numbers stand, with the one tap that covers them. */
export function PageStatus({ page, paper: { type, personId } }: PageStatusProps): ReactNode {
  const { pages, ledger } = useApp();
  const { people } = ledger.current;
  const patient = people.size > 1 && people.get(personId ?? '');
  const state = useMemo(() => maskStateOf(page, type), [page, type]);
  const { action } = useText(terms);
  return (
    <Row wrap spread>
      <Row wrap style={{ flexShrink: 1 }}>
        <Badge label={useText(terms).documentType[type]} />
        {patient && <Badge label={patient.label} />}
        <MaskStateBadge state={state} />
      </Row>
      {state === 'exposed' && (
        <Button small kind="tinted" label={action.coverAll} onPress={() => pages.coverAll(page.id)} />
      )}
    </Row>
  );
}
