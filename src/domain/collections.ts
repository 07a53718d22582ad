export function sumBy<T>(items: Iterable<T>, valueOf: (item: T) => number): number {
  let sum = 0;
  for (const item of items) sum += valueOf(item);
  return sum;
}

export function groupBy<T, Key>(items: Iterable<T>, keyOf: (item: T) => Key): Map<Key, T[]> {
  const groups = new Map<Key, T[]>();
  for (const item of items) {
    const key = keyOf(item);
    const group = groups.get(key);
    if (group) group.push(item);
    else groups.set(key, [item]);
  }
  return groups;
}

/** A copy in ascending order of the first key, then of the next. */
export function sortBy<T>(items: Iterable<T>, ...keys: ((item: T) => number | string)[]): T[] {
  return [...items].sort((a, b) => {
    for (const keyOf of keys) {
      const left = keyOf(a);
      const right = keyOf(b);
      if (left !== right) return left < right ? -1 : 1;
    }
    return 0;
  });
}

/** The first item with the greatest key. */
export function maxBy<T>(items: Iterable<T>, keyOf: (item: T) => number | string): T | undefined {
  let best: { item: T; key: number | string } | undefined;
  for (const item of items) {
    const key = keyOf(item);
    if (!best || key > best.key) best = { item, key };
  }
  return best?.item;
}

/** The middle value, by weight. Of no items it is 0. */
export function median<T>(
  items: readonly T[],
  valueOf: (item: T) => number,
  weightOf: (item: T) => number = () => 1,
): number {
  let rest = sumBy(items, weightOf) / 2;
  const middle = sortBy(items, valueOf).find((item) => (rest -= weightOf(item)) <= 0);
  return middle === undefined ? 0 : valueOf(middle);
}

export function unique<T>(items: Iterable<T>): T[] {
  return [...new Set(items)];
}
