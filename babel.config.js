module.exports = {
  presets: ['babel-preset-expo'],
  // Metro has its own `import()`, and Jest has none.
  overrides: [{ test: './src', env: { test: { plugins: ['@babel/plugin-transform-dynamic-import'] } } }],
};
