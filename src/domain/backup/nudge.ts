import { daysBetween, localDay, type IsoDate } from '../dates';
import type { Ledger } from '../model/ledger';

export type BackupNudge = 'firstSave' | 'submitted' | 'overdue';

const PATIENCE_DAYS = 30;

/** Why the user should be asked to back up now, if at all. A dismissal holds until there is a new reason. */
export function backupNudge(
  { documents, submissions, settings }: Ledger,
  today: IsoDate,
): BackupNudge | null {
  if (documents.size === 0) return null;
  const backedUpAt = settings.lastBackupAt ?? 0;
  const answeredAt = Math.max(backedUpAt, settings.backupNoticeDismissedAt ?? 0);
  if (answeredAt === 0) return 'firstSave';

  const submittedAt = Array.from(submissions.values(), (submission) => submission.submittedAt);
  if (submittedAt.some((at) => at > answeredAt)) return 'submitted';

  const savedAt = Array.from(documents.values(), (document) => document.savedAt);
  const unsaved = [...savedAt, ...submittedAt].filter((at) => at > backedUpAt);
  if (unsaved.length === 0) return null;
  const oldest = unsaved.reduce((a, b) => Math.min(a, b));
  return daysBetween(localDay(Math.max(oldest, answeredAt)), today) >= PATIENCE_DAYS ? 'overdue' : null;
}
