/** A file that can be shown or read by URI (`file:` on a phone, `blob:` in a browser) until it is released. */
export interface LocalFile {
  uri: string;
  /** Frees the URI, and deletes the file behind it if that was a temporary copy. Never throws. */
  release(): void;
}

/**
 * The app's private storage. Paths are relative, such as `images/<name>.jpg`. A missing file fails with
 * `fileMissing`, and a write that does not fit with `storageFull`.
 */
export interface Files {
  /** For each launch: keeps the data out of a phone's cloud backup, and asks a browser never to evict it. */
  prepare(): Promise<void>;
  read(path: string): Promise<Uint8Array<ArrayBuffer>>;
  /** Not atomic: write under a new name, commit the row, then remove the old file. */
  write(path: string, bytes: Uint8Array<ArrayBuffer>): Promise<void>;
  open(path: string): Promise<LocalFile>;
  /** The size in bytes, or null where there is no such file. */
  size(path: string): Promise<number | null>;
  /** Does nothing where there is no such file. */
  remove(path: string): Promise<void>;
  /** The paths of the files in a folder. */
  list(folder: string): Promise<string[]>;
  /** Removes the PDFs, tables and backups that were made to be shared. */
  sweepOutgoing(): Promise<void>;
  /**
   * Removes what pickers, the printer, image caches and earlier exports left outside the stored data. That
   * includes picked files still in use, so it is for launch and for erasing everything.
   */
  sweepTemporary(): Promise<void>;
}
