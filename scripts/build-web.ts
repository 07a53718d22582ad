// Builds the browser app and its server into dist, unless nothing has changed since the last build.
import { build } from 'esbuild';
import { createHash } from 'node:crypto';
import { cpSync, existsSync, readdirSync, readFileSync, rmSync, statSync, writeFileSync } from 'node:fs';
import { join } from 'node:path';

import { writeRecognizerAssets } from './recognizer-assets';
import { run } from './run';
import { CONTENT_SECURITY_POLICY } from './server';

const OUTPUT = 'dist/web';
const STAMP = 'dist/built-from';
const INPUTS = [
  'src',
  'web',
  'assets',
  'scripts',
  'index.ts',
  'app.config.ts',
  'metro.config.js',
  'babel.config.js',
  'package-lock.json',
];

function filesIn(path: string): string[] {
  if (!existsSync(path)) return [];
  return statSync(path).isDirectory()
    ? readdirSync(path).flatMap((name) => filesIn(join(path, name)))
    : [path];
}

function hashOfInputs(): string {
  const hash = createHash('sha256');
  const sources = INPUTS.flatMap(filesIn).filter((file) => !file.includes('.test.'));
  for (const file of sources) hash.update(file).update(readFileSync(file));
  return hash.digest('hex');
}

function copyFont(): void {
  const source = 'node_modules/pretendard/dist/web/variable';
  cpSync(`${source}/pretendardvariable-dynamic-subset.css`, `${OUTPUT}/fonts/pretendard.css`);
  cpSync('node_modules/pretendard/dist/LICENSE.txt', `${OUTPUT}/fonts/LICENSE.txt`);
  cpSync(`${source}/woff2-dynamic-subset`, `${OUTPUT}/fonts/woff2-dynamic-subset`, { recursive: true });
}

/** In the page as well as in the server's headers, so that it holds wherever the folder is served. */
function writePolicyIntoPage(): void {
  const page = `${OUTPUT}/index.html`;
  writeFileSync(
    page,
    readFileSync(page, 'utf8').replace('%CONTENT_SECURITY_POLICY%', CONTENT_SECURITY_POLICY),
  );
}

async function writeServiceWorker(): Promise<void> {
  const { generateSW } = await import('workbox-build');
  const { warnings } = await generateSW({
    globDirectory: OUTPUT,
    globPatterns: ['**/*'],
    // Expo puts SQLite's WebAssembly under assets/node_modules, which is left out by default.
    globIgnores: [],
    maximumFileSizeToCacheInBytes: 64 * 2 ** 20,
    navigateFallback: '/index.html',
    swDest: `${OUTPUT}/service-worker.js`,
    clientsClaim: true,
    inlineWorkboxRuntime: true,
    sourcemap: false,
  });
  if (warnings.length > 0) throw new Error(warnings.join('\n'));
}

async function main(): Promise<void> {
  const inputs = hashOfInputs();
  if (existsSync(STAMP) && readFileSync(STAMP, 'utf8') === inputs) return;
  rmSync(STAMP, { force: true });

  // Not `public`, which Expo would also copy into the phone apps.
  run(`expo export --platform web --output-dir ${OUTPUT}`, { EXPO_PUBLIC_FOLDER: 'web' });
  writePolicyIntoPage();
  copyFont();
  cpSync('node_modules/canvaskit-wasm/bin/full/canvaskit.wasm', `${OUTPUT}/canvaskit.wasm`);
  cpSync('node_modules/pdfjs-dist/legacy/build/pdf.worker.min.mjs', `${OUTPUT}/pdf.worker.js`);
  await writeRecognizerAssets(OUTPUT);
  await writeServiceWorker();
  await build({
    entryPoints: ['scripts/serve.ts'],
    outfile: 'dist/serve.js',
    bundle: true,
    platform: 'node',
    banner: { js: '#!/usr/bin/env node' },
  });
  writeFileSync(STAMP, inputs);
}

void main();
