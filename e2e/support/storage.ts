/** Every file in the browser's private storage for the app, as a Buffer by path. */
export async function storedFiles(page) {
  const files = await page.evaluate(async () => {
    const found = [];
    const folders = [['', await navigator.storage.getDirectory()]];
    for (const [path, folder] of folders) {
      for await (const [name, handle] of folder.entries()) {
        if (handle.kind === 'directory') folders.push([`${path}${name}/`, handle]);
        else found.push([path + name, new Uint8Array(await (await handle.getFile()).arrayBuffer())]);
      }
    }
    return found;
  });
  return Object.fromEntries(files.map(([path, bytes]) => [path, Buffer.from(bytes)]));
}

export async function storedImages(page) {
  const files = Object.entries(await storedFiles(page));
  return Object.fromEntries(
    files
      .filter(([path]) => path.startsWith('images/'))
      .map(([path, bytes]) => [path, bytes.toString('base64')]),
  );
}
