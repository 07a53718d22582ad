import type { Size } from '@/domain/geometry';

import type { LocalFile } from '../files/types';

/** A temporary copy of what the user chose. Its name says nothing sure about its format. */
export interface PickedFile extends LocalFile {
  name: string;
  size: number;
  /** Loads only this piece, which is shorter where the file ends. */
  read(offset: number, length: number): Promise<Uint8Array<ArrayBuffer>>;
}

export type PickerFailure = 'cameraDenied' | 'cameraUnavailable' | 'libraryDenied' | 'pickFailed';

/** `papers` is any number of PDFs and images; `backup` is one file of any type. */
export type FileKind = 'papers' | 'backup';

export interface CropTexts {
  title: string;
  confirm: string;
  cancel: string;
}

export interface PhoneScreens {
  takePhoto(): Promise<PickedFile | null>;
  /** Lets the user crop and rotate an upright JPEG, and gives the result as a new file. */
  crop(image: Size & { uri: string }, texts: CropTexts): Promise<PickedFile | null>;
  /** Opens the app's page in the system settings, where a denied permission can be given. */
  openSettings(): Promise<void>;
}

/** Cancelling gives an empty result, and so does a second call while one of these screens is open. */
export interface Picker {
  pickPhotos(texts: { loading: string }): Promise<PickedFile[]>;
  pickFiles(kind: FileKind): Promise<PickedFile[]>;
  /** Null in a browser, where the app draws its own camera and crop frame. */
  phone: PhoneScreens | null;
}
