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
import { FormSheet } from '@/ui/form/form-sheet';
import { TextField } from '@/ui/form/text-field';
import { useCheckedForm } from '@/ui/form/use-checked-form';
import type { PressHandler } from '@/ui/touchable';

import { useApp } from '../shell/use-app';

interface PersonSheetProps {
  /** Without an id, what a new person starts with. */
  person?: Partial<Person>;
  onSaved?(id: string): void;
  onDelete?: PressHandler;
  onClose(): void;
}

/** Adds a person or edits one. */
export function PersonSheet({ person = {}, onSaved, onDelete, onClose }: PersonSheetProps): ReactNode {
  const { ledger, platform } = useApp();
  const text = useText(peopleText);
  const general = useText(common);
  const taken = peopleOf(ledger.current).flatMap(({ id, label }) => (id === person.id ? [] : label));
  const form = useCheckedForm(personForm({ ...useText(fieldProblems), ...text }, taken), {
    label: person.label ?? '',
    sharePercent: String(person.sharePercent ?? 100),
  });

  const save = async (fields: Pick<Person, 'label' | 'sharePercent'>): Promise<void> => {
    const id = person.id ?? platform.cryptography.randomId();
    await ledger.apply(savePerson({ ...fields, id }));
    onSaved?.(id);
  };

  return (
    <FormSheet title={person.id ? text.edit : text.add} form={form} onSave={save} onClose={onClose}>
      {(field) => (
        <>
          <TextField
            {...field}
            name="label"
            label={text.name}
            placeholder={text.nameExample}
            autoFocus={!person.id}
          />
          <TextField
            {...field}
            name="sharePercent"
            label={text.share}
            hint={text.shareHint}
            inputMode="numeric"
          />
          {onDelete && <Button kind="danger" label={general.delete} onPress={onDelete} />}
        </>
      )}
    </FormSheet>
  );
}
