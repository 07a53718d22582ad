import { fireEvent, screen, waitFor } from 'expo-router/testing-library';
import { hide as hideSplash } from 'expo-splash-screen';
import { readFileSync } from 'node:fs';
import { AppState } from 'react-native';

import { changeSettings, setRules } from '@/domain/changes/settings';
import { toPixels } from '@/domain/geometry';
import { UNSET_RULES } from '@/domain/model/plan';
import { withSystemScreen } from '@/platform/lock/system-screens';

import checkPage from '../../assets/check-page.json';
import { isIos } from '../native/device';
import { disk } from '../native/disk.fake';
import { documentPicker } from '../native/document-picker.fake';
import { screenLock } from '../native/local-authentication.fake';
import { mlKit } from '../native/ml-kit.fake';
import { notificationCenter } from '../native/notifications.fake';
import { appWindow } from '../native/screen-capture.fake';
import { shareSheet } from '../native/sharing.fake';
import { launch, press, quit, renderApp, saveReceipt } from '../support/app';
import { importPhoto } from '../support/household';
import { DATABASE, filesHolding, PASSPHRASE, query, settle } from '../support/stored';

jest.mock('expo-splash-screen', () => ({ preventAutoHideAsync: async () => true, hide: jest.fn() }));

const stateListeners = new Set();

beforeEach(() => {
  hideSplash.mockClear();
  AppState.addEventListener.mockImplementation((_, listener) => {
    stateListeners.add(listener);
    return { remove: () => stateListeners.delete(listener) };
  });
});

async function become(...states) {
  for (const state of states) stateListeners.forEach((listener) => listener(state));
  await settle();
}

const type = async (label, text) => fireEvent.changeText(await screen.findByLabelText(label), text);

async function store(work) {
  const app = await launch();
  await work(app);
  await quit(app);
}

async function restore(bytes) {
  documentPicker.chosen = [{ name: '백업.medclaim', bytes }];
  await press(/Restore/);
  await press('Choose backup file');
  await type('Passphrase', PASSPHRASE);
  await press('Open backup');
  await screen.findByText('The whole file was checked, and it is intact.');
  await press('Restore');
}

test('a backup leaves by the share sheet, and comes back after Delete all data or damage', async () => {
  await store(async (app) => {
    await app.ledger.apply(setRules(2025, { ...UNSET_RULES, claimWindowMonths: 3 }));
    await saveReceipt(app, { treatmentDate: app.clock.today });
  });
  renderApp('/settings');
  await press(/No backup yet/);
  await type('Passphrase', PASSPHRASE);
  await type('Passphrase again', PASSPHRASE);
  await press('Make backup');
  await press('Yes, it’s saved');
  await screen.findByText(/^Last backup: /);
  const [{ bytes }] = shareSheet.shared;

  await press('Delete all data');
  await press('Delete everything');
  await press('OK');
  await screen.findByText('No receipts yet');
  expect([disk.list(), notificationCenter.scheduled.size]).toEqual([[DATABASE], 0]);

  notificationCenter.permission = 'undetermined';
  await restore(bytes);
  await screen.findByText('The backup is restored');
  await waitFor(() => expect(notificationCenter.scheduled.size).toBe(1));
  expect(disk.list()).toHaveLength(3);

  screen.unmount();
  await settle();
  disk.write(DATABASE, disk.read(DATABASE).fill(7));
  hideSplash.mockClear();
  renderApp();
  expect(hideSplash).not.toHaveBeenCalled();
  await screen.findByText('Your saved data is damaged');
  await restore(bytes);
  expect(hideSplash).toHaveBeenCalled();
  await press('Replace');
  await screen.findByText('The backup is restored');
  expect(query('SELECT institutionName FROM documents')).toEqual([{ institutionName: '새봄내과의원' }]);
});

test('a restore asks before it replaces photos that only wait for review', async () => {
  await store(importPhoto);
  renderApp();
  await restore(readFileSync('test/fixtures/format-1/backup.medclaim'));
  await screen.findByText('Replace the data on this device?');
  await press('Cancel');
  await screen.findByText('It replaces the 1 document on this device');
  expect(query('SELECT id FROM pages')).toHaveLength(1);
});

