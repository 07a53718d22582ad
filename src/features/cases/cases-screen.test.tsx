import { fireEvent, screen, waitFor } from 'expo-router/testing-library';
import { GestureDetector, State } from 'react-native-gesture-handler';
import { fireGestureHandler } from 'react-native-gesture-handler/jest-utils';

import { setRules } from '@/domain/changes/settings';
import { addDays, localDay } from '@/domain/dates';
import { UNSET_RULES } from '@/domain/model/plan';
import { platform } from '@/platform';

import { launch, press, quit, renderApp, saveReceipt } from '../../../test/support/app';

const pharmacy = { institutionKind: 'pharmacy', institutionName: '새봄약국', patientPaid: 12_300 };
/** The fake layout gives the banner, the heading and each card 100 points. */
const PLACES = { firstCard: 250, secondCard: 350, emptySpace: 700 };

async function store(...receipts) {
  const app = await launch();
  await app.ledger.apply(setRules(2025, { ...UNSET_RULES, deductiblePerCase: 10_000, claimWindowMonths: 3 }));
  for (const fields of receipts) await saveReceipt(app, fields);
  await quit(app);
}

/** The gestures around a button, innermost first: its lift, then its card's swipe. */
async function gesturesOf(name) {
  const gestures = [];
  for (let node = await screen.findByRole('button', { name }); node; node = node.parent)
    if (node.type === GestureDetector) gestures.push(node.props.gesture);
  return gestures;
}

async function drag(name, absoluteY, state = State.END) {
  const [lift] = await gesturesOf(name);
  const [from, to] = [PLACES.firstCard, absoluteY].map((y) => ({ absoluteX: 200, absoluteY: y }));
  fireGestureHandler(lift, [
    { state: State.BEGAN, ...from },
    { state: State.ACTIVE, ...from },
    to,
    { state, ...to },
  ]);
}

test('a drag merges and splits, one that the system cancels does nothing, and a swipe deletes', async () => {
  await store({}, { ...pharmacy, treatmentDate: '2025-03-09' });
  const lifts = jest.spyOn(platform.haptics, 'lift');
  renderApp();

  await drag(/^새봄내과의원/, PLACES.secondCard, State.CANCELLED);
  await drag(/^새봄약국/, PLACES.firstCard);
  await screen.findByText('Cases merged. Estimate ₩22,300 → ₩32,300');
  await screen.findByText('Mar 10, 2025 · Me');
  expect(lifts).toHaveBeenCalledTimes(2);

  await press(/2 documents/);
  await drag(/Receipt · Mar 9/, PLACES.emptySpace);
  await screen.findByText('2 cases in 2025');

  const [, swipe] = await gesturesOf(/Mar 9, 2025 · Me/);
  fireGestureHandler(swipe, [{ translationX: -20 }, { translationX: -150 }]);
  await press('Delete');
  await screen.findByText('1 case in 2025');
  await waitFor(() => expect(screen.queryByText('새봄약국')).toBeNull());
});

test('Due lists a case near its deadline, and opens it', async () => {
  await store({}, { ...pharmacy, treatmentDate: addDays(localDay(Date.now()), -85) });
  renderApp('/due');

  await screen.findByText('1 case to submit soon');
  await press(/새봄약국/);
  await screen.findByRole('button', { name: 'Mark submitted' });
  expect(screen.getByText('−₩10,000')).toBeOnTheScreen();
});

test('Search charts the year and finds an amount', async () => {
  await store({}, { ...pharmacy, treatmentDate: '2024-03-09' });
  renderApp('/search');

  await screen.findByLabelText('Me: Mar ₩30,000');
  fireEvent.changeText(screen.getByRole('searchbox'), '12300원');
  await screen.findByText('1 case in all years');
  expect(await screen.findByText('새봄약국')).toBeOnTheScreen();
});
