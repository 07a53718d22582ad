import type { PickedFile } from './types';

/** For a file that was chosen, dropped on the window or shot with the browser's camera. */
export function fromBrowserFile(file: File): PickedFile {
  const uri = URL.createObjectURL(file);
  return {
    uri,
    name: file.name,
    size: file.size,
    read: async (offset, length) => new Uint8Array(await file.slice(offset, offset + length).arrayBuffer()),
    release: () => URL.revokeObjectURL(uri),
  };
}
