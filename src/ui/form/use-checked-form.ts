import { standardSchemaResolver } from '@hookform/resolvers/standard-schema';
import { useForm, type DefaultValues, type FieldValues, type UseFormReturn } from 'react-hook-form';

type Schema<Typed extends FieldValues, Checked> = Parameters<
  typeof standardSchemaResolver<Typed, unknown, Checked>
>[0];

/** A form that holds text as typed, and hands its submit handler the values that an arktype schema makes of it. */
export function useCheckedForm<Typed extends FieldValues, Checked>(
  schema: Schema<Typed, Checked>,
  initial: NoInfer<Typed>,
): UseFormReturn<Typed, unknown, Checked> {
  return useForm({
    resolver: standardSchemaResolver(schema),
    defaultValues: initial as DefaultValues<Typed>,
    mode: 'onTouched',
  });
}
