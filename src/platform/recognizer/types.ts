import type { TextBox } from '@/domain/recognition';

export interface Recognizer {
  /** Starts to load the models, where there are any to load, so that the first page need not wait. */
  warmUp?(): void;
  /** Reads the text of a local JPEG, any way up, on the device. */
  recognize(uri: string, signal?: AbortSignal): Promise<TextBox[]>;
}
