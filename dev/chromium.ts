import { chromium, type Browser, type BrowserContextOptions, type LaunchOptions } from '@playwright/test';
import { spawnSync } from 'node:child_process';
import { existsSync } from 'node:fs';
import { delimiter, join } from 'node:path';

const COMMANDS = ['chromium', 'chromium-browser', 'google-chrome', 'google-chrome-stable'];
const APPLICATIONS = [
  '/Applications/Google Chrome.app/Contents/MacOS/Google Chrome',
  '/Applications/Chromium.app/Contents/MacOS/Chromium',
  'C:\\Program Files\\Google\\Chrome\\Application\\chrome.exe',
];

/** The window in which the tests and the benchmarks use the app. */
export const PHONE = {
  viewport: { width: 390, height: 844 },
  hasTouch: true,
  isMobile: true,
  locale: 'en-US',
  timezoneId: 'Asia/Seoul',
  // It copies every model into the browser's cache. The offline tests allow it.
  serviceWorkers: 'block',
} satisfies BrowserContextOptions;

function findChromium(): string | undefined {
  const folders = (process.env.PATH ?? '').split(delimiter);
  const onPath = COMMANDS.flatMap((command) => folders.map((folder) => join(folder, command)));
  return [process.env.CHROME_PATH ?? '', ...onPath, ...APPLICATIONS, chromium.executablePath()].find(
    existsSync,
  );
}

function installChromium(): string {
  const isDebianRoot = process.getuid?.() === 0 && existsSync('/etc/debian_version');
  const command = isDebianRoot
    ? 'apt-get update -qq && DEBIAN_FRONTEND=noninteractive apt-get install -y -qq chromium'
    : 'npx playwright install chromium';
  console.error(`No Chromium or Chrome was found. Running: ${command}`);
  spawnSync(command, { shell: true, stdio: ['ignore', process.stderr, process.stderr] });
  const installed = findChromium();
  if (!installed)
    throw new Error('Chromium could not be installed. Install it or Chrome, or set CHROME_PATH.');
  return installed;
}

/** How to start this machine's Chromium or Chrome, installing one if there is none. */
export function chromiumOptions(...args: string[]): LaunchOptions {
  return {
    executablePath: findChromium() ?? installChromium(),
    args: [
      '--disable-background-networking',
      '--disable-component-update',
      '--disable-sync',
      '--disable-quic',
      ...args,
    ],
  };
}

export function launchChromium(...args: string[]): Promise<Browser> {
  return chromium.launch(chromiumOptions(...args));
}
