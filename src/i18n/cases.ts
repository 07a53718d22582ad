import { counted, defineMessages } from './messages';

export const casesText = defineMessages({
  en: {
    title: 'Cases',
    search: 'Search',
    submissions: 'Submissions',
    settings: 'Settings',
    export: 'Export',
    empty: {
      title: 'No receipts yet',
      message:
        'Capture a hospital or pharmacy receipt to see how much comes back. Everything stays on this device.',
    },
    restore: 'Restore a backup',
    caseCount: (count: number) => counted(count, 'case'),
    noneInYear: (year: number) => `No cases in ${year}. Capture a receipt, or pick another year.`,
    dueInOtherYears: 'From another plan year',
    claim: (amount: string) => `Claim ${amount}`,
    documentCount: (count: number) => counted(count, 'document'),
    supplement: 'Supplement',
    expired: 'Expired',
    dueSoon: (days: number) => `Due soon · ${days === 0 ? 'today' : `${counted(days, 'day')} left`}`,
    details: 'Details',
    laterPage: 'Later page',
    differs: { date: 'Date differs from case', patient: 'Patient differs from case' },
    move: 'Move',
  },
  ko: {
    title: '의료비 청구',
    search: '검색',
    submissions: '제출 내역',
    settings: '설정',
    export: '내보내기',
    empty: {
      title: '아직 영수증이 없어요',
      message:
        '병원이나 약국 영수증을 찍으면 얼마를 돌려받을지 알려 드려요. 모든 내용은 이 기기에만 저장돼요.',
    },
    restore: '백업 복원하기',
    caseCount: (count) => `${count}건`,
    noneInYear: (year) => `${year}년에는 청구 건이 없어요. 영수증을 찍거나 다른 연도를 골라 보세요.`,
    dueInOtherYears: '다른 연도의 마감 임박 건',
    claim: (amount) => `청구 ${amount}`,
    documentCount: (count) => `서류 ${count}장`,
    supplement: '추가 청구',
    expired: '기한 지남',
    dueSoon: (days) => (days === 0 ? '오늘 마감' : `마감 D-${days}`),
    details: '자세히 보기',
    laterPage: '이어지는 장',
    differs: { date: '이 건과 날짜가 달라요', patient: '이 건과 환자가 달라요' },
    move: '옮기기',
  },
});
