import { defineMessages } from './messages';

export const sharingText = defineMessages({
  en: {
    saveCsv: 'Save as CSV',
    failures: {
      shareFailed: { title: 'The share sheet didn’t open', message: 'Nothing was sent. Please try again.' },
    },
  },
  ko: {
    saveCsv: 'CSV로 저장',
    failures: {
      shareFailed: {
        title: '공유 창을 열지 못했어요',
        message: '아무것도 보내지 않았어요. 다시 시도해 주세요.',
      },
    },
  },
});
