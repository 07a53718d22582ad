import { defineMessages } from './messages';

export const calendarText = defineMessages({
  en: {
    noDate: 'Pick a date',
    clear: 'No date',
    today: 'Today',
    previousYear: 'Previous year',
    previousMonth: 'Previous month',
    nextMonth: 'Next month',
    nextYear: 'Next year',
  },
  ko: {
    noDate: '날짜 선택',
    clear: '날짜 없음',
    today: '오늘',
    previousYear: '이전 해',
    previousMonth: '이전 달',
    nextMonth: '다음 달',
    nextYear: '다음 해',
  },
});
