import { useEffect } from 'react';

import { common } from '@/i18n/common';
import { useDeviceLanguage } from '@/i18n/language';

/** Names the tab, tells screen readers the language, and keeps a copy of the app for use offline. */
export function useBrowserTab(): void {
  const language = useDeviceLanguage();

  useEffect(() => {
    document.documentElement.lang = language;
    document.title = common[language].appName;
  }, [language]);

  useEffect(() => {
    // Where a browser refuses, the app still works for as long as its server runs.
    navigator.serviceWorker?.register('/service-worker.js').catch(() => {});
  }, []);
}
