import type { Out, Type } from 'arktype';

import type { NewDocument } from '../changes/documents';
import { sumBy } from '../collections';
import type { IsoDate } from '../dates';
import {
  CATEGORIES,
  DOCUMENT_TYPES,
  INSTITUTION_KINDS,
  type DocumentFields,
  type Part,
} from '../model/document';
import {
  pastDateField,
  roomDaysField,
  textField,
  type,
  wonField,
  type FieldProblems,
} from '../typing/field-rules';
import { amountText, parseWon } from '../typing/won';

/** A document's fields as Review's form holds them. */
export interface TypedFields extends Omit<DocumentFields, 'personId' | 'patientPaid' | 'roomDays'> {
  personId: string | null;
  patientPaid: string;
  roomDays: string;
}

export interface DocumentProblems extends FieldProblems {
  personRequired: string;
  dateRequired: string;
  partsExceedAmount: string;
}

export function asTyped(fields: DocumentFields): TypedFields {
  const { personId, type, institutionKind, institutionName, treatmentDate, paymentDate, category, parts } =
    fields;
  return {
    personId,
    type,
    institutionKind,
    institutionName,
    treatmentDate,
    paymentDate,
    category,
    parts,
    patientPaid: amountText(fields.patientPaid),
    roomDays: String(fields.roomDays ?? 1),
  };
}

/** A document as far as its form says while it is being filled in. */
export type PaperSoFar = Omit<NewDocument, 'personId'> & Pick<TypedFields, 'personId'>;

export function paperSoFar(facts: Omit<NewDocument, keyof DocumentFields>, typed: TypedFields): PaperSoFar {
  return { ...facts, ...typed, patientPaid: parseWon(typed.patientPaid) ?? 0, roomDays: null };
}

/** What the parts leave of the amount paid. */
export function restOf({ patientPaid, parts }: Pick<DocumentFields, 'patientPaid' | 'parts'>): number {
  return patientPaid - sumBy(parts, (part) => part.amount);
}

export function documentRules(
  problems: DocumentProblems,
  today: IsoDate,
): Type<(typed: TypedFields) => Out<DocumentFields>> {
  const days = roomDaysField(problems);
  return type({
    personId: type('string | null').pipe(
      (id, context) => id ?? context.error({ message: problems.personRequired }),
    ),
    type: type.enumerated(...DOCUMENT_TYPES),
    institutionKind: type.enumerated(...INSTITUTION_KINDS),
    institutionName: textField(problems),
    treatmentDate: pastDateField(problems, today),
    paymentDate: pastDateField(problems, today),
    patientPaid: wonField(problems),
    category: type.enumerated(...CATEGORIES),
    roomDays: 'string',
    parts: type('object').as<readonly Part[]>(),
  }).pipe((fields, context) => {
    const fail = (field: keyof TypedFields, message: string) => context.error({ path: [field], message });
    // The days are out of sight under any other category, so whatever they hold must not block the form.
    const roomDays = fields.category === 'upgradedRoom' ? days(fields.roomDays) : null;
    if (roomDays instanceof type.errors) return fail('roomDays', roomDays.summary);
    if (!fields.treatmentDate && !fields.paymentDate) return fail('treatmentDate', problems.dateRequired);
    if (restOf(fields) < 0) return fail('patientPaid', problems.partsExceedAmount);
    return { ...fields, roomDays };
  });
}
