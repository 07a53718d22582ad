import { defineMessages } from './messages';

export const backupNoticeText = defineMessages({
  en: {
    backUp: 'Back up',
    later: 'Later',
    firstSave: {
      title: 'Your receipts are only on this device',
      message: 'A new phone gets them only through a backup file.',
    },
    submitted: {
      title: 'Back up what you submitted',
      message: 'You will need these papers again if the claim is returned.',
    },
    overdue: {
      title: 'Over 30 days of changes have no backup',
      message: 'If this device is lost, they are lost with it.',
    },
  },
  ko: {
    backUp: '백업하기',
    later: '나중에',
    firstSave: {
      title: '영수증은 이 기기에만 저장돼요',
      message: '새 휴대폰으로는 백업 파일로만 옮길 수 있어요.',
    },
    submitted: { title: '제출한 서류를 백업해 두세요', message: '반려되면 이 서류가 다시 필요해요.' },
    overdue: { title: '30일 넘게 백업하지 않은 내용이 있어요', message: '기기를 잃어버리면 함께 사라져요.' },
  },
});
