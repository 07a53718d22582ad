import type { Instant } from '../dates';
import { DEFAULT_EXCLUDED_WORDS } from '../reading/excluded-words';

/** Who is claiming, as the PDF's cover names them. Each field may be empty. */
export interface Claimant {
  name: string;
  department: string;
  employeeNumber: string;
}

/** What holds for every plan year. */
export interface Settings {
  planYearStartMonth: number;
  reminderLeadDays: number;
  /** Items that the plan does not pay, in the words that papers print. */
  excludedWords: readonly string[];
  claimant: Claimant;
  pdfLimitMegabytes: number;
  lockEnabled: boolean;
  lastBackupAt: Instant | null;
  backupNoticeDismissedAt: Instant | null;
}

export const DEFAULT_SETTINGS: Settings = {
  planYearStartMonth: 1,
  reminderLeadDays: 7,
  excludedWords: DEFAULT_EXCLUDED_WORDS,
  claimant: { name: '', department: '', employeeNumber: '' },
  pdfLimitMegabytes: 10,
  lockEnabled: false,
  lastBackupAt: null,
  backupNoticeDismissedAt: null,
};
