import { counted, defineMessages } from './messages';

export const settingsText = defineMessages({
  en: {
    title: 'Settings',
    notSet: 'Not set yet',
    months: (count: number) => counted(count, 'month'),
    reminders: {
      granted: 'Reminders are on',
      undetermined: 'Reminders are off',
      denied: 'Notifications are turned off',
      unsupported: 'A browser sends no reminders',
    },
    remindsAt: (days: number) =>
      days === 0
        ? 'At 9:00 on the day of a deadline.'
        : `At 9:00, ${counted(days, 'day')} before a deadline.`,
    badgesOnly: 'Deadlines show only as badges on your cases.',
    turnOn: 'Turn on reminders',
    openSettings: 'Open settings',
    promise: 'No account, no server. Everything stays on this device.',
  },
  ko: {
    title: '설정',
    notSet: '아직 입력하지 않았어요',
    months: (count) => `${count}개월`,
    reminders: {
      granted: '기한 알림이 켜져 있어요',
      undetermined: '기한 알림이 꺼져 있어요',
      denied: '알림이 허용되지 않았어요',
      unsupported: '브라우저에서는 알림을 보낼 수 없어요',
    },
    remindsAt: (days) => `기한 ${days === 0 ? '당일' : `${days}일 전`} 오전 9시에 알려 드려요.`,
    badgesOnly: '기한은 청구 건의 배지로만 알려 드려요.',
    turnOn: '알림 켜기',
    openSettings: '설정 열기',
    promise: '계정도 서버도 없어요. 모든 내용은 이 기기에만 있어요.',
  },
});
