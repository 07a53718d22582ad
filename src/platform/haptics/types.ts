/** None of these fails: a device that cannot vibrate stays still. */
export interface Haptics {
  /** Something was picked up. */
  lift(): void;
  /** What is held came over a new target. */
  tick(): void;
  /** An action went through. */
  success(): void;
}
