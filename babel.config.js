module.exports = {
  presets: ['babel-preset-expo'],
  // Metro has its own `import()`, and Jest has none.
  overrides: [
    {
      exclude: (file) => !file || file.includes('node_modules'),
      env: { test: { plugins: ['@babel/plugin-transform-dynamic-import'] } },
    },
  ],
};
