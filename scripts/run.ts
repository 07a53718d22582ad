import { spawnSync } from 'node:child_process';

const QUIET_EXPO = { EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1', EXPO_UNSTABLE_HEADLESS: '1' };

/** Runs a command, and ends this process if it fails. Standard output is left for the caller's results. */
export function run(command: string, env: Record<string, string> = {}): void {
  console.error(`\n> ${command}`);
  const { status } = spawnSync(command, {
    shell: true,
    stdio: ['ignore', process.stderr, process.stderr],
    env: { ...process.env, ...QUIET_EXPO, ...env },
  });
  if (status !== 0) process.exit(status ?? 1);
}
