import { getLocales, useLocales, type Locale } from 'expo-localization';

import type { Language, Messages } from './messages';

function languageOf(locales: readonly Locale[]): Language {
  const spoken = locales.find(({ languageCode }) => languageCode === 'ko' || languageCode === 'en');
  return spoken?.languageCode === 'ko' ? 'ko' : 'en';
}

export function deviceLanguage(): Language {
  return languageOf(getLocales());
}

export function useLanguage(): Language {
  return languageOf(useLocales());
}

/** A set of messages in the device's language. */
export function useText<Text>(messages: Messages<Text>): Text {
  return messages[useLanguage()];
}
