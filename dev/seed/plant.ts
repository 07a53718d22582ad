import type { Page } from '@playwright/test';

import { groupBy } from '@/domain/collections';

import type { StoredData } from './stored-data';

/** The browser's SQLite keeps a database in one of a pool of files, after a header that names it. */
export const POOL = { folder: 'expo-sqlite', headerBytes: 4096, databaseName: 'claims.db\0' };

/** The browser closes its connection on a message of more than 100 MB. */
const PIECE_BYTES = 16_000_000;

/** Puts data into the browser's storage for the app at `url`, as if a user had saved it there. */
export async function plant(page: Page, url: string, { database, files }: StoredData): Promise<void> {
  // The app makes the pool. Any other file of its origin then gives access while it is not running.
  await page.goto(url);
  await page.getByRole('main').waitFor();
  await page.goto(`${url}/metadata.json`);

  const file = await page.evaluateHandle(async ({ folder, headerBytes, databaseName }) => {
    const pool = await (await navigator.storage.getDirectory()).getDirectoryHandle(folder);
    for await (const handle of pool.values()) {
      if (handle.kind !== 'file') continue;
      const header = await (await handle.getFile()).slice(0, headerBytes).arrayBuffer();
      if (!new TextDecoder().decode(header).includes(databaseName)) continue;
      // The app's worker lets go of the file a moment after its page has gone.
      let stream;
      while (!(stream = await handle.createWritable().catch(() => null)))
        await new Promise((done) => setTimeout(done, 20));
      await stream.write(header);
      return stream;
    }
    throw new Error('The app made no database');
  }, POOL);
  for (let start = 0; start < database.length; start += PIECE_BYTES) {
    const piece = database.slice(start, start + PIECE_BYTES);
    await file.evaluate((stream, bytes) => stream.write(new Uint8Array(bytes)), piece);
  }
  await file.evaluate((stream) => stream.close());

  for (const [bytes, copies] of groupBy(files, ([, content]) => content)) {
    await page.evaluate(
      async ({ bytes, names }) => {
        const images = await (
          await navigator.storage.getDirectory()
        ).getDirectoryHandle('images', { create: true });
        const content = new Blob([new Uint8Array(bytes)]);
        for (const name of names) {
          const handle = await images.getFileHandle(name, { create: true });
          await content.stream().pipeTo(await handle.createWritable());
        }
      },
      { bytes: new Uint8Array(bytes), names: copies.map(([path]) => path.replace('images/', '')) },
    );
  }
}
