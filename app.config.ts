import type { ExpoConfig } from 'expo/config';

import colours from './assets/colours.json';
import english from './assets/locales/en.json';

const APP_ID = 'app.medicalexpenseclaim';

const { CFBundleDisplayName, ...permissionTexts } = english.ios;

const config: ExpoConfig = {
  name: 'Medical Expense Claim',
  slug: 'medical-expense-claim',
  scheme: 'medical-expense-claim',
  icon: './assets/icon.png',
  primaryColor: colours.accent,
  userInterfaceStyle: 'automatic',
  locales: { en: './assets/locales/en.json', ko: './assets/locales/ko.json' },
  ios: {
    bundleIdentifier: APP_ID,
    supportsTablet: true,
    infoPlist: { ...permissionTexts, CFBundleAllowMixedLocalizations: true },
  },
  android: {
    package: APP_ID,
    // The crop picker asks for it without declaring it.
    permissions: ['android.permission.CAMERA'],
    adaptiveIcon: {
      foregroundImage: './assets/adaptive-icon.png',
      monochromeImage: './assets/monochrome-icon.png',
      backgroundColor: colours.accent,
    },
  },
  web: { bundler: 'metro', output: 'single', favicon: './assets/favicon.png' },
  // The React Compiler memoises MobX observers, which then stop updating.
  experiments: { reactCompiler: false },
  plugins: [
    // The plugins listed first have the last word.
    './plugins/without-push',
    './plugins/without-internet',
    './plugins/without-ml-kit-metrics',
    './plugins/without-system-backup',
    './plugins/without-unused-permissions',
    ['expo-router', { sitemap: false }],
    ['expo-localization', { supportedLocales: ['en', 'ko'] }],
    ['expo-notifications', { icon: './assets/notification-icon.png', color: colours.accent }],
    [
      'expo-splash-screen',
      {
        image: './assets/splash-icon.png',
        imageWidth: 120,
        backgroundColor: colours.paper,
        dark: { backgroundColor: colours.ink },
      },
    ],
    [
      'expo-build-properties',
      {
        // Before Android 11 the crop picker demands access to all of the shared storage.
        android: { minSdkVersion: 30 },
        // The iOS 27 SDK requires the scene life cycle.
        ios: { enableSceneSupport: true },
      },
    ],
  ],
};

export default config;
