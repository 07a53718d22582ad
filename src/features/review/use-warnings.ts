import type { Document } from '@/domain/model/document';
import type { FieldReadings } from '@/domain/reading/reading';
import { openDoubt } from '@/domain/review/doubts';
import { documentFieldsText, doubts } from '@/i18n/document-fields';
import { useText } from '@/i18n/language';

import type { DocumentForm } from './use-document-form';
import { usePaperName } from './use-paper-name';

export type Warnings = Record<keyof FieldReadings | 'personId', string | undefined>;

/** Why each field needs the user's eye, in the form's order. None of it stops a save. */
export function useWarnings({ paper, readings }: DocumentForm, repeats: Document | null): Warnings {
  const text = useText(documentFieldsText);
  const reasons = useText(doubts);
  const nameOf = usePaperName();
  const { treatmentDate, paymentDate, personId, marks } = paper;

  const doubtOf = (field: keyof FieldReadings, whenUnread?: string): string | undefined => {
    if (!readings) return undefined;
    const reading = readings[field];
    const doubt = openDoubt<unknown>({ ...reading, value: reading.value ?? whenUnread }, paper[field]);
    return doubt ? reasons[doubt] : undefined;
  };
  const isPaidEarly = treatmentDate && paymentDate && paymentDate < treatmentDate;
  const askPatient = marks.patientName ? text.patientUnknown(marks.patientName) : text.patientUnread;

  return {
    personId: personId ? undefined : askPatient,
    patientPaid: repeats ? text.repeats(nameOf(repeats)) : doubtOf('patientPaid'),
    institutionName: doubtOf('institutionName'),
    treatmentDate: doubtOf('treatmentDate'),
    paymentDate: isPaidEarly ? text.paidBeforeTreatment : doubtOf('paymentDate'),
    type: doubtOf('type', 'receipt'),
    institutionKind: doubtOf('institutionKind', 'unknown'),
  };
}
