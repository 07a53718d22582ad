/**
 * Something that went wrong for a reason the user can be told. It carries a code and no free text, so it
 * can be translated and can never hold what was read from a paper.
 */
export class Failure<Code extends string = string> extends Error {
  constructor(
    readonly code: Code,
    options?: ErrorOptions,
  ) {
    super(code, options);
  }
}

/** Failures that any action on stored data can meet. */
export type StorageFailure = 'storageFull' | 'fileMissing' | 'imageUnreadable';

export function isFailure(error: unknown, code: string): boolean {
  return error instanceof Failure && error.code === code;
}
