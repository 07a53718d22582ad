import { defineMessages } from './messages';

export const common = defineMessages({
  en: {
    appName: 'Medical Expense Claim',
    back: 'Back',
    cancel: 'Cancel',
    close: 'Close',
    delete: 'Delete',
    loading: 'Loading',
    ok: 'OK',
    save: 'Save',
    tryAgain: 'Try again',
    undo: 'Undo',
    units: { won: 'won', months: 'months', days: 'days' },
    discardEdits: {
      title: 'Leave without saving?',
      message: 'Your changes will be lost.',
      action: 'Discard changes',
    },
  },
  ko: {
    appName: '의료비 청구',
    back: '뒤로',
    cancel: '취소',
    close: '닫기',
    delete: '삭제',
    loading: '불러오는 중',
    ok: '확인',
    save: '저장',
    tryAgain: '다시 시도',
    undo: '되돌리기',
    units: { won: '원', months: '개월', days: '일' },
    discardEdits: {
      title: '저장하지 않고 나갈까요?',
      message: '바꾼 내용이 사라져요.',
      action: '저장 안 함',
    },
  },
});
