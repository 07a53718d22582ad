import { act, fireEvent, screen, waitFor } from 'expo-router/testing-library';

import { setRules } from '@/domain/changes/settings';
import { UNSET_RULES } from '@/domain/model/plan';

import { notificationCenter } from './native/notifications.fake';
import { launch, press, quit, renderApp, saveReceipt } from './support/app';

const scheduled = () => [...notificationCenter.scheduled.values()];

// The receipts are of 10 March, 85 days earlier.
beforeEach(() => {
  const realNow = Date.now;
  const shift = new Date('2025-06-03T15:00').getTime() - realNow();
  jest.spyOn(Date, 'now').mockImplementation(() => realNow() + shift);
});
afterEach(() => jest.restoreAllMocks());

async function storeReceipts(dates, rules) {
  const app = await launch();
  const saved = [];
  for (const paymentDate of dates)
    saved.push(await saveReceipt(app, { treatmentDate: paymentDate, paymentDate }));
  if (rules) await app.ledger.apply(setRules(2025, { ...UNSET_RULES, ...rules }));
  await app.reminders.reconcile();
  await quit(app);
  return saved;
}

async function enterClaimWindow() {
  renderApp('/settings/rules');
  fireEvent.changeText(await screen.findByLabelText('Claim window'), '3');
  expect(notificationCenter.prompts).toBe(0);
  await press('Save');
}

test('acceptance check 7: a receipt paid 85 days ago is due soon, and its reminder is scheduled', async () => {
  const [{ caseId }] = await storeReceipts(['2025-03-10']);
  await enterClaimWindow();

  await screen.findAllByText(/Due soon/);
  await waitFor(() => expect(scheduled()).toHaveLength(1));
  const [{ identifier, content, trigger }] = scheduled();
  expect(trigger).toMatchObject({ type: 'date', date: new Date('2025-06-04T09:00').getTime() });
  expect(content.title).toBe('Claim due soon');
  expect(JSON.stringify(content)).not.toMatch(/새봄|30,?000|\bMe\b/);
  expect(notificationCenter.prompts).toBe(1);

  act(() => notificationCenter.tap(identifier));
  await screen.findByRole('button', { name: 'Mark submitted' });
  expect(screen).toHavePathname(`/case/${caseId}`);
});

test('acceptance check 12: marking a case submitted cancels its reminder', async () => {
  const [{ caseId }] = await storeReceipts(['2025-05-01'], { claimWindowMonths: 3 });
  renderApp(`/case/${caseId}`);
  expect(scheduled()).toMatchObject([{ trigger: { date: new Date('2025-07-25T09:00').getTime() } }]);

  await press('Mark submitted');
  await screen.findAllByText('Submitted');
  await waitFor(() => expect(scheduled()).toEqual([]));
});

test('with notifications refused, there are badges only, and Settings says so', async () => {
  notificationCenter.answer = 'denied';
  await storeReceipts(['2025-03-10']);
  await enterClaimWindow();

  await screen.findAllByText(/Due soon/);
  await press('Settings');
  await screen.findByText('Notifications are turned off');
  expect(scheduled()).toEqual([]);
});

test('cases due together share one reminder, which a start puts back if the system has lost it', async () => {
  await storeReceipts(['2025-03-09', '2025-03-10'], { claimWindowMonths: 3 });
  notificationCenter.scheduled.clear();
  await launch();
  await waitFor(() => expect(scheduled()).toMatchObject([{ content: { data: { route: '/due' } } }]));
});

test('a start brings back a reminder that was silenced when the app was stopped by force', async () => {
  await storeReceipts(['2025-03-10'], { claimWindowMonths: 3 });
  notificationCenter.forceStop();
  await (await launch()).reminders.reconcile();
  notificationCenter.deliver(scheduled()[0].identifier);
  expect(notificationCenter.shown).toHaveLength(1);
});
