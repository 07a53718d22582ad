'use dom';

// With this loaded pdf.js needs no worker, which a page that is opened from a file could not start.
import 'pdfjs-dist/legacy/build/pdf.worker.mjs';

import type { DOMProps } from 'expo/dom';
import { useEffect, useEffectEvent, type ReactNode } from 'react';

import { serveOrders, type Bridge } from './bridge';
import { openWithPdfJs } from './pdf-js';

/** Runs pdf.js on one file, in a web view of its own. */
export default function PdfWebView(bridge: Bridge & { dom?: DOMProps }): ReactNode {
  const serve = useEffectEvent(() => serveOrders(bridge, openWithPdfJs));
  useEffect(() => void serve(), []);
  return null;
}
