// Takes the manual's pictures of the built app, on made-up papers, in both languages.
import type { Browser, Locator } from '@playwright/test';
import sharp from 'sharp';

import type { Language } from '@/i18n/messages';
import { terms } from '@/i18n/terms';

import { serveFolder } from '../scripts/server';
import { launchChromium, PHONE } from './chromium';
import { photographSample, SAMPLES, type SampleName } from './papers/samples';
import { LedgerBuilder } from './seed/ledger-builder';
import { seedPage } from './seed/pages';
import { plant } from './seed/plant';
import { storedData, type SeedPage, type StoredData } from './seed/stored-data';

const SAVED: SampleName[] = ['hospital-receipt.jpg', 'pharmacy-receipt.jpg', 'prescription.jpg'];
const SETTLING_MS = 3000;

const pageOf = (name: SampleName): Promise<SeedPage> => seedPage(SAMPLES[name], photographSample(name));

async function household(language: Language): Promise<StoredData> {
  const builder = new LedgerBuilder()
    .person('me', terms[language].me)
    .rules({ deductiblePerCase: 10_000, annualLimit: 1_000_000, claimWindowMonths: 3 });
  const pages = new Map<string, SeedPage>();
  for (const name of SAVED) {
    const { type, institutionKind, institutionName, patientPaid } = SAMPLES[name].truth;
    const id = name.replace('.jpg', '');
    builder.add({ id, type, institutionKind, institutionName, patientPaid: patientPaid ?? 0 });
    pages.set(id, await pageOf(name));
  }
  builder.add({ institutionName: '늘푸른정형외과', treatmentDate: '2025-05-21', patientPaid: 184_000 });
  const settings = { ...builder.ledger.settings, backupNoticeDismissedAt: Date.now() };
  const dental = await pageOf('dental-receipt.jpg');
  return storedData({ ...builder.ledger, settings }, ({ id }) => pages.get(id) ?? dental, [dental]);
}

async function takePictures(browser: Browser, url: string, language: Language): Promise<void> {
  const page = await browser.newPage({ ...PHONE, locale: language, deviceScaleFactor: 1.5, baseURL: url });
  await plant(page, url, await household(language));
  await page.clock.install({ time: new Date('2025-06-05T12:00+09:00') });

  const shoot = async (path: string, tapped?: Locator): Promise<Buffer> => {
    await page.goto(path);
    await page.getByRole('main').waitFor();
    await tapped?.tap();
    await page.waitForTimeout(SETTLING_MS);
    return page.screenshot();
  };
  const save = (name: string, shots: Buffer[]): Promise<unknown> =>
    sharp(shots, { join: { across: shots.length, shim: 24, background: '#D5DBD8' } })
      .webp()
      .toFile(`docs/pictures/${name}-${language}.webp`);

  await save('claim', [
    await shoot('/'),
    await shoot('/capture'),
    await shoot('/mask/prescription'),
    await shoot('/export'),
  ]);
  await save('money', [
    await shoot('/settings/rules'),
    await shoot('/', page.getByRole('button', { name: '221,600' })),
    await shoot('/search', page.getByRole('button', { name: '57,600' })),
    await shoot('/search'),
  ]);
}

async function main(): Promise<void> {
  const [browser, server] = await Promise.all([launchChromium(), serveFolder('dist/web')]);
  for (const language of ['en', 'ko'] as const) await takePictures(browser, server.url, language);
  await browser.close();
  server.close();
}

void main();
