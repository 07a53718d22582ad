import type { Out, Type } from 'arktype';

import { countField, textField, type, type FieldProblems } from './field-rules';

type PersonForm = Type<{
  label: (typed: string) => Out<string>;
  sharePercent: (typed: string) => Out<number>;
}>;

/** Two people with one name could not be told apart in Review or on the PDF's cover. */
export function personForm(problems: FieldProblems & { nameTaken: string }, taken: string[]): PersonForm {
  return type({
    label: textField(problems, { required: true }).pipe((label, context) =>
      taken.includes(label) ? context.error({ message: problems.nameTaken }) : label,
    ),
    sharePercent: countField(problems, { unit: 'percent', min: 0, max: 100, whenEmpty: 100 }),
  });
}
