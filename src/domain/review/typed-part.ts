import type { Out, Type } from 'arktype';

import type { Part, UncoveredReason } from '../model/document';
import { roomDaysField, textField, type, wonField, type FieldProblems } from '../typing/field-rules';
import { groupDigits } from '../typing/won';

export const PART_CATEGORIES = ['uncovered', 'upgradedRoom', 'herbal'] as const satisfies Part['category'][];
export const UNCOVERED_REASONS = [
  'excludedItem',
  'notPaid',
  'earlierReceipt',
] as const satisfies UncoveredReason[];

/** A part as its editor holds it, with the fields of every category. */
export interface TypedPart {
  category: Part['category'];
  amount: string;
  roomDays: string;
  reason: UncoveredReason;
  item: string;
}

export function asTypedPart(part?: Part): TypedPart {
  const uncovered = part?.category === 'uncovered' ? part : undefined;
  return {
    category: part?.category ?? 'uncovered',
    amount: part ? groupDigits(part.amount) : '',
    roomDays: String(part?.category === 'upgradedRoom' ? part.roomDays : 1),
    reason: uncovered?.reason ?? 'excludedItem',
    item: uncovered?.item ?? '',
  };
}

/** `left` is what the other parts leave of the amount paid. */
export function partRules(
  problems: FieldProblems & { moreThanLeft: string },
  left: number,
): Type<(typed: TypedPart) => Out<Part>> {
  const days = roomDaysField(problems);
  const name = textField(problems);
  return type({
    category: type.enumerated(...PART_CATEGORIES),
    amount: wonField(problems).pipe((won, context) => {
      if (won === 0) return context.error({ message: problems.required });
      return won > left ? context.error({ message: problems.moreThanLeft }) : won;
    }),
    roomDays: 'string',
    reason: type.enumerated(...UNCOVERED_REASONS),
    item: 'string',
  }).pipe(({ category, amount, reason, ...typed }, context) => {
    // Only the chosen category's fields are in sight, so only they are checked.
    const fail = (field: keyof TypedPart, message: string) => context.error({ path: [field], message });
    if (category === 'herbal') return { category, amount };
    if (category === 'uncovered') {
      const item = name(typed.item);
      return item instanceof type.errors ? fail('item', item.summary) : { category, amount, reason, item };
    }
    const roomDays = days(typed.roomDays);
    return roomDays instanceof type.errors
      ? fail('roomDays', roomDays.summary)
      : { category, amount, roomDays };
  });
}
