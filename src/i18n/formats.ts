import 'dayjs/locale/ko';

import dayjs from 'dayjs';

import type { IsoDate } from '@/domain/dates';
import { groupDigits } from '@/domain/typing/won';

import { defineMessages, type Language } from './messages';

const dateAs =
  (language: Language, pattern: string) =>
  (date: IsoDate): string =>
    dayjs(date).locale(language).format(pattern);

const sign = (amount: number): string => (amount < 0 ? '−' : '');

export const formats = defineMessages({
  en: {
    won: (amount: number) => `${sign(amount)}₩${groupDigits(Math.abs(amount))}`,
    /** Where the year goes without saying. */
    day: dateAs('en', 'ddd, MMM D'),
    date: dateAs('en', 'MMM D, YYYY'),
    fullDate: dateAs('en', 'ddd, MMM D, YYYY'),
    yearMonth: dateAs('en', 'MMMM YYYY'),
    weekday: dateAs('en', 'dd'),
    /** From 1 to 12. */
    month: (month: number) => dayjs(new Date(2000, month - 1)).format('MMM'),
    year: (year: number) => String(year),
  },
  ko: {
    won: (amount) => `${sign(amount)}${groupDigits(Math.abs(amount))}원`,
    day: dateAs('ko', 'M월 D일 (dd)'),
    date: dateAs('ko', 'YYYY년 M월 D일'),
    fullDate: dateAs('ko', 'YYYY년 M월 D일 (dd)'),
    yearMonth: dateAs('ko', 'YYYY년 M월'),
    weekday: dateAs('ko', 'dd'),
    month: (month) => `${month}월`,
    year: (year) => `${year}년`,
  },
});
