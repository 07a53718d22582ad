import { counted, defineMessages } from './messages';

export const dueText = defineMessages({
  en: {
    title: 'Due soon',
    count: (count: number) => `${counted(count, 'case')} to submit soon`,
    first: (date: string) => `The nearest deadline is ${date}.`,
    empty: { title: 'Nothing is due soon', message: 'Cases show here as their deadlines come near.' },
    allCases: 'See all cases',
  },
  ko: {
    title: '마감 임박',
    count: (count) => `곧 마감되는 청구가 ${count}건 있어요`,
    first: (date) => `가장 빠른 마감일: ${date}`,
    empty: { title: '곧 마감되는 건이 없어요', message: '마감일이 다가오면 여기에 보여 드려요.' },
    allCases: '전체 청구 건 보기',
  },
});
