import { resolve } from 'node:path';

jest.mock('expo/metro-config', () => ({ getDefaultConfig: () => ({ resolver: { assetExts: [] } }) }));

const ADAPTER = resolve('src/platform/recognizer/index.ts');

/** The file that the bundler takes for the import in src/platform/index.ts. */
function recognizerFor(setting, { dev }) {
  jest.resetModules();
  process.env.RECOGNIZER = setting;
  const context = { dev, resolveRequest: () => ({ type: 'sourceFile', filePath: ADAPTER }) };
  return jest.requireActual('../../metro.config').resolver.resolveRequest(context, './recognizer', 'ios')
    .filePath;
}

test('the fixture recognizer is bundled only when asked for, and never into a release', () => {
  expect(recognizerFor('', { dev: true })).toBe(ADAPTER);
  expect(recognizerFor('fixture', { dev: true })).toBe(require.resolve('./index'));
  expect(() => recognizerFor('fixture', { dev: false })).toThrow('for development');
});
