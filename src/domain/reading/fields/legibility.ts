import type { FieldReadings, Legibility } from '../reading';
import type { Sheet } from '../sheet';

/** In pixels. Below this the strokes of a syllable run together. */
const SMALLEST_LEGIBLE_TEXT = 16;
const MOSTLY = 2 / 3;
const FEW_BOXES = 5;

/** A photo is worth retaking when it is the likely reason that fields are in doubt. */
export function judgeLegibility(sheet: Sheet, fields: FieldReadings): Legibility {
  if (sheet.rows.length === 0) return 'noText';
  const { type, institutionName, treatmentDate, patientPaid } = fields;
  const doubts = [type, institutionName, treatmentDate, patientPaid].filter((field) => field.doubt).length;
  if (sheet.textHeight < SMALLEST_LEGIBLE_TEXT && doubts > 0) return 'tooSmall';
  return doubts > 1 && isGarbled(sheet) ? 'blurred' : 'legible';
}

function isGarbled({ labels, rows, quality }: Sheet): boolean {
  const pieces = rows.flatMap((row) => row.pieces);
  if (pieces.filter((piece) => piece.isDoubtful).length > MOSTLY * pieces.length) return true;
  // A page with no known labels may just be another kind of paper.
  return quality === 'poor' && (labels.some((label) => !label.isExact) || pieces.length < FEW_BOXES);
}
