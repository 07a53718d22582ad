/** A phone has no window to drop files on. */
export function FileDrop(): null {
  return null;
}
