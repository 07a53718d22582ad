import { renderRouter } from 'expo-router/testing-library';

import { startApp } from '@/bootstrap';
import { addDocument } from '@/domain/changes/documents';
import { peopleOf } from '@/domain/model/ledger';
import { platform } from '@/platform';

import { receipt } from '../../dev/seed/ledger-builder';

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

/** The whole app, on whatever an earlier `launch` stored. */
export function renderApp(initialUrl = '/') {
  const screen = renderRouter('./src/app', { initialUrl });
  jest.useRealTimers();
  return screen;
}

export async function whiteJpeg(width = 60, height = 80) {
  const { Skia, ImageFormat } = await platform.skia.load();
  const surface = Skia.Surface.Make(width, height);
  surface.getCanvas().clear(Skia.Color('white'));
  return {
    width,
    height,
    bytes: new Uint8Array(surface.makeImageSnapshot().encodeToBytes(ImageFormat.JPEG, 90)),
  };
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
