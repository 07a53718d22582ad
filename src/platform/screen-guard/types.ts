export interface ScreenGuard {
  /**
   * Keeps the app's screens out of the app switcher, and so also out of screenshots and recordings. Call it
   * from an effect of the root view, and return its result. A browser has no such protection.
   */
  protect(): () => void;
}
