import type { CoverWords } from '@/domain/report/cover/words';

import { formats } from './formats';
import { counted, defineMessages } from './messages';
import { report } from './report';
import { terms } from './terms';

/** The cover speaks to a clerk, in the words of an office form. */
export const coverWords = defineMessages<CoverWords>({
  en: {
    ...terms.en,
    column: report.en.column,
    figure: { ...terms.en.figure, paid: 'Paid' },
    won: formats.en.won,
    claimant: { name: 'Claimant', department: 'Department', employeeNumber: 'Employee number' },
    patient: (label) => label,
    fileTitle: 'Medical claim',
    title: 'Medical Expense Claim',
    part: (number, of) => `(part ${number} of ${of})`,
    period: 'Period of care',
    madeOn: 'Prepared on',
    claimed: 'Amount claimed',
    attached: 'Attached',
    pageCount: (count) => counted(count, 'document'),
    peopleTable: 'Totals by patient',
    casesTable: 'Cases',
    unit: 'Amounts in KRW',
    countColumn: 'Cases',
    otherCutsColumn: 'Other',
    pagesColumn: 'Pages',
    subtotal: (year) => `Plan year ${year}`,
    total: 'Total',
    supplement: 'Adds to a case claimed earlier, and shares its deductible',
    notAttached: 'Not attached',
  },
  ko: {
    ...terms.ko,
    column: report.ko.column,
    won: formats.ko.won,
    claimant: { name: '신청인', department: '부서', employeeNumber: '사번' },
    // A form says 본인 (the claimant) where the app says 나 (me).
    patient: (label) => (label === terms.ko.me ? '본인' : label),
    fileTitle: '의료비청구',
    title: '의료비 청구 내역서',
    part: (number, of) => `(${number}/${of})`,
    period: '진료 기간',
    madeOn: '작성일',
    claimed: '청구 금액',
    attached: '첨부',
    pageCount: (count) => `증빙 서류 ${count}장`,
    peopleTable: '환자별 합계',
    casesTable: '청구 내역',
    unit: '(단위: 원)',
    countColumn: '건수',
    otherCutsColumn: '기타 차감',
    pagesColumn: '증빙 쪽',
    subtotal: (year) => `${year}년도 소계`,
    total: '합계',
    supplement: '이전 청구 건의 추가 청구(공제액 합산 적용)',
    notAttached: '증빙 미첨부',
  },
});
