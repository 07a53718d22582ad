import { createContext, use } from 'react';

import type { ButtonKind } from './button';

export interface Question<Answer> {
  title: string;
  message?: string;
  /** The recommended one first. */
  answers: readonly { label: string; value: Answer; kind?: ButtonKind }[];
}

export interface Dialog {
  /** Resolves to null where the user closes the dialog without answering. */
  ask<const Answer>(question: Question<Answer>): Promise<Answer | null>;
  confirm(question: {
    title: string;
    message?: string;
    action: string;
    destructive?: boolean;
  }): Promise<boolean>;
  tell(notice: { title: string; message?: string }): Promise<void>;
}

export const DialogContext = createContext<Dialog | null>(null);

export function useDialog(): Dialog {
  const dialog = use(DialogContext);
  if (!dialog) throw new Error('useDialog needs a DialogProvider');
  return dialog;
}
