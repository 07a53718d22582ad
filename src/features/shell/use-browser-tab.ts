/** A phone takes the app's name and language from its native configuration. */
export function useBrowserTab(): void {}
