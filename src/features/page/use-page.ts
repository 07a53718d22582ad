import { useEffect } from 'react';

import type { Page } from '@/domain/model/page';
import { useAttempt } from '@/ui/use-attempt';

import { useApp } from '../shell/use-app';

/** A draft's or document's page, undefined while it loads. Call it in an `observer`. */
export function usePage(id: string): Page | undefined {
  const { pages } = useApp();
  const attempt = useAttempt();
  useEffect(() => void attempt(() => pages.load([id])), [attempt, pages, id]);
  return pages.get(id);
}