describe('onlookers', () => {
  const expectLocked = async () => {
    await screen.findByText('The app is locked');
    expect(screen.getAllByRole('button')).toHaveLength(1);
  };
  const withLockOn = () => store(({ ledger }) => ledger.apply(changeSettings({ lockEnabled: true })));

  test('see nothing in the app switcher, and the lock covers screens and sheets until it is passed', async () => {
    renderApp('/settings');
    fireEvent(await screen.findByLabelText('Lock the app'), 'valueChange', true);
    await waitFor(() => expect(filesHolding('"lockEnabled":true')).toEqual([DATABASE]));
    expect(appWindow).toMatchObject({ secure: true, switcherBlur: isIos ? 1 : 0 });
    await press('Delete all data');
    await screen.findByText('Delete all data?');

    Object.assign(screenLock, { accepts: false, prompts: [] });
    await become('inactive', 'background');
    await expectLocked();
    await become('active');
    // The refused prompt itself makes the app inactive for a moment.
    await become('inactive', 'active');
    await expectLocked();
    expect(screenLock.prompts).toHaveLength(1);

    screenLock.accepts = true;
    await press('Unlock');
    await screen.findByText('Delete all data?');
  });

  test('meet the lock at launch, but the owner of a phone with no screen lock does not', async () => {
    await withLockOn();
    screenLock.accepts = false;
    renderApp();
    await expectLocked();
    screenLock.level = 0;
    await become('background', 'active');
    await screen.findByText('No receipts yet');
  });

  test('the camera, a picker or the share sheet springs the lock only if it is left open for long', async () => {
    await withLockOn();
    const { lock } = await launch();
    await settle();
    screenLock.accepts = false;
    await withSystemScreen(() => become('background'));
    await become('active');
    expect(lock.isLocked).toBe(false);

    await withSystemScreen(() => become('background'));
    const clock = jest.spyOn(Date, 'now').mockReturnValue(Date.now() + 11 * 60_000);
    await become('active');
    clock.mockRestore();
    expect(lock.isLocked).toBe(true);
  });
});

test('whatever throws while it is drawn leaves a way on, and its error is not shown', async () => {
  const throwing = (path, name) =>
    jest.spyOn(jest.requireActual(path), name).mockImplementation(() => {
      throw new Error('900101-1234567');
    });
  const logs = jest.spyOn(console, 'error').mockImplementation(() => {});
  const inLayout = throwing('@/features/capture/file-drop', 'FileDrop');
  const inScreen = throwing('@/features/data/use-delete-all', 'useDeleteAll');
  renderApp('/settings');
  await screen.findByText('Something went wrong');
  expect(screen.queryByText(/900101/)).toBeNull();

  inLayout.mockRestore();
  await press('Try again');
  await press('Go to Cases');
  await screen.findByText('No receipts yet');
  expect(appWindow.secure).toBe(true);
  for (const spy of [inScreen, logs]) spy.mockRestore();
});

test('Check this device names the steps that fail, passes once they work, and leaves nothing', async () => {
  mlKit.sees = () => Promise.reject(new Error('No model'));
  renderApp('/settings/check');
  await press('Start the check');
  await screen.findByText('2 steps failed');
  expect(screen.getByText(/Text recognition failed/)).toBeVisible();

  const { fields, idNumber } = checkPage;
  const line = (text, place) => {
    const { x, y, width, height } = toPixels({ ...idNumber, ...place }, checkPage);
    return {
      text,
      corners: [
        { x, y },
        { x: x + width, y },
        { x: x + width, y: y + height },
        { x, y: y + height },
      ],
    };
  };
  mlKit.sees = () => [
    line('진료비 영수증', { y: 0.05 }),
    line('900101-1234567'),
    line(`진료일 ${fields.treatmentDate}`, { y: 0.4 }),
    line(`환자부담 총액 ${fields.patientPaid}원`, { y: 0.6 }),
    line(fields.institutionName, { y: 0.8 }),
  ];
  await press('Start the check');
  await screen.findByText('The app works on this device');
  expect(screen.getAllByText(/^Passed/)).toHaveLength(8);
  expect([disk.list(), query('SELECT id FROM pages'), notificationCenter.scheduled.size]).toEqual([
    [DATABASE],
    [],
    0,
  ]);
});
