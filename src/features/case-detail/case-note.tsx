import PencilLine from 'lucide-react-native/icons/pencil-line';
import { useMemo, useState, type ReactNode } from 'react';

import type { CaseSummary } from '@/domain/cases/summary';
import { setNote } from '@/domain/changes/cases';
import { textField, type } from '@/domain/typing/field-rules';
import { caseDetailText } from '@/i18n/case-detail';
import { fieldProblems } from '@/i18n/field-problems';
import { useText } from '@/i18n/language';
import { FormSheet } from '@/ui/form/form-sheet';
import { TextField } from '@/ui/form/text-field';
import { useCheckedForm } from '@/ui/form/use-checked-form';
import { ListRow } from '@/ui/list-row';

import { useApp } from '../shell/use-app';

const MAX_NOTE_LENGTH = 2000;

export function CaseNote({ summary }: { summary: CaseSummary }): ReactNode {
  const text = useText(caseDetailText);
  const [isEditing, setEditing] = useState(false);
  return (
    <>
      <ListRow
        icon={PencilLine}
        title={summary.note ? text.note : text.addNote}
        detail={summary.note}
        onPress={() => setEditing(true)}
      />
      {isEditing && <NoteSheet summary={summary} onClose={() => setEditing(false)} />}
    </>
  );
}

function NoteSheet({ summary, onClose }: { summary: CaseSummary; onClose(): void }): ReactNode {
  const { ledger } = useApp();
  const text = useText(caseDetailText);
  const problems = useText(fieldProblems);
  const schema = useMemo(() => type({ note: textField(problems, { max: MAX_NOTE_LENGTH }) }), [problems]);

  return (
    <FormSheet
      title={summary.note ? text.editNote : text.addNote}
      form={useCheckedForm(schema, { note: summary.note })}
      onSave={({ note }) => ledger.apply(setNote(summary.id, note))}
      onClose={onClose}
    >
      {({ control }) => <TextField control={control} name="note" label={text.note} autoFocus multiline />}
    </FormSheet>
  );
}
