import { localDay } from '../dates';
import { redactIdNumbers } from '../masking/id-number-text';
import type { DocumentFields } from '../model/document';
import type { ChangeContext } from './change';

/** Typed text as it is stored, and so exported: with stars for the digits of any ID number. */
export function redacted(text: string, { now }: ChangeContext): string {
  return redactIdNumbers(text, localDay(now));
}

export function redactedFields<Fields extends DocumentFields>(
  fields: Fields,
  context: ChangeContext,
): Fields {
  return {
    ...fields,
    institutionName: redacted(fields.institutionName, context),
    parts: fields.parts.map((part) =>
      'item' in part ? { ...part, item: redacted(part.item, context) } : part,
    ),
  };
}
