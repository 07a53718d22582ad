import fc from 'fast-check';

import { LedgerBuilder } from '../../../dev/seed/ledger-builder';
import { setNote } from '../changes/cases';
import { groupDigits } from '../typing/won';
import { caseMatcher } from './search';

const CLAIM = 77_700;

function finderFor(fields) {
  const data = new LedgerBuilder().person('child', 'Child 1');
  const { caseId } = data.add({ personId: 'child', institutionName: '새봄 내과의원', ...fields });
  data.add({ personId: 'child', institutionName: 'ABC약국', patientPaid: 5_500 });
  const { ledger } = data.apply(setNote(caseId, '독감 (flu)'));
  return (query) => caseMatcher(ledger, query, () => CLAIM)(ledger.cases.get(caseId));
}

const finds = finderFor({ patientPaid: 12_000 });

test.each([
  '',
  '새봄내과',
  '새보',
  'ㅅㅂㄴㄱ',
  '새봄'.normalize('NFD'),
  'ａｂｃ',
  'CHILD',
  '(flu',
  '독감 약국',
  '12,0',
  '₩ 12,000',
  '약국 1만 2천 원',
  '1.2만',
  '17500',
  '77,700원',
])('"%s" finds the case', (query) => expect(finds(query)).toBe(true));

test.each(['치과', '새봄 치과', '의원abc', '2000', '1200원', '1만', '0', '.*', '%', 'ㅊㄱ'])(
  '"%s" does not',
  (query) => expect(finds(query)).toBe(false),
);

test('an amount is found however it is typed, and its neighbour is not', () => {
  const spellings = (won) => [
    `${won}원`,
    `${groupDigits(won)} won`,
    `${Math.floor(won / 10_000)}만 ${won % 10_000}`,
    `₩${groupDigits(won)}`,
    String(won).replace(/\d/g, (digit) => String.fromCharCode(0xff10 + Number(digit))),
  ];
  fc.assert(
    fc.property(fc.integer({ min: 100_000, max: 99_000_000 }), (patientPaid) => {
      const findsThis = finderFor({ patientPaid });
      expect(spellings(patientPaid).filter((typed) => !findsThis(typed))).toEqual([]);
      expect(spellings(patientPaid + 1).filter(findsThis)).toEqual([]);
    }),
    { seed: 1 },
  );
});
