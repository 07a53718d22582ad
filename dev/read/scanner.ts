import { build } from 'esbuild';
import { rmSync } from 'node:fs';
import { mkdtemp, writeFile } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';

import type { ReadingOptions } from '@/domain/reading/read-paper';

import { writeRecognizerAssets } from '../../scripts/recognizer-assets';
import { serveFolder } from '../../scripts/server';
import { launchChromium } from '../chromium';
import type { ScannedImage } from './page';

export interface Scanner {
  /** Quickest with two calls under way: one image is prepared while the other is read. */
  scan(image: Uint8Array, options: ReadingOptions): Promise<ScannedImage>;
  close(): Promise<void>;
}

async function buildPage(): Promise<string> {
  const folder = await mkdtemp(join(tmpdir(), 'scanner-'));
  process.once('exit', () => rmSync(folder, { recursive: true }));
  await Promise.all([
    writeRecognizerAssets(folder),
    build({ entryPoints: [join(__dirname, 'page.ts')], outdir: folder, bundle: true }),
    writeFile(
      join(folder, 'index.html'),
      '<!doctype html><meta charset="utf-8"><script src="page.js"></script>',
    ),
  ]);
  return folder;
}

/** The browser app's own image preparation, recognizer and reader, in Chromium and without its screens. */
export async function openScanner(): Promise<Scanner> {
  const folder = await buildPage();
  const browser = await launchChromium();
  const server = await serveFolder(folder);
  const page = await browser.newPage();
  await page.goto(server.url);
  return {
    scan: (image, options) =>
      page.evaluate((given) => scanDataUrl(given.url, given.options), {
        url: `data:;base64,${Buffer.from(image).toString('base64')}`,
        options,
      }),
    async close() {
      await browser.close();
      server.close();
    },
  };
}
