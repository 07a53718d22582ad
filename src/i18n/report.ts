import type { CsvWords } from '@/domain/report/csv';

import { defineMessages } from './messages';
import { terms } from './terms';

/** The words of the files that leave the app. */
export const report = defineMessages<CsvWords>({
  en: {
    ...terms.en,
    column: { date: 'Date', patient: 'Patient', institutions: 'Institutions' },
    csvColumn: {
      reasons: 'Why excluded',
      status: 'Status',
      deadline: 'Deadline',
      submittedOn: 'Submitted on',
      note: 'Note',
    },
  },
  ko: {
    ...terms.ko,
    column: { date: '진료일', patient: '환자', institutions: '의료기관' },
    csvColumn: {
      reasons: '제외 사유',
      status: '상태',
      deadline: '청구 기한',
      submittedOn: '제출일',
      note: '메모',
    },
  },
});
