module.exports = {
  // On the web every import waits until it is first used, also a default one, which Metro's inline requires leave eager.
  presets: [['babel-preset-expo', { web: { lazyImports: () => true } }]],
  // Jest loads modules as CommonJS, where `import()` throws.
  env: { test: { plugins: ['dynamic-import-node'] } },
};
