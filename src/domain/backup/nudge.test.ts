import { LedgerBuilder } from '../../../dev/seed/ledger-builder';
import { changeSettings } from '../changes/settings';
import { markSubmitted } from '../changes/submissions';
import { backupNudge } from './nudge';

const noon = (day) => new Date(`${day}T12:00`).getTime();

/** A receipt saved on 10 March. */
function saved(settings = {}) {
  const builder = new LedgerBuilder(noon('2025-03-10'));
  builder.add();
  return builder.apply(changeSettings(settings));
}

test('the first save is told about backups, until that is answered', () => {
  expect(backupNudge(new LedgerBuilder().ledger, '2025-03-10')).toBeNull();
  expect(backupNudge(saved().ledger, '2025-03-10')).toBe('firstSave');
  expect(backupNudge(saved({ backupNoticeDismissedAt: noon('2025-03-11') }).ledger, '2025-03-11')).toBeNull();
});

test.each([
  [{ lastBackupAt: noon('2024-01-01') }, '2025-04-08', null],
  [{ lastBackupAt: noon('2024-01-01') }, '2025-04-09', 'overdue'],
  [{ lastBackupAt: noon('2025-03-11') }, '2026-01-01', null],
  [{ backupNoticeDismissedAt: noon('2025-04-09') }, '2025-05-08', null],
  [{ backupNoticeDismissedAt: noon('2025-04-09') }, '2025-05-09', 'overdue'],
])(
  '30 days count from the oldest unsaved change or the last dismissal: %j on %s',
  (settings, today, nudge) => {
    expect(backupNudge(saved(settings).ledger, today)).toBe(nudge);
  },
);

test.each(['lastBackupAt', 'backupNoticeDismissedAt'])(
  'a submission nudges until %s is after it',
  (answer) => {
    const builder = saved({ [answer]: noon('2025-03-09') });
    builder.apply(markSubmitted([...builder.ledger.cases.keys()]));
    expect(backupNudge(builder.ledger, '2025-03-10')).toBe('submitted');
    expect(
      backupNudge(builder.apply(changeSettings({ [answer]: noon('2025-03-11') })).ledger, '2025-03-11'),
    ).toBeNull();
  },
);
