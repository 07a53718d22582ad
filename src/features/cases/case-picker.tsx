import { observer } from 'mobx-react-lite';
import { useState, type ReactNode } from 'react';

import { nearestFirst } from '@/domain/cases/placement';
import type { CaseSummary } from '@/domain/cases/summary';
import { transferOf, type Subject } from '@/domain/cases/transfer';
import { serviceDateOf } from '@/domain/model/document';
import { caseActionsText } from '@/i18n/case-actions';
import { useText } from '@/i18n/language';
import { terms } from '@/i18n/terms';
import { Amount } from '@/ui/amount-line';
import { Button } from '@/ui/button';
import { Stack } from '@/ui/layout';
import { ListRow } from '@/ui/list-row';
import { Sheet } from '@/ui/sheet';

import { useApp } from '../shell/use-app';
import { useCaseActions } from './use-case-actions';
import { useNames } from './use-names';

const PAGE = 12;

interface CasePickerProps {
  subject: Subject;
  onClose(): void;
}

/** Asks which case to merge or move into, and does it. */
export const CasePicker = observer(function CasePicker({ subject, onClose }: CasePickerProps): ReactNode {
  const { summary, document } = subject;
  const { claims, ledger } = useApp();
  const actions = useCaseActions();
  const names = useNames();
  const text = useText(caseActionsText);
  const { status } = useText(terms);
  const [shownCount, setShownCount] = useState(PAGE);

  const others = nearestFirst(
    [...ledger.current.cases.values()].filter(({ id }) => id !== summary.id),
    (document ?? summary).personId,
    document ? serviceDateOf(document) : summary.serviceDate,
  );
  const shown = others.slice(0, shownCount).flatMap(({ id }) => claims.summaryOf(id) ?? []);
  const choose = (target: CaseSummary): unknown => {
    const transfer = transferOf(subject, target);
    onClose();
    return transfer && actions.transfer(transfer);
  };

  return (
    <Sheet title={document ? text.move : text.merge} onClose={onClose}>
      <Stack>
        {shown.map((target) => (
          <ListRow
            key={target.id}
            title={names.ofCase(target)}
            detail={`${names.visit(target)} · ${status[target.status]}`}
            trailing={<Amount variant="label" won={target.figures.paid} />}
            onPress={() => choose(target)}
          />
        ))}
      </Stack>
      {others.length > shownCount && (
        <Button small kind="plain" label={text.showMore} onPress={() => setShownCount(shownCount + PAGE)} />
      )}
    </Sheet>
  );
});
