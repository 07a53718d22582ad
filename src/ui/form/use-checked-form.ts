import { standardSchemaResolver } from '@hookform/resolvers/standard-schema';
import type { StandardSchemaV1 } from '@standard-schema/spec';
import { useForm, type DefaultValues, type FieldValues, type UseFormReturn } from 'react-hook-form';

/** A form that holds text as typed, and hands its submit handler the values that an arktype schema makes of it. */
export function useCheckedForm<Typed extends FieldValues, Checked>(
  schema: StandardSchemaV1<Typed, Checked>,
  initial: NoInfer<Typed>,
): UseFormReturn<Typed, unknown, Checked> {
  return useForm({
    resolver: standardSchemaResolver(schema),
    defaultValues: initial as DefaultValues<Typed>,
    mode: 'onTouched',
  });
}
