const path = require('node:path');
const { getDefaultConfig } = require('expo/metro-config');
const { withInlineRequires } = require('../metro.shared');

module.exports = withInlineRequires({
  ...getDefaultConfig(__dirname),
  watchFolders: [path.dirname(__dirname)],
});
