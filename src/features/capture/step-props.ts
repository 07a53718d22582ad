import type { ReactNode } from 'react';

import type { Page } from '@/domain/model/page';
import type { Draft } from '@/domain/review/draft';

export interface StepProps {
  draft: Draft;
  page: Page;
  /** For the title bar. */
  actions: ReactNode;
}
