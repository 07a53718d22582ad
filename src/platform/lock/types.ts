export interface UnlockTexts {
  prompt: string;
  cancel: string;
}

/** `unavailable`: the device has no screen lock to ask for. Let the user in, or they are shut out for good. */
export type UnlockResult = 'unlocked' | 'refused' | 'unavailable';

/** The phone's own biometrics or passcode. A browser has neither. */
export interface Lock {
  isAvailable(): Promise<boolean>;
  unlock(texts: UnlockTexts): Promise<UnlockResult>;
  /**
   * Whether the app has the camera, the cropper, a picker, a prompt or the share sheet open. Ask when the app
   * leaves the foreground: by the time it is back, the screen has closed.
   */
  isSystemScreenOpen(): boolean;
}
