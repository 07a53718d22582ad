import { useEffect, useMemo, useState } from 'react';
import { useWatch, type UseFormReturn } from 'react-hook-form';

import type { NewDocument } from '@/domain/changes/documents';
import type { Rect } from '@/domain/geometry';
import type { DocumentFields, Part } from '@/domain/model/document';
import type { FieldReadings } from '@/domain/reading/reading';
import type { PrintedField } from '@/domain/review/boxes';
import { documentRules, paperSoFar, type PaperSoFar, type TypedFields } from '@/domain/review/typed-fields';
import { documentFieldsText } from '@/i18n/document-fields';
import { fieldProblems } from '@/i18n/field-problems';
import { useText } from '@/i18n/language';
import { useCheckedForm } from '@/ui/form/use-checked-form';

import { useApp } from '../shell/use-app';

export interface DocumentForm extends Pick<
  UseFormReturn<TypedFields, unknown, DocumentFields>,
  'control' | 'subscribe'
> {
  paper: PaperSoFar;
  readings: FieldReadings | null;
  /** The field that a tapped box fills, and where on the page its value was read. */
  focus: { field: PrintedField; where: Rect | null } | null;
  focusOn(field: PrintedField | null): void;
  /** Puts a value from the page into a field. */
  fill(field: PrintedField, value: string, where: Rect | null): void;
  setParts(parts: readonly Part[]): void;
  /** Calls `save` if every field is valid, and otherwise shows what is wrong. */
  submit(save: (fields: DocumentFields) => Promise<void>): Promise<void>;
}

/** The state that a document's fields share with its image, for a draft and a saved document alike. */
export function useDocumentForm(
  facts: Omit<NewDocument, keyof DocumentFields>,
  initial: TypedFields,
  readings: FieldReadings | null,
): DocumentForm {
  const { clock, ledger } = useApp();
  const { today } = clock;
  const general = useText(fieldProblems);
  const { problems } = useText(documentFieldsText);
  const rules = useMemo(() => documentRules({ ...general, ...problems }, today), [general, problems, today]);
  // The person chosen for a draft may have been deleted while it waited.
  const personId = ledger.current.people.get(initial.personId ?? '')?.id ?? null;
  const { control, subscribe, trigger, setValue, handleSubmit, getFieldState } = useCheckedForm(rules, {
    ...initial,
    personId,
  });
  const typed = useWatch({ control }) as TypedFields;

  // These two show errors that another field can put right.
  useEffect(() => {
    for (const name of ['treatmentDate', 'patientPaid'] as const)
      if (getFieldState(name).invalid) void trigger(name);
  }, [typed.paymentDate, typed.parts, getFieldState, trigger]);

  const [field, focusOn] = useState<PrintedField | null>(null);
  const [tapped, setTapped] = useState<Partial<Record<PrintedField, Rect | null>>>({});

  return {
    control,
    subscribe,
    readings,
    focusOn,
    paper: paperSoFar(facts, typed),
    focus: field && { field, where: tapped[field] ?? readings?.[field].where ?? null },
    fill(filled, value, where) {
      setValue(filled, value, { shouldDirty: true, shouldValidate: true });
      setTapped({ ...tapped, [filled]: where });
      focusOn(filled);
    },
    setParts: (parts) => setValue('parts', parts, { shouldDirty: true }),
    submit: (save) => handleSubmit((fields) => save(fields))(),
  };
}
