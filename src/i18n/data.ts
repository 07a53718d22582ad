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
    deleted: { title: 'All data was deleted', message: 'Backups and PDFs that you saved elsewhere remain.' },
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
        '이 기기의 영수증, 청구 건, 가족, 규정, 알림이 모두 지워져요. 백업 파일이 없으면 되돌릴 수 없어요.',
      action: '모두 삭제',
    },
    deleted: { title: '모든 데이터를 삭제했어요', message: '다른 곳에 저장한 백업과 PDF는 그대로 있어요.' },
  },
});
