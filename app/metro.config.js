const path = require('node:path');
const {getDefaultConfig, mergeConfig} = require('@react-native/metro-config');
const {withSentryConfig} = require('@sentry/react-native/metro');
const {withNativeWind} = require('nativewind/metro');

const repository = path.dirname(__dirname);
const defaults = getDefaultConfig(__dirname);
const serving = process.argv.includes('start');

const config = mergeConfig(defaults, {
  watchFolders: [repository],
  // Debug builds name their entry from the repository's root. Bundling must keep the app's own
  // root, or Metro would copy images to other paths than those it writes into the bundle.
  server: {unstable_serverRoot: serving ? repository : __dirname},
  resolver: {
    // Metro takes an import in RTK Query for a `require`, and would add the toolkit's CommonJS copy.
    resolveRequest: (context, name, platform) =>
      context.resolveRequest(
        name === '@reduxjs/toolkit' ? {...context, isESMImport: true} : context,
        name,
        platform,
      ),
  },
  serializer: {
    // Expo's modules count on web streams, which only Expo's own Metro settings add.
    getPolyfills: options => [
      ...defaults.serializer.getPolyfills(options),
      require.resolve('expo/virtual/streams.js'),
    ],
  },
});

module.exports = withSentryConfig(
  withNativeWind(config, {
    input: path.join(__dirname, 'src/theme/global.css'),
    configPath: path.join(__dirname, 'tailwind.config.js'),
    inlineRem: 16,
    disableTypeScriptGeneration: true,
  }),
  {includeWebReplay: false, includeWebFeedback: false, optionsFile: false},
);
