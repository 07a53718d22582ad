const { getDefaultConfig } = require('expo/metro-config');

const config = getDefaultConfig(__dirname);
// The browser's SQLite, and pdf.js's decoders, character maps and fonts.
config.resolver.assetExts.push('wasm', 'bcmap', 'pfb');

// For simulators, on which ML Kit may not run.
if (process.env.RECOGNIZER === 'fixture') {
  config.resolver.resolveRequest = (context, name, platform) => {
    if (name !== '@/platform/recognizer') return context.resolveRequest(context, name, platform);
    if (!context.dev) throw new Error('RECOGNIZER=fixture is for development. Unset it to build a release.');
    return { type: 'sourceFile', filePath: require.resolve('./dev/fixture-recognizer/index.ts') };
  };
}

module.exports = config;
