import { sumBy } from '../collections';
import type { Document } from '../model/document';
import type { Exclusion, ExclusionReason } from './figures';

interface Limits {
  roomPerDay: number;
  herbalLeft: number;
}

/** What the plan does not pay of these documents, part by part. A limit that is not set is Infinity. */
export function exclusionsOf(
  documents: readonly Document[],
  { roomPerDay, herbalLeft }: Limits,
): { exclusions: Exclusion[]; herbalUsed: number } {
  const exclusions: Exclusion[] = [];
  let herbalUsed = 0;

  for (const { id, patientPaid, category, roomDays, parts } of documents) {
    const exclude = (reason: ExclusionReason, amount: number, item = ''): void => {
      if (amount > 0) exclusions.push({ documentId: id, reason, item, amount });
    };
    const rest = {
      category,
      amount: patientPaid - sumBy(parts, (part) => part.amount),
      roomDays: roomDays ?? 1,
      reason: 'uncovered' as const,
      item: '',
    };

    for (const part of [...parts, rest]) {
      if (part.category === 'uncovered') exclude(part.reason, part.amount, part.item);
      if (part.category === 'upgradedRoom') exclude('roomLimit', part.amount - roomPerDay * part.roomDays);
      if (part.category === 'herbal') {
        const eligible = Math.min(part.amount, herbalLeft - herbalUsed);
        herbalUsed += eligible;
        exclude('herbalLimit', part.amount - eligible);
      }
    }
  }
  return { exclusions, herbalUsed };
}
