import fc from 'fast-check';
import { decode } from 'html-entities';

import { coverWords } from '@/i18n/cover';

import { LedgerBuilder } from '../../../../dev/seed/ledger-builder';
import { claimOf, PHOTO } from '../../../../test/support/claims';
import { setNote } from '../../changes/cases';
import { changeSettings } from '../../changes/settings';
import { markSubmitted } from '../../changes/submissions';
import { addDays } from '../../dates';
import { fileNameOf, pagesOf } from '../claim';
import { coverPages } from './cover';

/** Each row of each table, as its cells' text with a bar between them. */
const rowsOf = (html) =>
  html.match(/<tr.*?<\/tr>/gs).map((row) =>
    row
      .match(/<td.*?<\/td>/gs)
      .map((cell) => decode(cell.replaceAll('</p><p>', '; ').replace(/<[^>]*>/g, '')))
      .join('|'),
  );

function family() {
  const builder = new LedgerBuilder()
    .person('child', 'Child', 80)
    .rules({ deductiblePerCase: 10_000, annualLimit: 1_000_000, upgradedRoomDailyLimit: 100_000 })
    .rules({ deductiblePerCase: 20_000 }, 2026)
    .apply(changeSettings({ claimant: { name: '홍 길동', department: '', employeeNumber: 'A-17' } }));
  const certificate = { category: 'uncovered', amount: 3000, reason: 'excludedItem', item: 'certificate' };
  const room = { category: 'upgradedRoom', amount: 1_250_000, roomDays: 5 };
  builder.add({ id: 'january', treatmentDate: '2026-01-05', patientPaid: 50_000 });
  builder.add({ id: 'prescription', type: 'prescription', patientPaid: 0 });
  builder.add({
    id: 'pharmacy',
    institutionKind: 'pharmacy',
    institutionName: '새봄약국',
    patientPaid: 7400,
  });
  builder.add({ id: 'clinic', patientPaid: 48_300, parts: [certificate] });
  builder.add({
    id: 'stay',
    personId: 'child',
    treatmentDate: '2025-12-10',
    patientPaid: 2_400_000,
    parts: [room],
  });
  return builder;
}

test('the cover shows each sum with its reasons and pages, by person and by plan year', () => {
  const claim = claimOf(family());
  const [page, ...more] = coverPages(claim, coverWords.en);

  expect(more).toEqual([]);
  expect(rowsOf(page)).toEqual([
    'Claimant|홍 길동|Employee number|A-17',
    'Period of care|2025-03-10 ~ 2026-01-05|Prepared on|2026-02-01',
    'Amount claimed|₩1,030,000|Attached|3 cases, 5 documents',
    'Patient|Paid|Excluded|Deductible|Other|Claim|Cases',
    'Me|105,700|3,000|30,000|0|72,700|2',
    'Child|2,400,000|750,000|10,000|682,700|957,300|1',
    'Total|2,505,700|753,000|40,000|682,700|1,030,000|3',
    'No.|Patient|Date|Institutions|Paid|Excluded|Deductible|Other|Claim|Pages',
    '1|Me|2025-03-10|새봄내과의원; 새봄약국|55,700|3,000|10,000|0|42,700|2–4',
    '|Paid: 48,300 + 7,400; Excluded item (certificate): 3,000',
    '2|Child|2025-12-10|새봄내과의원|2,400,000|750,000|10,000|682,700|957,300|5',
    '|Over the upgraded-room limit: 750,000; Own share: 328,000; Over the annual limit: 354,700',
    'Plan year 2025 (2 cases)|2,455,700|753,000|20,000|682,700|1,000,000|',
    '3|Me|2026-01-05|새봄내과의원|50,000|0|20,000|0|30,000|6',
    'Plan year 2026 (1 case)|50,000|0|20,000|0|30,000|',
    'Total (3 cases)|2,505,700|753,000|40,000|682,700|1,030,000|',
  ]);
  expect(pagesOf(claim).map(({ document }) => document.id)).toEqual([
    'clinic',
    'pharmacy',
    'prescription',
    'stay',
    'january',
  ]);
});

