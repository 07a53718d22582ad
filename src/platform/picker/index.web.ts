import { fromBrowserFile } from './browser-file';
import { FILE_KINDS } from './file-kinds';
import type { PickedFile, Picker } from './types';

/** Windows does not count these as `image/*`. */
const HEIC_EXTENSIONS = ['.heic', '.heif'];

/** A browser shows one file dialog at a time by itself, and cancels a second. */
function choose({ type, multiple }: { type: string[]; multiple: boolean }): Promise<PickedFile[]> {
  const accept = type.includes('image/*') ? [...type, ...HEIC_EXTENSIONS].join() : '';
  const input = Object.assign(document.createElement('input'), {
    type: 'file',
    hidden: true,
    accept,
    multiple,
  });
  return new Promise((resolve) => {
    const finish = (): void => {
      resolve(Array.from(input.files ?? [], fromBrowserFile));
      input.remove();
    };
    input.addEventListener('change', finish);
    input.addEventListener('cancel', finish);
    // Safari sends no event to an input outside the document.
    document.body.append(input);
    input.click();
  });
}

export const picker: Picker = {
  pickPhotos: () => choose({ type: ['image/*'], multiple: true }),
  pickFiles: (kind) => choose(FILE_KINDS[kind]),
  phone: null,
};
