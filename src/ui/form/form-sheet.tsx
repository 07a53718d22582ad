import type { ReactNode } from 'react';
import { useFormState, type Control, type FieldValues, type UseFormReturn } from 'react-hook-form';

import { common } from '@/i18n/common';
import { useText } from '@/i18n/language';

import { Button } from '../button';
import { Sheet } from '../sheet';
import { useAttempt } from '../use-attempt';
import { useConfirmDiscard } from './use-leave-guard';

interface FormSheetProps<Typed extends FieldValues, Checked> {
  title: string;
  form: UseFormReturn<Typed, unknown, Checked>;
  /** "Save" unless given. */
  saveLabel?: string;
  onSave(values: Checked): Promise<void> | void;
  onClose(): void;
  /** Gets the props that tie a text field to the form and make Enter save it. */
  children(field: { control: Control<Typed, unknown, Checked>; onSubmitEditing(): void }): ReactNode;
}

/** A small form in a sheet. It closes once it is saved, and asks before it closes with edits. */
export function FormSheet<Typed extends FieldValues, Checked>({
  title,
  form: { control, handleSubmit },
  saveLabel,
  onSave,
  onClose,
  children,
}: FormSheetProps<Typed, Checked>): ReactNode {
  const text = useText(common);
  const attempt = useAttempt();
  const { isDirty, isSubmitting } = useFormState({ control });
  const confirmDiscard = useConfirmDiscard(isDirty);
  const save = handleSubmit(async (values) => {
    await onSave(values);
    onClose();
  });

  return (
    <Sheet
      title={title}
      onClose={() => void confirmDiscard(onClose)}
      footer={<Button label={saveLabel ?? text.save} onPress={save} />}
    >
      {children({ control, onSubmitEditing: () => isSubmitting || attempt(save) })}
    </Sheet>
  );
}
