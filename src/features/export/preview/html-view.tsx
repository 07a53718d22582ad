import { WebView } from '@expo/dom-webview';
import type { ReactNode } from 'react';

import { onPaper } from '@/platform/printer/paper';

export interface HtmlViewProps {
  html: string;
  label: string;
}

/** HTML as the printer will set it. It fills its parent. */
export function HtmlView({ html, label }: HtmlViewProps): ReactNode {
  // The round trip replaces half an emoji, on which `encodeURIComponent` would throw.
  const wellFormed = new TextDecoder().decode(new TextEncoder().encode(onPaper(html)));
  return (
    <WebView
      source={{ uri: `data:text/html;charset=utf-8,${encodeURIComponent(wellFormed)}` }}
      accessibilityLabel={label}
      scrollEnabled={false}
      automaticallyAdjustContentInsets={false}
      contentInsetAdjustmentBehavior="never"
      useExpoModulesBridge={false}
    />
  );
}
