const fs = require('node:fs');
const path = require('node:path');

const foldersIn = folder => {
  const full = path.join(__dirname, folder);
  return fs.existsSync(full) ? fs.readdirSync(full) : [];
};
const under = (folder, names) => names.map(name => `${folder}/${name}`);
const forbid = (target, from, message) => ({target, from, message});

/** Each layer may import only from its own and those after it. */
const oneWay = (folder, layers) =>
  layers
    .slice(1)
    .map((layer, above) =>
      forbid(
        under(folder, layer),
        under(folder, layers.slice(0, above + 1).flat()),
        `Imports run one way: ${layers.map(names => names.join(', ')).join(' → ')}.`,
      ),
    );

const shipped = ['app/src', 'app/desk', 'app/index.js', 'server/src', 'contract/src'];
const appLayers = ['navigation', 'screens', 'hooks', 'sync', 'features', 'services', 'device'];
const serverLayers = [
  ['approvals', 'imports', 'deletions'],
  ['orders', 'claims', 'scans', 'users'],
  ['ledger'],
  ['commission', 'points'],
  ['notifications', 'audit', 'media'],
];

const zones = [
  forbid('app', 'server', 'Share it through the contract.'),
  forbid('server', 'app', 'Share it through the contract.'),
  forbid('contract', ['app', 'server'], 'The contract stands alone.'),
  forbid(shipped, ['dev', 'test', 'bench', 'app/test', 'server/test'], 'Hand it in from an entry.'),
  ...oneWay(
    'app/src',
    appLayers.map(layer => [layer]),
  ),
  forbid(
    under('app/src', ['components', 'context', 'theme', 'i18n', 'utils']),
    under('app/src', appLayers.slice(0, -1)),
    'The shared kit knows no store and no screen.',
  ),
  ...foldersIn('app/src/screens').map(area => ({
    ...forbid(`app/src/screens/${area}`, 'app/src/screens', 'Screen areas stand apart.'),
    except: [area],
  })),
  ...oneWay('server/src/modules', serverLayers),
  forbid(
    under('server/src', ['platform', 'database']),
    'server/src/modules',
    'The platform imports no module.',
  ),
];

const restrictImports = (group, message) => ({
  'no-restricted-imports': ['error', {patterns: [{group, message}]}],
});

module.exports = {
  root: true,
  extends: ['eslint:recommended', '@react-native'],
  plugins: ['import'],
  env: {node: true, es2022: true},
  ignorePatterns: ['dist/', 'test-results/', 'app/android/', 'app/ios/'],
  settings: {'import/resolver': {node: {extensions: ['.js', '.ts', '.tsx']}}, jest: {version: 29}},
  rules: {
    'import/no-duplicates': 'error',
    'import/no-restricted-paths': ['error', {basePath: __dirname, zones}],
    'no-void': ['error', {allowAsStatement: true}],
  },
  overrides: [
    {
      files: ['*.js', '*.cjs', '*.mjs', '*.ts', '*.mts', '*.tsx'],
      parser: '@typescript-eslint/parser',
      rules: {'ft-flow/define-flow-type': 'off', 'ft-flow/use-flow-type': 'off'},
    },
    {
      files: ['*.ts', '*.mts', '*.tsx'],
      extends: ['plugin:@typescript-eslint/recommended'],
      rules: {
        '@typescript-eslint/no-non-null-assertion': 'error',
        '@typescript-eslint/no-unused-vars': [
          'error',
          {argsIgnorePattern: '^_', ignoreRestSiblings: true},
        ],
      },
    },
    {
      files: ['app/src/**', 'app/desk/**'],
      excludedFiles: ['app/src/device/phone/**'],
      rules: restrictImports(
        [
          'react-native-vision-camera*',
          'react-native-image-picker',
          'react-native-compressor',
          'react-native-keychain',
          'expo-contacts',
          'expo-file-system',
          '@react-native-community/datetimepicker',
          '@sentry/*',
        ],
        'Reach it through the Device.',
      ),
    },
    {
      files: ['server/src/modules/**/*.controller.ts'],
      rules: restrictImports(['*.queries.ts', 'drizzle-orm', '**/schema/*'], 'Call a service.'),
    },
    {
      files: ['server/src/modules/**/*.service.ts'],
      rules: restrictImports(['*.controller.ts', 'drizzle-orm'], 'SQL belongs in a queries file.'),
    },
    {
      files: ['server/src/modules/**/*.queries.ts'],
      rules: restrictImports(
        ['*.controller.ts', '*.service.ts'],
        'Queries know only the database.',
      ),
    },
  ],
};
