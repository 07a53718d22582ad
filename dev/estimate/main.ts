// npm run -s estimate -- FILE: one JSON line for each scenario in FILE. examples.json shows the format.
import { readFileSync } from 'node:fs';
import { resolve } from 'node:path';

import { estimateScenario } from './scenario';

function failure(error: unknown): string {
  process.exitCode = 1;
  return error instanceof Error ? error.message : String(error);
}

function resultOf(scenario: unknown): unknown {
  try {
    return estimateScenario(scenario);
  } catch (error) {
    return { error: failure(error) };
  }
}

try {
  const [file] = process.argv.slice(2);
  if (!file) throw new Error('Usage: npm run -s estimate -- FILE');
  const scenarios: unknown = JSON.parse(
    new TextDecoder().decode(readFileSync(resolve(process.env.INIT_CWD ?? '', file))),
  );
  for (const scenario of [scenarios].flat()) console.log(JSON.stringify(resultOf(scenario)));
} catch (error) {
  console.error(failure(error));
}
