import { deleteDatabase } from '@/db/open';
import type { Platform } from '@/platform';
import { IMAGES_FOLDER } from '@/platform/files/path';

/** An empty file that is there from the first step of erasing to the last. */
const MARKER = 'pending/erase';

/** Deletes all data while the app is stopped. It needs neither free space nor a sound database. */
export async function erase(platform: Platform): Promise<void> {
  await platform.files.write(MARKER, new Uint8Array());
  await finishErasing(platform);
  await platform.files.sweepTemporary();
}

/** For start-up too, so that an app killed while erasing never shows the half that was left. */
export async function finishErasing({ files, notifications }: Platform): Promise<void> {
  if ((await files.size(MARKER)) === null) return;
  await notifications.clear();
  for (const path of await files.list(IMAGES_FOLDER)) await files.remove(path);
  await deleteDatabase();
  await files.remove(MARKER);
}
