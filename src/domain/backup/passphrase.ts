export const MIN_PASSPHRASE_LENGTH = 10;

/** The same on every keyboard: Hangul composed, full-width letters plain, and no space at either end. */
export function normalPassphrase(typed: string): string {
  return typed.normalize('NFKC').trim();
}
