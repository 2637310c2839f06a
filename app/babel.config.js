/**
 * Expo Router comes compiled by TypeScript, so over a hundred of its files each bring a helper that copies all of
 * React's exports. React itself serves as well, unless the file asks for the copy's `default`.
 */
const reactUncopied = () => ({
  visitor: {
    Program(program) {
      const uses = program.scope.getBinding('__importStar')?.referencePaths.map(({ parentPath }) => parentPath) ?? [];
      const [copy] = uses;
      if (uses.length !== 1 || copy.toString() !== '__importStar(require("react"))') return;
      const react = program.scope.getBinding(copy.parent.id?.name);
      if (!react || react.referencePaths.some(({ parent }) => parent.property?.name === 'default')) return;
      copy.replaceWith(copy.node.arguments[0]);
      for (const helper of ['__importStar', '__setModuleDefault']) program.scope.getBinding(helper)?.path.remove();
      if (!program.scope.hasBinding('__exportStar')) program.scope.getBinding('__createBinding')?.path.remove();
    },
  },
});

module.exports = {
  // On the web every import waits until it is first used, also a default one, which Metro's inline requires leave eager.
  presets: [['babel-preset-expo', { web: { lazyImports: () => true } }]],
  // Jest loads modules as CommonJS, where `import()` throws.
  env: { test: { plugins: ['dynamic-import-node'] } },
  plugins: [reactUncopied],
};
