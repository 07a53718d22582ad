import type { Part } from '@/domain/model/document';
import { useText } from '@/i18n/language';
import { reviewText } from '@/i18n/review';
import { terms } from '@/i18n/terms';

/** A part's category or reason, with its days or its item. */
export function usePartName(): (part: Part) => string {
  const { category, exclusion } = useText(terms);
  const { days } = useText(reviewText).parts;
  return (part) => {
    if (part.category === 'upgradedRoom') return `${category.upgradedRoom} · ${days(part.roomDays)}`;
    if (part.category === 'herbal') return category.herbal;
    return part.item ? `${exclusion[part.reason]} · ${part.item}` : exclusion[part.reason];
  };
}
