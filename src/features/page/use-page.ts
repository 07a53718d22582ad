import { useEffect, useState } from 'react';

import type { Page } from '@/domain/model/page';
import { useAttempt } from '@/ui/use-attempt';

import { useApp } from '../shell/use-app';

/** A draft's or document's page: undefined while it loads, null where there is none. For an `observer`. */
export function usePage(id: string): Page | null | undefined {
  const { pages } = useApp();
  const attempt = useAttempt();
  const [missingId, setMissingId] = useState<string>();
  useEffect(() => {
    void attempt(async () => {
      if ((await pages.load([id])).length === 0) setMissingId(id);
    });
  }, [attempt, pages, id]);
  return pages.get(id) ?? (missingId === id ? null : undefined);
}
