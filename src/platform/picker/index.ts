import { getDocumentAsync } from 'expo-document-picker';
import { File, FileMode } from 'expo-file-system';
import { Linking, Platform } from 'react-native';
import { openCamera, openCropper, openPicker, type Image } from 'react-native-image-crop-picker';

import { Failure } from '@/domain/failure';

import { discardTemporary, emptyInbox } from '../files/temporary';
import { withSystemScreen } from '../lock/system-screens';
import { FILE_KINDS } from './file-kinds';
import type { PickedFile, Picker, PickerFailure } from './types';

/** Android's photo picker fails to open when asked for more. */
const MOST_PHOTOS = 100;
const CANCELLED = 'E_PICKER_CANCELLED';
const FAILURES: Partial<Record<string, PickerFailure>> = {
  E_NO_CAMERA_PERMISSION: 'cameraDenied',
  E_NO_LIBRARY_PERMISSION: 'libraryDenied',
  E_CAMERA_IS_NOT_AVAILABLE: 'cameraUnavailable',
  E_CANNOT_LAUNCH_CAMERA: 'cameraUnavailable',
  E_FAILED_TO_OPEN_CAMERA: 'cameraUnavailable',
  E_PICKER_CANNOT_RUN_CAMERA_ON_SIMULATOR: 'cameraUnavailable',
};

const isIos = Platform.OS === 'ios';
/** Asked for a quality, Android would make a second copy and never say where the first is. */
const PHOTO = { mediaType: 'photo', ...(isIos && { forceJpg: true, compressImageQuality: 0.95 }) } as const;

let isOpen = false;

/** The libraries keep one pending call, so a double tap would leave the first waiting for ever. */
async function show<Result>(open: () => Promise<Result>): Promise<Result | null> {
  if (isOpen) return null;
  isOpen = true;
  try {
    return await withSystemScreen(open);
  } catch (cause) {
    const { code = '' } = cause as { code?: string };
    if (code === CANCELLED) return null;
    throw new Failure<PickerFailure>(FAILURES[code] ?? 'pickFailed', { cause });
  } finally {
    isOpen = false;
  }
}

function pickedFile(file: File, name: string): PickedFile {
  return {
    uri: file.uri,
    name,
    size: file.size,
    async read(offset, length) {
      const handle = file.open(FileMode.ReadOnly);
      try {
        handle.offset = offset;
        return handle.readBytes(length);
      } finally {
        handle.close();
      }
    },
    release: () => discardTemporary(file.uri),
  };
}

/** The path is bare on iOS, and on Android has a scheme but is not escaped. */
function pickedImage({ path, filename }: Image): PickedFile {
  const file = new File('file:///', ...path.replace('file://', '').split('/').filter(Boolean));
  return pickedFile(file, filename ?? file.name);
}

export const picker: Picker = {
  async pickPhotos({ loading }) {
    const images = await show(() =>
      openPicker({ ...PHOTO, multiple: true, maxFiles: MOST_PHOTOS, loadingLabelText: loading }),
    );
    return images?.map(pickedImage) ?? [];
  },

  async pickFiles(kind) {
    // iOS deletes the copy that it hands over after about a minute, even while it is being read.
    const result = await show(() =>
      getDocumentAsync({ ...FILE_KINDS[kind], copyToCacheDirectory: true }).finally(emptyInbox),
    );
    return result?.assets?.map(({ uri, name }) => pickedFile(new File(uri), name)) ?? [];
  },

  phone: {
    async takePhoto() {
      // With `cropping`, iOS never answers if the user cancels the crop.
      const image = await show(() => openCamera(PHOTO));
      return image && pickedImage(image);
    },

    async crop({ uri, width, height }, texts) {
      const image = await show(() =>
        openCropper({
          ...PHOTO,
          // iOS always scales the crop to fit this size. Android would stretch it to exactly this size.
          ...(isIos && { width, height }),
          path: uri,
          freeStyleCropEnabled: true,
          cropperToolbarTitle: texts.title,
          cropperChooseText: texts.confirm,
          cropperCancelText: texts.cancel,
        }),
      );
      return image && pickedImage(image);
    },

    openSettings: () => Linking.openSettings(),
  },
};
