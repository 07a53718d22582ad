import { transformSync } from '@babel/core';
import { buildSync } from 'esbuild';
import { execFileSync } from 'node:child_process';

const FOLDERS: Record<string, string> = { darwin: 'osx-bin', linux: 'linux64-bin', win32: 'win64-bin' };

/** The Hermes VM on npm has no build for Linux on Arm. */
export const canRunHermes = process.platform !== 'linux' || process.arch === 'x64';

/** Runs a TypeScript file on the Hermes VM, the phone's JavaScript engine, and returns what it logs. */
export function runOnHermes(entry: string, define: Record<string, string> = {}): string {
  const { outputFiles } = buildSync({
    entryPoints: [entry],
    bundle: true,
    write: false,
    target: 'es2022',
    define,
    banner: { js: 'globalThis.console = { log: print };' },
  });
  const options = {
    unstable_transformProfile: 'hermes-v0',
    enableBabelRuntime: false,
    worklets: false,
    reanimated: false,
  };
  const lowered = transformSync(outputFiles[0]?.text ?? '', {
    filename: 'bundle.js',
    configFile: false,
    compact: true,
    presets: [['babel-preset-expo', options]],
  });
  const hermes = `node_modules/hermes-engine-cli/${FOLDERS[process.platform]}/hermes`;
  return execFileSync(hermes, ['-w', '-O', '-'], { input: lowered?.code ?? '', encoding: 'utf8' });
}
