import type { ReactNode } from 'react';

import { maskStateOf } from '@/domain/masking/mask-state';
import type { DocumentType } from '@/domain/model/document';
import type { Page } from '@/domain/model/page';
import { useText } from '@/i18n/language';
import { reviewText } from '@/i18n/review';
import { terms } from '@/i18n/terms';
import { Badge } from '@/ui/badge';
import { Button } from '@/ui/button';
import { Row } from '@/ui/layout';

import { coverAll } from '../mask/cover-all';
import { MaskBadge } from '../page/mask-badge';
import { useApp } from '../shell/use-app';

/** What kind of paper this is and how its ID numbers stand, with the one tap that covers them. */
export function PageStatus({ page, type }: { page: Page; type: DocumentType }): ReactNode {
  const { pages } = useApp();
  const text = useText(reviewText);
  return (
    <Row wrap spread>
      <Row wrap style={{ flexShrink: 1 }}>
        <Badge label={useText(terms).documentType[type]} />
        <MaskBadge id={page.id} type={type} />
      </Row>
      {maskStateOf(page, type) === 'exposed' && (
        <Button small kind="tinted" label={text.coverAll} onPress={() => coverAll(pages, [page.id])} />
      )}
    </Row>
  );
}
