/** A module runs when it is first used, not at launch. */
exports.withInlineRequires = (config) => ({
  ...config,
  transformer: {
    ...config.transformer,
    getTransformOptions: async () => ({
      transform: { experimentalImportSupport: true, inlineRequires: true },
    }),
  },
});
