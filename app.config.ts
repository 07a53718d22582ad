import type { ExpoConfig } from 'expo/config';

const config: ExpoConfig = {
  name: 'Medical Expense Claim',
  slug: 'medical-expense-claim',
  scheme: 'medical-expense-claim',
  userInterfaceStyle: 'automatic',
  web: { bundler: 'metro', output: 'single' },
  // The React Compiler memoises MobX observers, which then stop updating.
  experiments: { reactCompiler: false },
  plugins: [['expo-router', { asyncRoutes: { web: true } }]],
};

export default config;