test('a file is named for its claimant, its period and its part', () => {
  const claim = claimOf(family());
  expect(fileNameOf(claim, coverWords.ko.fileTitle)).toBe('의료비청구_홍-길동_2025-03-10_2026-01-05.pdf');
  const part = {
    ...claim,
    claimant: { name: '가'.repeat(200) },
    cases: claim.cases.slice(2),
    part: { number: 2, of: 2 },
  };
  expect(fileNameOf(part, coverWords.en.fileTitle)).toBe(
    `Medical-claim_${'가'.repeat(12)}_2026-01-05_2of2.pdf`,
  );
});

test('a supplement and a paper without its image are remarked on', () => {
  const builder = new LedgerBuilder().person('me', '나').rules({ deductiblePerCase: 10_000 });
  builder.apply(markSubmitted([builder.add({ patientPaid: 6000 }).caseId])).add({ id: 'late' });
  const [page] = coverPages(
    claimOf(builder, ({ id }) => (id === 'late' ? null : PHOTO)),
    coverWords.ko,
  );
  expect(rowsOf(page).slice(-3, -1)).toEqual([
    '2|본인|2025-03-10|새봄내과의원|30,000|0|4,000|26,000|–',
    '|이전 청구 건의 추가 청구(공제액 합산 적용); 증빙 미첨부: 영수증 새봄내과의원',
  ]);
});

test('a long cover repeats its head, and every row names the pages that hold its case', () => {
  const documentCounts = fc.array(fc.integer({ min: 1, max: 3 }), {
    minLength: 25,
    maxLength: 90,
    size: 'max',
  });
  const property = fc.property(documentCounts, (counts) => {
    const builder = new LedgerBuilder();
    counts.forEach((count, day) => {
      for (let each = 0; each < count; each++) builder.add({ treatmentDate: addDays('2025-12-01', day) });
    });
    const claim = claimOf(builder);
    const cover = coverPages(claim, coverWords.en);
    const caseOnPage = [null, ...cover.map(() => null), ...pagesOf(claim).map((page) => page.caseNumber)];

    expect(cover.length).toBeGreaterThan(1);
    cover.forEach((page, index) => {
      expect(page).toContain('Medical Expense Claim');
      expect(page).toContain(`<footer>${index + 1} / ${caseOnPage.length - 1}<`);
      expect(rowsOf(page).filter((row) => row.startsWith('No.|'))).toHaveLength(1);
    });
    const rows = cover.flatMap(rowsOf).filter((row) => /^\d/.test(row));
    expect(rows.map((row) => row.split('|').at(-1))).toEqual(
      counts.map((_, index) =>
        [...new Set([caseOnPage.indexOf(index + 1), caseOnPage.lastIndexOf(index + 1)])].join('–'),
      ),
    );
  });
  fc.assert(property, { seed: 1, numRuns: 6, endOnFailure: true });
});

/** Past the changes that would have redacted it, as a file from elsewhere could bring it in. */
function claimSaying(text) {
  const builder = new LedgerBuilder();
  builder.apply(setNote(builder.add().caseId, 'a private note'));
  const claim = claimOf(builder);
  const [only] = claim.cases;
  const documents = [{ ...only.documents[0], institutionName: text }];
  const figures = { ...only.figures, exclusions: [{ reason: 'excludedItem', item: text, amount: 1 }] };
  return {
    ...claim,
    claimant: { name: text, department: text, employeeNumber: text },
    cases: [{ ...only, person: { label: text }, documents, figures }],
  };
}

test.each([
  '<img src=x>',
  "'; DROP TABLE",
  '../x',
  '👨‍👩‍👧 &amp;',
  '</section><section class="page">',
  '가'.repeat(200),
])('the name %# stays text', (name) => {
  const html = coverPages(claimSaying(name), coverWords.en).join('');
  const cells = rowsOf(html).join('|');
  expect(cells).toContain(`Claimant|${name}|Department|${name}|Employee number|${name}|`);
  // Also the patient in both tables, the institution and the excluded item.
  expect(cells.split(name)).toHaveLength(1 + 7);
});

test('neither the cover nor the file name holds an ID number or a note', () => {
  const claim = claimSaying('김 900101-1234567');
  const printed = coverPages(claim, coverWords.en).join('') + fileNameOf(claim, 'Claim');
  expect(printed).toContain('김 ******-*******');
  expect(printed).not.toMatch(/900101|1234567|private note/);
});
