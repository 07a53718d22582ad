import { defineMessages } from './messages';

/** These show on a lock screen, so they name no person, institution or amount. */
export const reminderText = defineMessages({
  en: {
    channel: 'Claim deadlines',
    title: 'Claim due soon',
    body: (cases: number): string =>
      cases === 1 ? 'A case is near its deadline.' : `${cases} cases are near their deadlines.`,
  },
  ko: {
    channel: '청구 기한 알림',
    title: '청구 기한이 다가와요',
    body: (cases) => `곧 마감되는 청구가 ${cases}건 있어요.`,
  },
});
