import { expect, test } from '@playwright/test';

import { exportPage } from '../dev/measure/export-page';
import { checkExported } from '../dev/measure/id-checks';
import { jpegsIn } from '../dev/measure/pdf-images';
import { tally } from '../dev/measure/tally';
import { READING, runTrial } from '../dev/measure/trial';
import { photograph } from '../dev/papers/images';
import { makePaper } from '../dev/papers/paper';
import { openScanner } from '../dev/read/scanner';

// In one worker, which loads the models once.
test.describe.configure({ mode: 'default' });

let scanner;
test.beforeAll(async () => {
  scanner = await openScanner();
});
test.afterAll(() => scanner.close());

for (const [part, seeds, bar] of [
  ['receipts', [2, 3, 5], 'proposed parts right'],
  ['supporting', [9, 11], 'amounts left empty'],
  ['idNumbers', [0, 1], 'outlined numbers not found in the PDF'],
]) {
  test(`a few badly photographed pages of ${part} meet every bar`, async () => {
    const trials = await Promise.all(seeds.map((seed) => runTrial(scanner, part, seed)));
    const checks = trials.flatMap((trial) => trial.checks);
    const missed = tally(checks).flatMap((figure) => (figure.isMet ? [] : [figure.bar]));
    expect(checks.filter((check) => !check.holds && missed.includes(check.bar))).toEqual([]);
    expect(checks.map((check) => check.bar.name)).toContain(bar);
  });
}

test('a number that is only half covered is found in the PDF', async () => {
  const paper = makePaper('briefPrescription');
  const photo = await photograph(paper, { longSide: 1200 });
  const pdf = await exportPage({ ...photo, bytes: photo.jpeg }, photo.idDigits.slice(0, 6));
  const images = await Promise.all((await jpegsIn(pdf)).map((jpeg) => scanner.scan(jpeg, READING)));
  expect(images).toHaveLength(1);
  expect(checkExported(paper.facts.idNumber, photo, images).holds).toBe(false);
});
