import { fireEvent, screen, waitFor } from 'expo-router/testing-library';

import { setRules } from '@/domain/changes/settings';
import { addDays, localDay } from '@/domain/dates';
import { UNSET_RULES } from '@/domain/model/plan';

import { disk } from '../../../test/native/disk.fake';
import { notificationCenter } from '../../../test/native/notifications.fake';
import { printService } from '../../../test/native/print.fake';
import { shareSheet } from '../../../test/native/sharing.fake';
import { launch, press, quit, renderApp, saveReceipt } from '../../../test/support/app';
import { brightestIn } from '../../../test/support/pixels';
import { readPdf } from '../../../test/support/read-pdf';

const NUMBER = { x: 0.2, y: 0.2, width: 0.5, height: 0.1, kind: 'number', dismissed: false };
const treatmentDate = addDays(localDay(Date.now()), -3);

test('on a phone: from the warning to the share sheet, then submitted, short-paid and returned', async () => {
  const app = await launch();
  await app.ledger.apply(setRules(2025, { ...UNSET_RULES, deductiblePerCase: 10_000, claimWindowMonths: 3 }));
  await saveReceipt(app, { treatmentDate }, { facts: { idRegions: [NUMBER] } });
  await app.reminders.reconcile();
  await quit(app);
  expect(notificationCenter.scheduled.size).toBe(1);

  renderApp('/export');
  await screen.findByText(/^1 case · 2 pages/);
  const preview = decodeURIComponent(
    screen.getByLabelText('Cover', { includeHiddenElements: true }).props.source.uri,
  );
  await press('Generate PDF');
  await screen.findByRole('button', { name: 'Export anyway' });
  await press('Cover all');
  await screen.findByText(/couldn’t be read/);
  expect(printService.jobs).toEqual([]);
  await press('No ID number in sight');

  await waitFor(() => expect(shareSheet.shared).toHaveLength(1));
  const [{ name, bytes, options }] = shareSheet.shared;
  expect([name, options.mimeType]).toEqual([`Medical-claim_${treatmentDate}.pdf`, 'application/pdf']);
  expect(brightestIn((await readPdf(bytes)).pages[1].jpeg, NUMBER)).toBeLessThan(60);
  expect(printService.jobs).toMatchObject([
    { html: expect.stringContaining('₩20,000'), width: 595, height: 842 },
  ]);
  expect(preview).toBe(`data:text/html;charset=utf-8,${printService.jobs[0].html}`);
  expect(disk.list(disk.roots.cache)).toHaveLength(1);
  expect(notificationCenter.scheduled.size).toBe(1);

  await press('Mark submitted');
  await waitFor(() => expect(notificationCenter.scheduled.size).toBe(0));
  await press('Submissions');
  await press(/Waiting/);
  await press('Record the amount received');
  fireEvent.changeText(await screen.findByLabelText('Amount received'), '1만 8천');
  await press('Save');
  await screen.findByText('₩2,000 short');

  await press('Save as CSV');
  await waitFor(() => expect(shareSheet.shared).toHaveLength(2));
  expect(shareSheet.shared[1].options.mimeType).toBe('text/csv');
  expect(Buffer.from(shareSheet.shared[1].bytes).toString()).toContain(
    '새봄내과의원,30000,0,10000,0,0,20000',
  );

  await press('Mark returned');
  await press('Yes, reopen the cases');
  await screen.findByRole('button', { name: 'Claim these again' });
  await waitFor(() => expect(notificationCenter.scheduled.size).toBe(1));
});
