import type { DocumentFields } from '@/domain/model/document';
import { useText } from '@/i18n/language';
import { reviewText } from '@/i18n/review';
import { terms } from '@/i18n/terms';

/** How a sentence refers to a document: "Receipt (새봄내과의원)". */
export function usePaperName(): (paper: Pick<DocumentFields, 'type' | 'institutionName'>) => string {
  const { documentType } = useText(terms);
  const { paperOf } = useText(reviewText);
  return ({ type, institutionName }) =>
    institutionName ? paperOf(documentType[type], institutionName) : documentType[type];
}
