import { test as base, expect } from '@playwright/test';

import { Finger } from '../../dev/finger';
import { makePaper } from '../../dev/papers/paper';
import { seedPage } from '../../dev/seed/pages';
import { plant } from '../../dev/seed/plant';
import { storedData } from '../../dev/seed/stored-data';
import { serveFolder } from '../../scripts/server';

export { expect };

export const test = base.extend({
  server: [
    async ({}, provide) => {
      const server = await serveFolder('dist/web');
      await provide(server);
      server.close();
    },
    { scope: 'worker' },
  ],

  baseURL: ({ server }, provide) => provide(server.url),

  /** Every test also fails on an uncaught error, or on any try to reach another origin. */
  context: async ({ context, server }, provide) => {
    const faults = [];
    context.on('request', (request) => {
      const { origin, protocol } = new URL(request.url());
      if (origin !== server.url && protocol !== 'data:') faults.push(`Request to ${request.url()}`);
    });
    context.on('console', (message) => {
      if (message.text().includes('Content Security Policy')) faults.push(message.text());
    });
    context.on('weberror', (error) => faults.push(error.error().stack));
    await provide(context);
    expect(faults).toEqual([]);
  },

  finger: async ({ page }, provide) => provide(await Finger.on(page)),

  /** `await openWith(builder, { path, pageFor, drafts })` starts the app on a LedgerBuilder's data. */
  openWith: ({ page, server }, provide) =>
    provide(async ({ ledger }, { path = '/', pageFor = () => undefined, drafts = [] } = {}) => {
      const plainPage = await seedPage(makePaper('briefHospital'));
      await plant(
        page,
        server.url,
        await storedData(ledger, (document) => pageFor(document) ?? plainPage, drafts),
      );
      await page.goto(path);
    }),
});
