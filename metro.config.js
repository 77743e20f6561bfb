const { getSentryExpoConfig } = require('@sentry/react-native/metro');
const { withInlineRequires } = require('./metro.shared');

module.exports = withInlineRequires(getSentryExpoConfig(__dirname, { includeWebReplay: false }));
