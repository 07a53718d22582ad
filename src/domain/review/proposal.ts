import { maxBy } from '../collections';
import type { Document, PaperMarks } from '../model/document';
import type { Ledger } from '../model/ledger';
import type { FieldReading, FieldReadings, Reading } from '../reading/reading';
import { groupDigits } from '../typing/won';
import { patientFor } from './patient';
import type { TypedFields } from './typed-fields';

/** How Review arrives: what was read, with what the saved documents add to it. */
export interface Proposal {
  typed: TypedFields;
  /** Null for a page that was not read. */
  readings: FieldReadings | null;
  marks: PaperMarks;
}

export function propose(ledger: Ledger, reading: Reading | null): Proposal {
  const readings = reading && { ...reading.fields, institutionName: rememberedName(ledger, reading) };
  const paid = readings?.patientPaid.value ?? null;
  return {
    readings,
    marks: reading ? marksOf(reading) : {},
    typed: {
      personId: patientFor(ledger, reading?.marks.patientName),
      type: readings?.type.value ?? 'receipt',
      institutionKind: readings?.institutionKind.value ?? 'unknown',
      institutionName: readings?.institutionName.value ?? '',
      treatmentDate: readings?.treatmentDate.value ?? null,
      paymentDate: readings?.paymentDate.value ?? null,
      patientPaid: paid === null ? '' : groupDigits(paid),
      category: 'general',
      roomDays: '1',
      parts: reading?.parts ?? [],
    },
  };
}

function marksOf({ marks, fields }: Reading): PaperMarks {
  const asRead = {
    institutionName: fields.institutionName.value,
    isNameDoubtful: fields.institutionName.doubt !== null,
    treatmentDate: fields.treatmentDate.value,
    patientPaid: fields.patientPaid.value,
  };
  return { ...marks, asRead };
}

/**
 * A name that the user corrected holds for every paper with that business number. One that they only
 * accepted may have been misread too, so it stands in for nothing but a doubtful reading.
 */
function rememberedName(ledger: Ledger, { marks, fields }: Reading): FieldReading<string> {
  const read = fields.institutionName;
  if (!marks.businessNumber) return read;
  const earlier = [...ledger.documents.values()].filter(
    (each) => each.marks.businessNumber === marks.businessNumber && each.institutionName && !each.continues,
  );
  const corrected = earlier.filter((each) => each.institutionName !== each.marks.asRead?.institutionName);
  const latestName = (documents: Document[]) => maxBy(documents, (each) => each.savedAt)?.institutionName;

  const correction = latestName(corrected);
  if (correction) return { ...read, value: correction, doubt: null };
  const accepted = read.doubt && latestName(earlier);
  if (!accepted) return read;
  if (accepted === read.value || read.value === null) return { ...read, value: accepted, doubt: null };
  const candidates = [{ value: read.value, where: read.where }];
  return { ...read, value: accepted, doubt: 'severalCandidates', candidates };
}
