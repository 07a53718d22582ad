import { mkdtemp, rm, writeFile } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';

import { photograph } from '../../dev/papers/images';
import { visitPaper } from './drafts';
import { test as base } from './test';

/** Chromium's fake camera, pointed at a made-up receipt. */
export const test = base.extend({
  launchOptions: [
    async ({ launchOptions }, provide) => {
      const folder = await mkdtemp(join(tmpdir(), 'camera-'));
      const view = join(folder, 'receipt.mjpeg');
      const { jpeg } = await photograph(visitPaper('briefHospital'), {
        longSide: 1280,
        roughness: 0.2,
        quality: 90,
      });
      await writeFile(view, jpeg);
      const camera = ['--use-fake-device-for-media-stream', `--use-file-for-fake-video-capture=${view}`];
      await provide({ ...launchOptions, args: [...launchOptions.args, ...camera] });
      await rm(folder, { recursive: true });
    },
    { scope: 'worker' },
  ],
});
