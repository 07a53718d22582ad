import { groupBy, sortBy } from '../collections';
import type { Case } from '../model/case';
import type { Document } from '../model/document';
import { documentsOf, type Ledger } from '../model/ledger';
import type { Person } from '../model/person';
import { rowOf } from '../model/rows';
import type { CaseFigures } from './figures';
import { planYearOf, planYearPeriod, rulesFor } from './plan-year';
import { YearAccount } from './year-account';

export interface WorkedCase extends Case {
  person: Person;
  documents: readonly Document[];
  figures: CaseFigures;
}

/**
 * Works the given cases out straight after those already submitted, oldest first, each under the rules of
 * its own plan year. A submitted case keeps its frozen figures.
 */
export function workOut(ledger: Ledger, cases: Iterable<Case>): WorkedCase[] {
  const inOrder = sortBy(
    cases,
    (each) => each.serviceDate,
    (each) => each.createdAt,
    (each) => each.id,
  );
  const byYear = groupBy(inOrder, (each) => planYearOf(ledger, each.serviceDate));

  return [...byYear].flatMap(([year, yearCases]) => {
    const account = new YearAccount(rulesFor(ledger, year));
    for (const each of casesInYear(ledger, year)) {
      if (each.submitted) account.book(each, each.submitted.figures);
    }
    return yearCases.map((each) => {
      const person = rowOf(ledger.people, each.personId);
      const documents = documentsOf(ledger, each.id);
      const figures = each.submitted?.figures ?? account.claim(each, documents, person.sharePercent);
      return { ...each, person, documents, figures };
    });
  });
}

export function casesInYear(ledger: Ledger, year: number): Case[] {
  const { first, last } = planYearPeriod(ledger, year);
  return [...ledger.cases.values()].filter(({ serviceDate }) => serviceDate >= first && serviceDate <= last);
}
