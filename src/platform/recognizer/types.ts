import type { TextBox } from '@/domain/recognition';

export interface Recognizer {
  /** Reads the text of a local JPEG, on the device. */
  recognize(uri: string, signal?: AbortSignal): Promise<TextBox[]>;
}
