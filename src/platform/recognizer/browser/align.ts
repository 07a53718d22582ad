/** An item of each sequence, or of one alone. */
export type Pair<A, B> = readonly [A | undefined, B | undefined];

/** Pairs two sequences, in order, at the least total cost. */
export function align<A, B>(
  first: readonly A[],
  second: readonly B[],
  costOf: (a: A | undefined, b: B | undefined) => number,
): Pair<A, B>[] {
  interface Path {
    cost: number;
    last?: { pair: Pair<A, B>; before: Path };
  }
  const extend = (before: Path | undefined, a?: A, b?: B): Path =>
    before ? { cost: before.cost + costOf(a, b), last: { pair: [a, b], before } } : { cost: Infinity };

  let above: Path[] = [];
  for (let i = 0; i <= first.length; i++) {
    const row: Path[] = i === 0 ? [{ cost: 0 }] : [];
    for (let j = row.length; j <= second.length; j++) {
      const [a, b] = [first[i - 1], second[j - 1]];
      const paths = [extend(above[j - 1], a, b), extend(above[j], a), extend(row[j - 1], undefined, b)];
      row.push(paths.reduce((best, path) => (path.cost < best.cost ? path : best)));
    }
    above = row;
  }

  const pairs: Pair<A, B>[] = [];
  for (let step = above.at(-1)?.last; step; step = step.before.last) pairs.unshift(step.pair);
  return pairs;
}
