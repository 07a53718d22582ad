import type { DocumentFields } from '@/domain/model/document';
import { useText } from '@/i18n/language';
import { terms } from '@/i18n/terms';

/** How a sentence refers to a document: "Receipt (새봄내과의원)". */
export function usePaperName(): (paper: Pick<DocumentFields, 'type' | 'institutionName'>) => string {
  const { documentType } = useText(terms);
  return ({ type, institutionName }) =>
    institutionName ? `${documentType[type]} (${institutionName})` : documentType[type];
}
