import fc from 'fast-check';
import Papa from 'papaparse';

import { report } from '@/i18n/report';

import { LedgerBuilder } from '../../../dev/seed/ledger-builder';
import { estimateYear } from '../claims/estimate';
import { casesToCsv } from './csv';

const builder = new LedgerBuilder().rules({ deductiblePerCase: 10_000, claimWindowMonths: 3 });
builder.add({
  patientPaid: 1_234_000,
  parts: [{ category: 'uncovered', amount: 3000, reason: 'excludedItem', item: '진단서' }],
});
const [summary] = estimateYear(builder.ledger, 2025, '2025-04-01').cases;

const noteAsRead = (note) =>
  Papa.parse(casesToCsv([{ ...summary, note }], report.en), { header: true, newline: '\r\n' }).data[0].Note;

test('Korean Excel gets its byte order mark, bare numbers and sortable dates', () => {
  expect(casesToCsv([summary], report.ko).split('\r\n')).toEqual([
    '\ufeff진료일,환자,의료기관,환자부담액,지원 제외,공제액,자기부담분,연간 한도 초과,청구액,제외 사유,상태,청구 기한,제출일,메모',
    '2025-03-10,Me,새봄내과의원,1234000,3000,10000,0,0,1221000,"지원 제외 항목 (진단서): 3,000",준비 완료,2025-06-10,,',
  ]);
});

test.each(['=1+1', '+82', '-2+3', '@SUM(A1)', '  =1', '＝1', '\t=1', '=1\n+2'])(
  '%j is not a formula',
  (note) => {
    expect(noteAsRead(note)).toBe(`'${note}`);
  },
);

test('any other text comes back as it was', () => {
  const text = fc.string({ unit: fc.constantFrom(...'a가😀",;=\n ') }).map((rest) => `x${rest}`);
  fc.assert(
    fc.property(text, (note) => noteAsRead(note) === note),
    { seed: 1 },
  );
});
