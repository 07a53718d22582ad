import { storedFiles } from '../../dev/seed/stored-files';

export async function storedImages(page) {
  const files = Object.entries(await storedFiles(page));
  return Object.fromEntries(
    files
      .filter(([path]) => path.startsWith('images/'))
      .map(([path, bytes]) => [path, bytes.toString('base64')]),
  );
}
