import type { TextBox } from '@/domain/recognition';

export interface Recognizer {
  /** Loads the models, where there are any to load, so that the first page need not wait. Never fails. */
  warmUp?(): Promise<void>;
  /** Reads the text of a local JPEG, any way up, on the device. */
  recognize(uri: string, signal?: AbortSignal): Promise<TextBox[]>;
}
