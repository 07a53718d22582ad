import { sumBy } from '../collections';
import type { Document, Part } from '../model/document';
import { cutPart, isSameKind, withoutPart } from '../model/parts';

const amountOf = (parts: readonly Part[]): number => sumBy(parts, (part) => part.amount);
const isRepeat = (part: Part): boolean => part.category === 'uncovered' && part.reason === 'earlierReceipt';
const isPaidHere = (part: Part): boolean => part.category !== 'uncovered' || part.reason === 'excludedItem';

/** How much has been taken off a bill because another bill holds it too. */
export const repeatedOf = ({ parts }: Document): number => amountOf(parts.filter(isRepeat));

/** One of a stay's bills, while the money that another bill also holds is taken off it afresh. */
export class StayBill {
  private parts: readonly Part[];
  private readonly cuts: Part[] = [];
  private takenOff = 0;

  constructor(
    readonly document: Document,
    readonly isFrozen: boolean,
  ) {
    const workedOut = document.parts.find((part) => 'cuts' in part);
    this.parts = workedOut && !isFrozen ? withoutPart(document.parts, workedOut) : document.parts;
  }

  /** What was paid, and still counts on this bill. */
  get counted(): number {
    return this.rest + amountOf(this.countedParts);
  }

  get countedParts(): Part[] {
    return this.parts.filter(isPaidHere);
  }

  private get rest(): number {
    return this.document.patientPaid - amountOf(this.parts) - this.takenOff;
  }

  /**
   * Takes off as much of an amount as the bill has, and returns how much that was. A room or an excluded item
   * that both bills hold comes off this bill's own, or its limit or exclusion would apply twice.
   */
  takeOff(amount: number, repeatedParts: readonly Part[]): number {
    const taken = Math.min(amount, this.counted);
    const goal = this.takenOff + taken;
    for (const part of repeatedParts) this.cut(part, goal - this.takenOff);
    this.takenOff += Math.min(this.rest, goal - this.takenOff);
    for (const part of this.countedParts) this.cut(part, goal - this.takenOff);
    return taken;
  }

  settled(): Document {
    const { document, parts, cuts, takenOff: amount } = this;
    const repeat: Part = { category: 'uncovered', amount, reason: 'earlierReceipt', item: '', cuts };
    return { ...document, parts: amount > 0 ? [...parts, repeat] : parts };
  }

  private cut(like: Part, atMost: number): void {
    const source = this.parts.find((part) => isSameKind(part, like));
    if (!source || atMost === 0) return;
    const { cut, left } = cutPart(source, Math.min(atMost, like.amount, source.amount));
    this.parts = this.parts.flatMap((part) => (part === source ? left : part));
    this.cuts.push(cut);
    this.takenOff += cut.amount;
  }
}
