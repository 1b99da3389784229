const { transformSync } = require('esbuild');

/** For libraries that need no Babel plugin under Jest. Babel takes most of a minute over them. */
module.exports = {
  process: (source, sourcefile, { transformerConfig: { platform } }) =>
    transformSync(source, {
      sourcefile,
      loader: sourcefile.match(/tsx?$/)?.[0] ?? 'jsx',
      format: 'cjs',
      jsx: 'automatic',
      supported: { 'dynamic-import': false },
      define: { 'process.env.EXPO_OS': JSON.stringify(platform) },
    }),
};
