import type { IsoDate } from '../dates';
import { redactIdNumbers } from '../masking/id-number-text';
import type { TypedFields } from './typed-fields';

/** The fields that the user changed, as a draft stores them: with stars for the digits of any ID number. */
export function editsOf(typed: TypedFields, proposed: TypedFields, today: IsoDate): Partial<TypedFields> {
  const redact = (text: string): string => redactIdNumbers(text, today);
  const redacted: TypedFields = {
    ...typed,
    institutionName: redact(typed.institutionName),
    patientPaid: redact(typed.patientPaid),
    roomDays: redact(typed.roomDays),
    parts: typed.parts.map((part) => ('item' in part ? { ...part, item: redact(part.item) } : part)),
  };
  return Object.fromEntries(
    Object.entries(redacted).filter(
      ([name, value]) => JSON.stringify(value) !== JSON.stringify(proposed[name as keyof TypedFields]),
    ),
  );
}
