const { readdirSync } = require('node:fs');
const { join } = require('node:path');

/** Packages that ship only ES modules, which Jest has to transform. */
const ESM = '@shopify|mobx|arktype|arkregex|@ark|@noble|image-meta|p-limit|yocto-queue|@rn-primitives';

const alias = { '^@/(.*)$': '<rootDir>/src/$1' };
const PURE = ['src/domain', 'src/platform/recognizer/browser', 'dev', 'plugins', 'scripts', 'bench'].map(
  (folder) => `<rootDir>/${folder}/`,
);

const nativeFakes = readdirSync(join(__dirname, 'test/native'))
  .filter((name) => name.includes('.fake.'))
  .map((name) => `<rootDir>/test/native/${name}`);

function phone(os) {
  const { watchPlugins, ...preset } = require(`jest-expo/${os}/jest-preset`);
  return {
    ...preset,
    displayName: os,
    roots: ['<rootDir>/src', '<rootDir>/test'],
    testMatch: ['**/*.test.{ts,tsx}'],
    testPathIgnorePatterns: PURE,
    testEnvironment: '<rootDir>/test/support/environment.js',
    resolver: '<rootDir>/test/support/resolver.js',
    moduleNameMapper: {
      ...preset.moduleNameMapper,
      ...alias,
      '^lucide-react-native/icons/(.*)$': '<rootDir>/node_modules/lucide-react-native/dist/cjs/icons/$1.js',
    },
    transform: { ...preset.transform, '\\.mjs$': 'babel-jest' },
    setupFiles: [
      ...preset.setupFiles,
      'react-native-gesture-handler/jestSetup',
      '@shopify/react-native-skia/jestSetup.js',
    ],
    setupFilesAfterEnv: nativeFakes,
    transformIgnorePatterns: preset.transformIgnorePatterns.map((rule) =>
      rule.replace('(?!(', `(?!(${ESM}|`),
    ),
  };
}

const pure = {
  displayName: 'pure',
  // Looking up a global through Jest's sandbox makes loops over pixels many times slower.
  sandboxInjectedGlobals: ['Math'],
  testMatch: PURE.map((folder) => `${folder}**/*.test.ts`),
  modulePathIgnorePatterns: ['<rootDir>/(dist|.cache)/'],
  moduleNameMapper: alias,
  transform: { '\\.m?[jt]sx?$': 'babel-jest' },
  transformIgnorePatterns: [`/node_modules/(?!(${ESM}|expo/virtual))`],
};

module.exports = { projects: [pure, phone('ios'), phone('android')], testTimeout: 120_000 };
