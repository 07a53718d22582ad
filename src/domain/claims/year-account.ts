import { sumBy } from '../collections';
import { visitOf, type Case } from '../model/case';
import type { Document } from '../model/document';
import type { Rules } from '../model/plan';
import { exclusionsOf } from './exclusions';
import type { CaseFigures } from './figures';

function leftOf(limit: number, used: number): number {
  return limit === 0 ? Infinity : Math.max(0, limit - used);
}

/** One plan year's limits, as cases use them up one after another. This is the app's only calculation. */
export class YearAccount {
  private claimed = 0;
  private herbalUsed = 0;
  private readonly deductedByVisit = new Map<string, number>();

  constructor(private readonly rules: Rules) {}

  /** Counts figures that are already settled. */
  book(claimCase: Case, figures: CaseFigures): void {
    this.claimed += figures.claim;
    this.herbalUsed += figures.herbalUsed;
    this.deductedByVisit.set(visitOf(claimCase), this.deductedFrom(claimCase) + figures.deductible);
  }

  /** Works a case out against what is left, and counts it. */
  claim(claimCase: Case, documents: readonly Document[], sharePercent: number): CaseFigures {
    const { rules } = this;
    const { exclusions, herbalUsed } = exclusionsOf(documents, {
      roomPerDay: leftOf(rules.upgradedRoomDailyLimit, 0),
      herbalLeft: leftOf(rules.herbalAnnualLimit, this.herbalUsed),
    });
    const paid = sumBy(documents, (document) => document.patientPaid);
    const excluded = sumBy(exclusions, (exclusion) => exclusion.amount);
    const eligible = paid - excluded;
    const deductible = Math.min(
      eligible,
      Math.max(0, rules.deductiblePerCase - this.deductedFrom(claimCase)),
    );
    const net = eligible - deductible;
    const reimbursable = Math.floor((net * sharePercent) / 100);
    const claim = Math.min(reimbursable, leftOf(rules.annualLimit, this.claimed));

    const figures = {
      paid,
      excluded,
      deductible,
      ownShare: net - reimbursable,
      overLimit: reimbursable - claim,
      claim,
      exclusions,
      herbalUsed,
    };
    this.book(claimCase, figures);
    return figures;
  }

  private deductedFrom(claimCase: Case): number {
    return this.deductedByVisit.get(visitOf(claimCase)) ?? 0;
  }
}
