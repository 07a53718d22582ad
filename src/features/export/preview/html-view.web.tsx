import type { ReactNode } from 'react';

import { FONT_LINK, onPaper } from '@/platform/printer/paper';

import type { HtmlViewProps } from './html-view';

export function HtmlView({ html, label }: HtmlViewProps): ReactNode {
  return (
    <iframe
      // New content in the same frame would add a step to the browser's Back button.
      key={html}
      title={label}
      tabIndex={-1}
      sandbox="allow-same-origin"
      srcDoc={onPaper(FONT_LINK + html)}
      style={{ flex: 1, border: 0 }}
    />
  );
}
