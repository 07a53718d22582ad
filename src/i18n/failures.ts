import type { ChangeFailure } from '@/domain/changes/change';
import type { StorageFailure } from '@/domain/failure';

import { defineMessages } from './messages';

/** What happened, and what to do next. */
export interface Explanation {
  title: string;
  message: string;
}

export const failures = defineMessages<Record<StorageFailure | ChangeFailure | 'unexpected', Explanation>>({
  en: {
    unexpected: {
      title: 'That didn’t work',
      message: 'What you saved before is still there. Please try again.',
    },
    storageFull: {
      title: 'Storage is full',
      message: 'What you entered is still here. Free up some space on this device, then try again.',
    },
    fileMissing: { title: 'An image is missing', message: 'Capture the paper again, or restore a backup.' },
    imageUnreadable: {
      title: 'This image can’t be opened',
      message: 'It may be damaged. Use a JPEG or PNG photo.',
    },
    caseSubmitted: {
      title: 'This case is already submitted',
      message: 'Its amounts are fixed as you submitted them. Reopen the case to change them.',
    },
    dateRequired: { title: 'A date is needed', message: 'Pick the treatment date or the payment date.' },
    noLongerThere: {
      title: 'This is no longer here',
      message: 'It was deleted, or merged into another case.',
    },
    personInUse: { title: 'This person still has cases', message: 'Move or delete their cases first.' },
    lastPerson: {
      title: 'One person has to stay',
      message: 'Every receipt needs a patient. You can rename them instead.',
    },
  },
  ko: {
    unexpected: {
      title: '처리하지 못했어요',
      message: '저장해 둔 내용은 그대로 있어요. 다시 시도해 주세요.',
    },
    storageFull: {
      title: '저장 공간이 부족해요',
      message: '입력한 내용은 그대로 있어요. 기기의 공간을 비운 뒤 다시 시도해 주세요.',
    },
    fileMissing: {
      title: '이미지를 찾을 수 없어요',
      message: '서류를 다시 촬영하거나 백업을 복원해 주세요.',
    },
    imageUnreadable: {
      title: '이미지를 열 수 없어요',
      message: '파일이 손상됐을 수 있어요. JPEG이나 PNG 사진을 골라 주세요.',
    },
    caseSubmitted: {
      title: '이미 제출한 건이에요',
      message: '금액은 제출한 그대로 고정돼 있어요. 바꾸려면 먼저 제출을 취소해 주세요.',
    },
    dateRequired: { title: '날짜가 필요해요', message: '진료일이나 결제일을 골라 주세요.' },
    noLongerThere: { title: '찾을 수 없는 항목이에요', message: '삭제됐거나 다른 건과 합쳐졌어요.' },
    personInUse: {
      title: '청구 건이 남아 있어요',
      message: '이 사람의 청구 건을 먼저 옮기거나 삭제해 주세요.',
    },
    lastPerson: {
      title: '한 명은 있어야 해요',
      message: '영수증마다 환자가 필요해요. 대신 이름을 바꿀 수 있어요.',
    },
  },
});
