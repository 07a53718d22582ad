import type { ReactNode } from 'react';
import { useController, type FieldValues } from 'react-hook-form';

import { Choices, type Choice } from '../choices';
import { SwitchRow } from '../list-row';
import { Field, type FieldProps } from './field';

type ChoiceFieldProps<Form extends FieldValues, Value> = FieldProps<Form, NoInfer<Value> | null> & {
  choices: readonly Choice<Value>[];
};

export function ChoiceField<Form extends FieldValues, Value>(
  props: ChoiceFieldProps<Form, Value>,
): ReactNode {
  const { control, name, choices, onFocus, ...frame } = props;
  const { field, fieldState } = useController({ control, name });
  const choose = (value: Value): void => {
    onFocus?.();
    field.onChange(value);
    field.onBlur();
  };
  return (
    <Field {...frame} error={fieldState.error?.message}>
      <Choices<Value> label={frame.label} choices={choices} value={field.value} onChange={choose} />
    </Field>
  );
}

type SwitchFieldProps<Form extends FieldValues> = Pick<
  FieldProps<Form, boolean>,
  'control' | 'name' | 'label' | 'hint'
>;

export function SwitchField<Form extends FieldValues>({
  control,
  name,
  label,
  hint,
}: SwitchFieldProps<Form>): ReactNode {
  const { field } = useController({ control, name });
  return <SwitchRow title={label} detail={hint} value={field.value} onChange={field.onChange} />;
}
