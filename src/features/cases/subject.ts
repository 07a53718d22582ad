import type { CaseSummary } from '@/domain/cases/summary';
import type { Document } from '@/domain/model/document';

/** What a drag or a menu acts on: a whole case, or one of its documents. */
export interface Subject {
  summary: CaseSummary;
  document?: Document;
}
