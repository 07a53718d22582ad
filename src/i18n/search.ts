import { counted, defineMessages } from './messages';

export const searchText = defineMessages({
  en: {
    title: 'Search',
    placeholder: 'Institution, person, note or amount',
    clear: 'Clear the search',
    person: 'Person',
    everyone: 'Everyone',
    status: 'Status',
    anyStatus: 'Any status',
    found: (count: number) => `${counted(count, 'case')} in all years`,
    nothing: { title: 'No cases found', message: 'Try fewer words, or another person, status or year.' },
    paidByMonth: 'Paid by month',
    peak: (month: string, amount: string) => `Most in ${month}: ${amount}`,
    csvName: (year: number) => `Medical expenses ${year}`,
  },
  ko: {
    title: '검색',
    placeholder: '병원·약국, 환자, 메모, 금액',
    clear: '검색어 지우기',
    person: '환자',
    everyone: '모든 환자',
    status: '상태',
    anyStatus: '모든 상태',
    found: (count) => `전체 연도에서 ${count}건`,
    nothing: { title: '찾는 건이 없어요', message: '검색어를 줄이거나 환자, 상태, 연도를 바꿔 보세요.' },
    paidByMonth: '월별로 낸 금액',
    peak: (month, amount) => `가장 많은 달: ${month} ${amount}`,
    csvName: (year) => `${year}년 의료비`,
  },
});
