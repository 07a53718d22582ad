export const IMAGES_FOLDER = 'images';

/** Where PDFs, backups and tables wait to be shared. */
export const OUTGOING_FOLDER = 'outgoing';

/** The names along a relative path. Paths also come from backup files, so none may lead out of the storage. */
export function segmentsOf(path: string): string[] {
  const segments = path.split('/');
  if (segments.some((segment) => /^\.*$|\\/.test(segment))) throw new Error('Not a path inside the storage');
  return segments;
}
