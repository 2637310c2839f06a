module.exports = {
  presets: ['babel-preset-expo'],
  // Jest loads modules as CommonJS, where `import()` throws.
  env: { test: { plugins: ['dynamic-import-node'] } },
};
