import { makeAutoObservable, observableRef, reaction } from 'mobx';

import { caseMatcher } from '@/domain/cases/search';
import { statusOf, type CaseStatus, type CaseSummary } from '@/domain/cases/summary';
import { estimateYear, type Estimate } from '@/domain/claims/estimate';
import { planYearOf } from '@/domain/claims/plan-year';
import { sortBy, unique } from '@/domain/collections';
import { openDeadlines, urgencyOf, type CaseDeadline } from '@/domain/deadlines/deadline';
import type { Case } from '@/domain/model/case';
import type { Ledger } from '@/domain/model/ledger';
import { difference, rowOf } from '@/domain/model/rows';

import type { ClockStore } from './clock-store';
import type { LedgerStore } from './ledger-store';

export interface CaseSearch {
  /** Typed words look through every year. With none, the year on show is listed. */
  query: string;
  personId: string | null;
  status: CaseStatus | null;
}

/** The live money and deadlines, derived from the ledger and today's date. */
export class ClaimsStore {
  /** The case that a document was last saved or moved into, until the list has shown it. */
  arrival: { caseId: string } | null = null;
  private chosenYear: number | null = null;

  constructor(
    private readonly ledger: LedgerStore,
    private readonly clock: ClockStore,
  ) {
    makeAutoObservable(this, { arrival: observableRef });
    reaction(
      () => ledger.current,
      (after, before) => this.noteArrival(before, after),
    );
    // Another first month can leave the chosen year empty, as if its receipts were gone.
    reaction(
      () => ledger.current.settings.planYearStartMonth,
      () => (this.chosenYear = null),
    );
  }

  /** The plan year on show. Until one is chosen: this year, or while that is empty the latest with cases. */
  get year(): number {
    if (this.chosenYear !== null) return this.chosenYear;
    return this.yearsWithCases.length > 0 ? Math.max(...this.yearsWithCases) : this.thisYear;
  }

  /** The years worth choosing from, latest first. */
  get years(): number[] {
    return sortBy(unique([this.year, this.thisYear, ...this.yearsWithCases]), (year) => -year);
  }

  private get thisYear(): number {
    return planYearOf(this.ledger.current, this.clock.today);
  }

  private get yearsWithCases(): number[] {
    const { current } = this.ledger;
    return unique(Array.from(current.cases.values(), (each) => planYearOf(current, each.serviceDate)));
  }

  showYear(year: number): void {
    this.chosenYear = year;
  }

  forgetArrival(): void {
    this.arrival = null;
  }

  private noteArrival(before: Ledger, after: Ledger): void {
    const arrived = difference(before.documents, after.documents).changed.find(({ id, caseId, savedAt }) => {
      const earlier = before.documents.get(id);
      return earlier?.caseId !== caseId || earlier.savedAt !== savedAt;
    });
    if (!arrived) return;
    this.arrival = { caseId: arrived.caseId };
    this.chosenYear = planYearOf(after, rowOf(after.cases, arrived.caseId).serviceDate);
  }

  get estimate(): Estimate {
    return this.estimateOf(this.year);
  }

  /** Works a year out when it is first asked for, and again only after the ledger or the day has changed. */
  get estimateOf(): (year: number) => Estimate {
    const { current } = this.ledger;
    const { today } = this.clock;
    const estimates: Record<number, Estimate> = {};
    return (year) => (estimates[year] ??= estimateYear(current, year, today));
  }

  summaryOf(caseId: string): CaseSummary | undefined {
    const found = this.ledger.current.cases.get(caseId);
    if (!found) return undefined;
    return this.estimateOf(planYearOf(this.ledger.current, found.serviceDate)).cases.find(
      ({ id }) => id === caseId,
    );
  }

  /** Latest first. */
  search({ query, personId, status }: CaseSearch): Case[] {
    const { current } = this.ledger;
    const matches = caseMatcher(current, query, ({ id }) => this.summaryOf(id)?.figures.claim ?? 0);
    const found = (query ? [...current.cases.values()] : this.estimate.cases).filter(
      (each) =>
        (!personId || each.personId === personId) &&
        (!status || statusOf(current, each) === status) &&
        matches(each),
    );
    return sortBy(
      found,
      (each) => each.serviceDate,
      (each) => each.createdAt,
    ).reverse();
  }

  get deadlines(): CaseDeadline[] {
    return openDeadlines(this.ledger.current);
  }

  /** In every plan year, nearest deadline first. */
  get dueSoon(): CaseSummary[] {
    const { reminderLeadDays } = this.ledger.current.settings;
    return this.deadlines
      .filter(({ deadline }) => urgencyOf(deadline, this.clock.today, reminderLeadDays) === 'dueSoon')
      .flatMap(({ caseId }) => this.summaryOf(caseId) ?? []);
  }
}
