import Plus from 'lucide-react-native/icons/plus';
import { observer } from 'mobx-react-lite';
import { useState, type ReactNode } from 'react';
import { useController } from 'react-hook-form';

import { peopleOf } from '@/domain/model/ledger';
import { documentFieldsText } from '@/i18n/document-fields';
import { useText } from '@/i18n/language';
import { peopleText } from '@/i18n/people';
import { Button } from '@/ui/button';
import { Choices } from '@/ui/choices';
import { Field } from '@/ui/form/field';
import { Row } from '@/ui/layout';

import { PersonSheet } from '../people/person-sheet';
import { useApp } from '../shell/use-app';
import type { DocumentForm } from './use-document-form';

interface PatientFieldProps {
  form: DocumentForm;
  warning?: string;
}

/** One of the people, or a new one, who starts with the name on the paper. */
export const PatientField = observer(function PatientField({ form, warning }: PatientFieldProps): ReactNode {
  const people = peopleOf(useApp().ledger.current);
  const label = useText(documentFieldsText).label.personId;
  const { add } = useText(peopleText);
  const { field, fieldState } = useController({ control: form.control, name: 'personId' });
  const [isAdding, setAdding] = useState(false);

  return (
    <Field label={label} warning={warning} error={fieldState.error?.message}>
      <Row wrap>
        <Choices
          label={label}
          choices={people.map((person) => ({ value: person.id, label: person.label }))}
          value={field.value}
          onChange={field.onChange}
        />
        <Button small kind="plain" icon={Plus} label={add} onPress={() => setAdding(true)} />
      </Row>
      {isAdding && (
        <PersonSheet
          person={{ label: form.paper.marks.patientName }}
          onSaved={field.onChange}
          onClose={() => setAdding(false)}
        />
      )}
    </Field>
  );
});
