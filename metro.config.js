const { getDefaultConfig } = require('expo/metro-config');

const { ENTRY, RECOGNIZER } = process.env;
const RECOGNIZER_ADAPTER = /src.platform.recognizer.index(\.web)?\.ts$/;

const config = getDefaultConfig(__dirname);
// The browser's SQLite, and pdf.js's decoders, character maps and fonts.
config.resolver.assetExts.push('wasm', 'bcmap', 'pfb');
// All checkouts on a machine share Metro's cache, and a DOM component is cached with its full path.
config.cacheVersion = __dirname;

const file = (path) => ({ type: 'sourceFile', filePath: require.resolve(path) });

config.resolver.resolveRequest = (context, name, platform) => {
  if (ENTRY === 'eager' && name === 'expo-router/entry') return file('./bench/eager-entry.ts');

  const resolved = context.resolveRequest(context, name, platform);
  // For simulators, on which ML Kit may not run.
  if (RECOGNIZER === 'fixture' && RECOGNIZER_ADAPTER.test(resolved.filePath)) {
    if (!context.dev) throw new Error('RECOGNIZER=fixture is for development. Unset it to build a release.');
    return file('./dev/fixture-recognizer/index.ts');
  }
  return resolved;
};

module.exports = config;
