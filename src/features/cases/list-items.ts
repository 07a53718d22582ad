import type { CaseSummary } from '@/domain/cases/summary';

/** A card, or the heading of the cards that follow it. */
export type ListItem = CaseSummary | 'dueInOtherYears' | 'year';

/** The year's cases, latest first. December's receipts matter in January, so other years' urgent ones lead. */
export function listItemsOf(inYear: readonly CaseSummary[], dueSoon: readonly CaseSummary[]): ListItem[] {
  const latestFirst = [...inYear].reverse();
  const others = dueSoon.filter((each) => !inYear.includes(each));
  return others.length > 0
    ? ['dueInOtherYears', ...others, 'year', ...latestFirst]
    : ['year', ...latestFirst];
}

export function keyOf(item: ListItem): string {
  return typeof item === 'string' ? item : item.id;
}

export function typeOf(item: ListItem): 'heading' | 'card' {
  return typeof item === 'string' ? 'heading' : 'card';
}
