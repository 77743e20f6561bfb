const { getSentryExpoConfig } = require('@sentry/react-native/metro');
const { withInlineRequires } = require('./metro.shared');

const config = getSentryExpoConfig(__dirname, { includeWebReplay: false });
// Without `module`, @hookform/resolvers brings a second, CommonJS copy of react-hook-form.
config.resolver.resolverMainFields = ['react-native', 'browser', 'module', 'main'];

module.exports = withInlineRequires(config);
