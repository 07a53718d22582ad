import { getLocales, useLocales, type Locale } from 'expo-localization';
import { createContext, use } from 'react';

import type { Language, Messages } from './messages';

function languageOf(locales: readonly Locale[]): Language {
  const spoken = locales.find(({ languageCode }) => languageCode === 'ko' || languageCode === 'en');
  return spoken?.languageCode === 'ko' ? 'ko' : 'en';
}

export function deviceLanguage(): Language {
  return languageOf(getLocales());
}

export function useDeviceLanguage(): Language {
  return languageOf(useLocales());
}

/** Asking the system is a native call, so the app's root asks once for every text on the screen. */
export const LanguageContext = createContext<Language>('en');

/** A set of messages in the device's language. */
export function useText<Text>(messages: Messages<Text>): Text {
  return messages[use(LanguageContext)];
}
