/** How SQLite's error reads when a write does not fit. Only its text is the same on iOS and Android. */
export const FULL_DISK = /disk is full/;
