/** A phone has no tab to close or reload. */
export function useUnloadGuard(_hasEdits: boolean): void {}
