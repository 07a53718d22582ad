import type { FieldProblems } from '@/domain/typing/field-rules';
import { MAX_WON } from '@/domain/typing/won';

import { formats } from './formats';
import { defineMessages } from './messages';

export const fieldProblems = defineMessages<FieldProblems>({
  en: {
    required: 'Fill this in.',
    notAnAmount: 'Enter whole won, such as 12,300, with no sign or decimal point.',
    amountTooLarge: `Enter ${formats.en.won(MAX_WON)} or less.`,
    outOfRange: (min, max, unit) => `Enter a whole number, from ${min} to ${max} ${unit}.`,
    tooLong: (max) => `Use ${max} characters or fewer.`,
    futureDate: 'This date is in the future.',
  },
  ko: {
    required: '내용을 입력해 주세요.',
    notAnAmount: '12,300처럼 부호나 소수점 없이 원 단위로 입력해 주세요.',
    amountTooLarge: `${formats.ko.won(MAX_WON)} 이하로 입력해 주세요.`,
    outOfRange: (min, max, unit) =>
      `${min}~${max}${{ months: '개월', days: '일', percent: '%', megabytes: 'MB' }[unit]} 사이의 숫자로 입력해 주세요.`,
    tooLong: (max) => `${max}자까지 입력할 수 있어요.`,
    futureDate: '아직 오지 않은 날짜예요.',
  },
});
