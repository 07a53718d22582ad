import type { CaseSummary } from '@/domain/cases/summary';
import { unique } from '@/domain/collections';
import type { IsoDate } from '@/domain/dates';
import type { Document } from '@/domain/model/document';
import { formats } from '@/i18n/formats';
import { useText } from '@/i18n/language';
import { terms } from '@/i18n/terms';

import { useApp } from '../shell/use-app';

interface Names {
  /** With its year, unless that is this one. */
  day(date: IsoDate): string;
  /** Who and when. */
  visit(summary: CaseSummary): string;
  /** Where, or failing that what kind of papers. */
  ofCase(summary: CaseSummary): string;
  ofDocument(document: Document): string;
}

/** What cases and documents are called on screen. */
export function useNames(): Names {
  const { clock } = useApp();
  const format = useText(formats);
  const { documentType } = useText(terms);
  const day = (date: IsoDate): string =>
    date.slice(0, 4) === clock.today.slice(0, 4) ? format.day(date) : format.date(date);

  return {
    day,
    visit: ({ person, serviceDate }) => `${day(serviceDate)} · ${person.label}`,
    ofCase: ({ institutions, documents }) =>
      (institutions.length > 0 ? institutions : unique(documents.map(({ type }) => documentType[type]))).join(
        ', ',
      ),
    ofDocument: ({ institutionName, type }) => `${institutionName} ${documentType[type]}`.trim(),
  };
}
