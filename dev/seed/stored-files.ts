import type { Page } from '@playwright/test';

/** Every file in the browser's private storage for the app, by path. */
export async function storedFiles(page: Page): Promise<Record<string, Buffer>> {
  const files = await page.evaluate(async () => {
    const found: [string, Uint8Array][] = [];
    const folders = [{ path: '', folder: await navigator.storage.getDirectory() }];
    for (const { path, folder } of folders) {
      for await (const handle of folder.values()) {
        if (handle.kind === 'directory') folders.push({ path: `${path}${handle.name}/`, folder: handle });
        else found.push([path + handle.name, new Uint8Array(await (await handle.getFile()).arrayBuffer())]);
      }
    }
    return found;
  });
  return Object.fromEntries(files.map(([path, bytes]) => [path, Buffer.from(bytes)]));
}
