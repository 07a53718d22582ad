import { useMemo, type ReactNode } from 'react';
import { useWatch } from 'react-hook-form';

import type { Part } from '@/domain/model/document';
import { asTypedPart, PART_CATEGORIES, partRules, UNCOVERED_REASONS } from '@/domain/review/typed-part';
import { documentFieldsText } from '@/i18n/document-fields';
import { fieldProblems } from '@/i18n/field-problems';
import { formats } from '@/i18n/formats';
import { useText } from '@/i18n/language';
import { reviewText } from '@/i18n/review';
import { terms } from '@/i18n/terms';
import { choicesOf } from '@/ui/choices';
import { ChoiceField } from '@/ui/form/choice-field';
import { FormSheet } from '@/ui/form/form-sheet';
import { AmountField, TextField } from '@/ui/form/text-field';
import { useCheckedForm } from '@/ui/form/use-checked-form';
import { Text } from '@/ui/text';

interface PartSheetProps {
  /** Absent for a new part. */
  part?: Part;
  /** The most that this part can be. */
  left: number;
  onDone(part: Part): void;
  onClose(): void;
}

export function PartSheet({ part, left, onDone, onClose }: PartSheetProps): ReactNode {
  const text = useText(reviewText).parts;
  const { label } = useText(documentFieldsText);
  const words = useText(terms);
  const problems = useText(fieldProblems);
  const { won } = useText(formats);
  const rules = useMemo(
    () => partRules({ ...problems, moreThanLeft: text.moreThanLeft(won(Math.max(0, left))) }, left),
    [problems, text, won, left],
  );
  const form = useCheckedForm(rules, asTypedPart(part));
  const category = useWatch({ control: form.control, name: 'category' });

  return (
    <FormSheet title={text.edit} form={form} saveLabel={text.done} onSave={onDone} onClose={onClose}>
      {({ control }) => (
        <>
          <Text color="inkSoft">{text.explanation}</Text>
          <ChoiceField
            control={control}
            name="category"
            label={text.category}
            choices={choicesOf(PART_CATEGORIES, words.category)}
          />
          <AmountField control={control} name="amount" label={text.amount} />
          {category === 'upgradedRoom' && (
            <TextField control={control} name="roomDays" label={label.roomDays} inputMode="numeric" />
          )}
          {category === 'uncovered' && (
            <>
              <ChoiceField
                control={control}
                name="reason"
                label={text.reason}
                choices={choicesOf(UNCOVERED_REASONS, words.exclusion)}
              />
              <TextField control={control} name="item" label={text.item} />
            </>
          )}
        </>
      )}
    </FormSheet>
  );
}
