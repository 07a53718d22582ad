export type SharingFailure = 'shareFailed';

/** Adds a piece to the end of the file. Fails with `storageFull`. */
export type Append = (bytes: Uint8Array<ArrayBuffer>) => Promise<void>;

/** A finished file. It is swept at a later launch, because the receiving app may still be reading it. */
export interface OutgoingFile {
  name: string;
  size: number;
  /** Opens the share sheet, or downloads in a browser. Neither tells whether the file went anywhere. */
  share(title: string): Promise<void>;
  /** For a file that will not be shared after all. */
  discard(): Promise<void>;
}

export interface Sharing {
  /**
   * Writes a file piece by piece, and leaves nothing behind if `fill` throws. The name ends in an extension
   * and may hold any text: what a file system would refuse is replaced.
   */
  write(name: string, mimeType: string, fill: (append: Append) => Promise<void>): Promise<OutgoingFile>;
}
