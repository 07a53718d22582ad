import { type } from 'arktype';
import { mkdir, writeFile } from 'node:fs/promises';
import { join } from 'node:path';
import { parseArgs } from 'node:util';
import pLimit from 'p-limit';

import type { Assortment } from '../papers/assortment';
import { pageToJson } from '../read/recognition-json';
import { openScanner, type Scanner } from '../read/scanner';
import { formatFigure, tally, type Figure } from './tally';
import { runTrial, type Trial } from './trial';

/** Each is a whole number of rounds through its kinds of paper. */
const PAGES: Record<Assortment, number> = { receipts: 66, supporting: 24, idNumbers: 200 };
const PARTS = Object.keys(PAGES) as Assortment[];
/** Tune on lower seeds, so that the figures come from pages that the code was not fitted to. */
const FIRST_SEED = '10000';

const USAGE = `Usage: npm run -s measure -- [${PARTS.join('] [')}] [--pages N] [--seed N] [--keep FOLDER]
Reads badly photographed made-up papers, and fails if a figure misses its bar.
  --pages N      so many pages of each part, instead of ${Object.values(PAGES).join(', ')}
  --seed N       the first page's seed, instead of ${FIRST_SEED}
  --keep FOLDER  write each page's photo and recognition JSON there`;

const request = type({
  parts: type.enumerated(...PARTS).array(),
  'pages?': type('string.integer.parse').to('0 < number <= 10000'),
  seed: type('string.integer.parse').to('number >= 0'),
  'keep?': 'string > 0',
});
type Request = typeof request.infer;

function readRequest(): Request {
  try {
    const text = { type: 'string' } as const;
    const { values, positionals } = parseArgs({
      options: { pages: text, seed: { ...text, default: FIRST_SEED }, keep: text },
      allowPositionals: true,
    });
    return request.assert({ ...values, parts: positionals.length > 0 ? positionals : PARTS });
  } catch (error) {
    console.error(`${(error as Error).message}\n${USAGE}`);
    process.exit(2);
  }
}

async function keepTrial(folder: string, name: string, { jpeg, scanned }: Trial): Promise<void> {
  await mkdir(folder, { recursive: true });
  await writeFile(join(folder, `${name}.jpg`), jpeg);
  await writeFile(join(folder, `${name}.json`), JSON.stringify(pageToJson(scanned.page)));
}

async function measure(
  scanner: Scanner,
  part: Assortment,
  seeds: number[],
  keep?: string,
): Promise<Figure[]> {
  const checks = await pLimit(2).map(seeds, async (seed) => {
    const trial = await runTrial(scanner, part, seed);
    if (keep) await keepTrial(keep, `${part}-${seed}`, trial);
    const misses = trial.checks
      .filter(({ holds }) => !holds)
      .map(({ bar, fault }) => `\n  ${bar.name}: ${fault}`);
    console.error(`${part} ${seed}${misses.join('')}`);
    return trial.checks;
  });
  return tally(checks.flat());
}

async function main(): Promise<void> {
  const { parts, pages, seed, keep } = readRequest();
  // npm runs scripts in the project's root, but the path is the caller's.
  process.chdir(process.env.INIT_CWD ?? '.');
  const scanner = await openScanner();
  const report: string[] = [];
  try {
    for (const part of parts) {
      const seeds = Array.from({ length: pages ?? PAGES[part] }, (_, page) => seed + page);
      const figures = await measure(scanner, part, seeds, keep);
      report.push(`\n${part}, seeds ${seed} to ${seeds.at(-1)}`, ...figures.map(formatFigure));
      if (figures.some(({ isMet }) => !isMet)) process.exitCode = 1;
    }
  } finally {
    console.log(report.join('\n'));
    await scanner.close();
  }
}

void main();
