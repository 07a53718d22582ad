import type { ReactNode } from 'react';

import { exportText } from '@/i18n/export';
import { useText } from '@/i18n/language';
import { A4_PIXELS } from '@/platform/printer/paper';

import { HtmlView } from './html-view';
import { ScaledSheet } from './scaled-sheet';

export function CoverPage({ html }: { html: string }): ReactNode {
  return (
    <ScaledSheet size={A4_PIXELS}>
      <HtmlView html={html} label={useText(exportText).preview.cover} />
    </ScaledSheet>
  );
}
