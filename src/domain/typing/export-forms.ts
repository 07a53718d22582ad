import type { Out, Type } from 'arktype';

import type { Claimant } from '../model/settings';
import { countField, textField, type, wonField, type FieldProblems } from './field-rules';

type Form<Values> = Type<{ [Name in keyof Values]: (typed: string) => Out<Values[Name]> }>;

const LARGEST_LIMIT_MEGABYTES = 500;

export function claimantForm(problems: FieldProblems): Form<Claimant> {
  const optional = textField(problems);
  return type({ name: optional, department: optional, employeeNumber: optional });
}

export function sizeLimitForm(problems: FieldProblems): Form<{ pdfLimitMegabytes: number }> {
  return type({
    pdfLimitMegabytes: countField(problems, { unit: 'megabytes', min: 1, max: LARGEST_LIMIT_MEGABYTES }),
  });
}

/** An amount of 0 says that the claim was refused, so an empty field must not pass for it. */
export function receivedForm(problems: FieldProblems): Form<{ amount: number }> {
  const filledIn = type('string').narrow(
    (text, context) => text.trim() !== '' || context.reject({ message: problems.required }),
  );
  return type({ amount: filledIn.pipe(wonField(problems)) });
}
