import { groupBy } from '@/domain/collections';

/** Something that is counted, and the share of its cases that have to hold. */
export interface Bar {
  name: string;
  share: number;
}

/** One case of a bar. */
export interface Check {
  bar: Bar;
  holds: boolean;
  /** What to say if it doesn't. */
  fault: string;
}

export interface Figure {
  bar: Bar;
  held: number;
  cases: number;
  isMet: boolean;
}

/** The figures of the bars that had a case. */
export function tally(checks: readonly Check[]): Figure[] {
  return [...groupBy(checks, (check) => check.bar)].map(([bar, cases]) => {
    const held = cases.filter((check) => check.holds).length;
    return { bar, held, cases: cases.length, isMet: held / cases.length >= bar.share };
  });
}

export function formatFigure({ bar, held, cases, isMet }: Figure): string {
  // Rounded down, so that a miss never prints as its bar.
  const percent = (Math.floor((1000 * held) / cases) / 10).toFixed(1);
  return [
    (isMet ? 'met' : 'MISSED').padStart(8),
    bar.name.padEnd(38),
    `${held}/${cases}`.padStart(9),
    `${percent}%`.padStart(6),
    `bar ${Math.round(100 * bar.share)}%`,
  ].join('  ');
}
