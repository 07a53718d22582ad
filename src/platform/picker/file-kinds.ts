import type { FileKind } from './types';

export const FILE_KINDS: Record<FileKind, { type: string[]; multiple: boolean }> = {
  papers: { type: ['application/pdf', 'image/*'], multiple: true },
  // No system knows the backup's extension, so any narrower type would grey the file out.
  backup: { type: ['*/*'], multiple: false },
};
