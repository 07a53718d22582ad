import { findIdNumbers } from '@/domain/masking/find-id-numbers';
import idExamples from '@/domain/masking/id-number-examples.json';
import { DEFAULT_EXCLUDED_WORDS } from '@/domain/reading/excluded-words';
import { readPaper } from '@/domain/reading/read-paper';
import { parseWon } from '@/domain/typing/won';
import { formats } from '@/i18n/formats';

import claimExamples from '../../dev/estimate/examples.json';
import { estimateScenario } from '../../dev/estimate/scenario';
import { idealPage, makePaper } from '../../dev/papers/paper';

const today = '2026-06-01';
const results = [];
const check = (name, got, want) => results.push({ name, got, want });

for (const example of claimExamples) check(example.name, estimateScenario(example), example.want);

for (const { line, regions } of idExamples) {
  const corners = [
    [10, 10],
    [700, 10],
    [700, 40],
    [10, 40],
  ].map(([x, y]) => ({ x, y }));
  const page = { width: 1000, height: 1000, boxes: [{ text: line, corners }] };
  check(line, findIdNumbers(page, today).regions.length, regions);
}

for (const kind of ['hospital', 'medicineBag', 'prescription']) {
  const paper = makePaper(kind, { seed: 1, treatmentDate: '2025-03-10' });
  const { fields } = readPaper(idealPage(paper), { today, excludedWords: DEFAULT_EXCLUDED_WORDS });
  for (const field of ['type', 'institutionName', 'treatmentDate', 'patientPaid']) {
    check(`${kind} ${field}`, fields[field].value, paper.truth[field]);
  }
}

check('typed amounts', ['１２，３００원', '₩12,300', '1만 2천 3백'].map(parseWon), [12_300, 12_300, 12_300]);
check(
  'Korean formats',
  [formats.ko.won(1_234_500), formats.ko.day('2025-03-10')],
  ['1,234,500원', '3월 10일 (월)'],
);

console.log(JSON.stringify(results));
