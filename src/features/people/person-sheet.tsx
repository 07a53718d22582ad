import type { ReactNode } from 'react';

import { savePerson } from '@/domain/changes/people';
import { peopleOf } from '@/domain/model/ledger';
import type { Person } from '@/domain/model/person';
import { personForm } from '@/domain/typing/person-form';
import { common } from '@/i18n/common';
import { fieldProblems } from '@/i18n/field-problems';
import { useText } from '@/i18n/language';
import { peopleText } from '@/i18n/people';
import { Button } from '@/ui/button';
import { TextField } from '@/ui/form/text-field';
import { useCheckedForm } from '@/ui/form/use-checked-form';
import { useConfirmDiscard } from '@/ui/form/use-leave-guard';
import { Row } from '@/ui/layout';
import { Sheet } from '@/ui/sheet';
import type { PressHandler } from '@/ui/touchable';
import { useAttempt } from '@/ui/use-attempt';

import { useApp } from '../shell/use-app';

interface PersonSheetProps {
  /** Without an id, what a new person starts with. */
  person?: Partial<Person>;
  onSaved?(id: string): void;
  onDelete?: PressHandler;
  onClose(): void;
}

/** Adds a person or edits one, and closes once they are saved. */
export function PersonSheet({ person = {}, onSaved, onDelete, onClose }: PersonSheetProps): ReactNode {
  const { ledger, platform } = useApp();
  const text = useText(peopleText);
  const general = useText(common);
  const attempt = useAttempt();
  const taken = peopleOf(ledger.current).flatMap(({ id, label }) => (id === person.id ? [] : label));
  const { control, handleSubmit, formState } = useCheckedForm(
    personForm({ ...useText(fieldProblems), ...text }, taken),
    { label: person.label ?? '', sharePercent: String(person.sharePercent ?? 100) },
  );
  const confirmDiscard = useConfirmDiscard(formState.isDirty);

  const save = handleSubmit(async (fields) => {
    const id = person.id ?? platform.cryptography.randomId();
    await ledger.apply(savePerson({ ...fields, id }));
    onSaved?.(id);
    onClose();
  });

  return (
    <Sheet
      title={person.id ? text.edit : text.add}
      onClose={() => void confirmDiscard(onClose)}
      footer={
        <Row wrap>
          {onDelete && <Button grow kind="danger" label={general.delete} onPress={onDelete} />}
          <Button grow label={general.save} onPress={save} />
        </Row>
      }
    >
      <TextField
        control={control}
        name="label"
        label={text.name}
        placeholder={text.nameExample}
        autoFocus={!person.id}
        onSubmitEditing={() => formState.isSubmitting || attempt(save)}
      />
      <TextField
        control={control}
        name="sharePercent"
        label={text.share}
        hint={text.shareHint}
        inputMode="numeric"
      />
    </Sheet>
  );
}
