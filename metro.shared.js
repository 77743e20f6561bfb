const nonInlinedRequires = [
  // Metro's own list, which this one replaces.
  ...['react', 'react/jsx-dev-runtime', 'react/jsx-runtime', 'react-native'],
  // Inlined, some of its imports resolve to its CommonJS build, and it is bundled twice.
  '@sentry/core',
];

/** A module runs when it is first used, not at launch. */
exports.withInlineRequires = (config) => ({
  ...config,
  transformer: {
    ...config.transformer,
    getTransformOptions: async () => ({
      transform: { experimentalImportSupport: true, inlineRequires: true, nonInlinedRequires },
    }),
  },
});
