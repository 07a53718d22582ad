import { configure, fireEvent, renderRouter, screen } from 'expo-router/testing-library';

import { startApp } from '@/bootstrap';
import { addDocument } from '@/domain/changes/documents';
import { peopleOf } from '@/domain/model/ledger';
import { platform } from '@/platform';

import { receipt } from '../../dev/seed/ledger-builder';
import { whiteJpeg } from './pixels';

// A limit for a hung test, far above what any wait takes.
configure({ asyncUtilTimeout: 20_000 });

const running = new Set();

afterEach(async () => {
  await Promise.allSettled([...running].map((app) => app.stop()));
  running.clear();
});

/** The app's stores on the phone's adapters, with no screens. */
export async function launch() {
  const app = await startApp(platform);
  running.add(app);
  return app;
}

export async function quit(app) {
  running.delete(app);
  await app.stop();
}

/** renderRouter turns fake timers on. Clearing one of those with a real timer's function stalls Node's own. */
function WithRealTimers({ children }) {
  jest.useRealTimers();
  return children;
}

/** The whole app, on whatever an earlier `launch` stored. */
export function renderApp(initialUrl = '/') {
  const rendered = renderRouter('./src/app', { initialUrl, wrapper: WithRealTimers });
  // The stores answer in their own time, as on a phone, and the tests wait for what shows.
  globalThis.IS_REACT_ACT_ENVIRONMENT = false;
  return rendered;
}

export async function press(name) {
  fireEvent.press(await screen.findByRole('button', { name, disabled: false }));
}

/** Stores a page and a made-up receipt on it, as Review's Save does. */
export async function saveReceipt(app, fields = {}, { image, facts } = {}) {
  const id = platform.cryptography.randomId();
  await app.pages.setImage(id, image ?? (await whiteJpeg()), facts);
  await app.ledger.apply(
    addDocument(receipt({ personId: peopleOf(app.ledger.current)[0].id, ...fields, id })),
  );
  return app.ledger.current.documents.get(id);
}
