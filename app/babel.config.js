const fs = require('node:fs');
const path = require('node:path');

const settingsFile = path.join(__dirname, '.env');

const inlineFrom = (file, options) => [
  'module:react-native-dotenv',
  {path: file, quiet: true, ...options},
  file,
];

// Gradle, Xcode and `npm run bundle` all compile through here, so none can skip the check.
function requireHttpsApi() {
  if (fs.existsSync(settingsFile)) {
    process.loadEnvFile(settingsFile);
  }
  const address = process.env.API_URL ?? '';
  if (!address.startsWith('https://') || !URL.canParse(address)) {
    throw new Error(
      `A release build needs an https API_URL in app/.env or the environment, not "${address}".`,
    );
  }
}

module.exports = api => {
  if (api.env('production')) {
    requireHttpsApi();
  }
  return {
    presets: [
      [
        'babel-preset-expo',
        // Only Expo's own CLI tells the preset that the engine is Hermes.
        {jsxImportSource: 'nativewind', unstable_transformProfile: 'hermes-stable'},
      ],
      'nativewind/babel',
    ],
    plugins: [
      inlineFrom(settingsFile, {allowlist: ['API_URL', 'SENTRY_DSN']}),
      inlineFrom(path.join(__dirname, 'expo.env'), {moduleName: '@expo-env'}),
    ],
  };
};
