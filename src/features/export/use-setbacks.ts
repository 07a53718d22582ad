import { serviceDateOf } from '@/domain/model/document';
import { exportText } from '@/i18n/export';
import type { Explanation } from '@/i18n/failures';
import { useText } from '@/i18n/language';
import type { ExportStore } from '@/stores/export-store';
import type { Setback } from '@/stores/pdf-run';

import { useNames } from '../cases/use-names';

/** Words each setback as the claim now stands: for a notice beforehand, or a question when it turns up late. */
export function useSetbacks(store: ExportStore): Record<Setback, () => Explanation & { action: string }> {
  const text = useText(exportText);
  const names = useNames();
  return {
    imagesLost: () => ({
      title: text.withoutImage(store.withoutImage.length),
      message: store.withoutImage
        .map((document) => `${names.ofDocument(document)} · ${names.day(serviceDateOf(document))}`)
        .join('\n'),
      action: text.goOnWithout,
    }),
    tooLarge: () => ({
      title: text.overLimit(text.size(store.limit)),
      ...(store.split.length > 1
        ? { message: text.whySplit, action: text.splitInto(store.split.length) }
        : { message: text.cannotSplit, action: text.keepWhole }),
    }),
  };
}
