import { defineMessages } from './messages';

export const dataText = defineMessages({
  en: {
    title: 'Data and privacy',
    backUp: 'Back up',
    lastBackup: (date: string) => `Last backup: ${date}`,
    noBackup: 'No backup yet',
    restore: 'Restore a backup',
    checkDevice: 'Check this device',
    deleteAll: 'Delete all data',
    confirmDeleteAll: {
      title: 'Delete all data?',
      message:
        'Every receipt, case, person, rule and reminder on this device will be deleted. Only a backup file can bring them back.',
      action: 'Delete everything',
    },
    deleting: 'Deleting all data',
    deleted: { title: 'All data was deleted', message: 'Backups and PDFs that you saved elsewhere remain.' },
    deleteFailed: {
      title: 'Deleting did not finish',
      message: 'Some files may be left. Please delete all data again.',
    },
    startOver: 'Start again from the photos',
    confirmStartOver: {
      title: 'Start again from the photos?',
      message:
        'Each photo is read again and waits for your review. Your cases, masks, rules and the record of what you submitted are lost.',
      action: 'Start again',
    },
    gathering: 'Gathering the photos',
    startedOver: {
      title: 'Your photos are waiting for review',
      message: 'Take care not to claim again what you had already submitted.',
    },
  },
  ko: {
    title: '데이터와 개인정보',
    backUp: '백업하기',
    lastBackup: (date) => `마지막 백업: ${date}`,
    noBackup: '아직 백업하지 않았어요',
    restore: '백업 복원하기',
    checkDevice: '이 기기 점검하기',
    deleteAll: '모든 데이터 삭제',
    confirmDeleteAll: {
      title: '모든 데이터를 삭제할까요?',
      message:
        '이 기기의 영수증, 청구 건, 가족, 지원 기준, 알림이 모두 지워져요. 백업 파일이 없으면 되돌릴 수 없어요.',
      action: '모두 삭제',
    },
    deleting: '데이터를 삭제하고 있어요',
    deleted: { title: '모든 데이터를 삭제했어요', message: '다른 곳에 저장한 백업과 PDF는 그대로 있어요.' },
    deleteFailed: {
      title: '삭제를 끝내지 못했어요',
      message: '파일이 남아 있을 수 있어요. 모든 데이터 삭제를 한 번 더 해 주세요.',
    },
    startOver: '사진으로 다시 시작하기',
    confirmStartOver: {
      title: '사진으로 다시 시작할까요?',
      message:
        '남아 있는 사진을 다시 읽어서 하나씩 확인해요. 청구 건, 가린 부분, 지원 기준, 제출 내역은 사라져요.',
      action: '다시 시작',
    },
    gathering: '사진을 모으고 있어요',
    startedOver: {
      title: '사진이 확인을 기다리고 있어요',
      message: '이미 제출한 영수증을 다시 청구하지 않도록 살펴 주세요.',
    },
  },
});
