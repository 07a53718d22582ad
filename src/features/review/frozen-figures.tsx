import type { ReactNode } from 'react';

import { restOf, type PaperSoFar } from '@/domain/review/typed-fields';
import { documentFieldsText } from '@/i18n/document-fields';
import { useText } from '@/i18n/language';
import { terms } from '@/i18n/terms';
import { AmountLine } from '@/ui/amount-line';
import { Card } from '@/ui/layout';

import { usePartName } from './use-part-name';

/** A submitted document's money, as it was submitted. */
export function FrozenFigures({ paper }: { paper: PaperSoFar }): ReactNode {
  const { label } = useText(documentFieldsText);
  const { category } = useText(terms);
  const nameOf = usePartName();
  return (
    <Card>
      <AmountLine variant="strong" color="ink" label={label.patientPaid} won={paper.patientPaid} />
      {paper.parts.map((part, index) => (
        <AmountLine key={index} label={nameOf(part)} won={part.amount} />
      ))}
      <AmountLine label={category[paper.category]} won={restOf(paper)} />
    </Card>
  );
}
