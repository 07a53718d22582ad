import type { Part } from './document';

function kindOf(part: Part): string {
  return part.category === 'uncovered' ? `${part.reason} ${part.item}` : part.category;
}

export function isSameKind(a: Part, b: Part): boolean {
  return kindOf(a) === kindOf(b);
}

/** Cuts an amount out of a part. A room's days go with their money, and what is left keeps at least one. */
export function cutPart(part: Part, amount: number): { cut: Part; left: Part[] } {
  if (amount === part.amount) return { cut: part, left: [] };
  const rest = part.amount - amount;
  if (part.category !== 'upgradedRoom')
    return { cut: { ...part, amount }, left: [{ ...part, amount: rest }] };

  const roomDays = Math.max(1, Math.round((part.roomDays * rest) / part.amount));
  return {
    cut: { ...part, amount, roomDays: part.roomDays - roomDays },
    left: [{ ...part, amount: rest, roomDays }],
  };
}

/** Takes a part away. What it had cut out of the others goes back to them. */
export function withoutPart(parts: readonly Part[], gone: Part): Part[] {
  const others = parts.filter((part) => part !== gone);
  return gone.category === 'uncovered' && gone.cuts ? gone.cuts.reduce(putBack, others) : others;
}

function putBack(parts: Part[], cut: Part): Part[] {
  const source = parts.find((part) => isSameKind(part, cut));
  if (!source) return [...parts, cut];
  const whole = { ...source, amount: source.amount + cut.amount };
  if (whole.category === 'upgradedRoom' && cut.category === 'upgradedRoom') whole.roomDays += cut.roomDays;
  return parts.map((part) => (part === source ? whole : part));
}
