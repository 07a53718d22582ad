/** `undetermined` means that asking would show a prompt. Android shows one more after a first refusal. */
export type NotificationPermission = 'granted' | 'denied' | 'undetermined' | 'unsupported';

export interface LocalNotification {
  id: string;
  /** A time less than a minute away is moved to a minute from now, since the systems drop or refuse it. */
  fireAt: Date;
  /** Title and body show on the lock screen. */
  title: string;
  body: string;
  /** Handed to `onTap`. */
  route: string;
}

/** Local notifications. `channelName` is what Android's settings call them. */
export interface Notifications {
  permission(): Promise<NotificationPermission>;
  requestPermission(channelName: string): Promise<NotificationPermission>;
  /** The ids of those still to come. */
  scheduledIds(): Promise<string[]>;
  /** Replaces one with the same id. */
  schedule(notification: LocalNotification, channelName: string): Promise<void>;
  cancel(id: string): Promise<void>;
  /** Cancels all, and takes those already shown off the screen. */
  clear(): Promise<void>;
  /** Reports each tap once, starting with the one that launched the app. Returns a function that stops. */
  onTap(listener: (route: string) => void): () => void;
}
