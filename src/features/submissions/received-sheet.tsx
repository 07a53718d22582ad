import type { ReactNode } from 'react';

import { recordReceived } from '@/domain/changes/submissions';
import { outcomeOf } from '@/domain/claims/submission-outcome';
import type { Submission } from '@/domain/model/submission';
import { receivedForm } from '@/domain/typing/export-forms';
import { groupDigits } from '@/domain/typing/won';
import { fieldProblems } from '@/i18n/field-problems';
import { formats } from '@/i18n/formats';
import { useText } from '@/i18n/language';
import { submissionsText } from '@/i18n/submissions';
import { Button } from '@/ui/button';
import { FormSheet } from '@/ui/form/form-sheet';
import { AmountField } from '@/ui/form/text-field';
import { useCheckedForm } from '@/ui/form/use-checked-form';
import { Row } from '@/ui/layout';

import { useApp } from '../shell/use-app';

export function ReceivedSheet({
  submission,
  onClose,
}: {
  submission: Submission;
  onClose(): void;
}): ReactNode {
  const { ledger } = useApp();
  const text = useText(submissionsText);
  const { won } = useText(formats);
  const { id, amountReceived } = submission;
  const { claimed } = outcomeOf(submission);
  const form = useCheckedForm(receivedForm(useText(fieldProblems)), {
    amount: amountReceived === null ? '' : groupDigits(amountReceived),
  });
  const record = (amount: number | null): Promise<void> => ledger.apply(recordReceived(id, amount));
  const fillIn = (): void =>
    form.setValue('amount', groupDigits(claimed), { shouldDirty: true, shouldValidate: true });

  const shortcuts = (
    <Row wrap>
      <Button small kind="secondary" label={text.inFull} onPress={fillIn} />
      {amountReceived !== null && (
        <Button small kind="secondary" label={text.notReceived} onPress={() => record(null).then(onClose)} />
      )}
    </Row>
  );
  return (
    <FormSheet title={text.record} form={form} onSave={({ amount }) => record(amount)} onClose={onClose}>
      {(field) => (
        <AmountField
          {...field}
          name="amount"
          label={text.received}
          hint={text.claimedHint(won(claimed))}
          below={shortcuts}
          autoFocus
        />
      )}
    </FormSheet>
  );
}
