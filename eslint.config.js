const expoConfig = require('eslint-config-expo/flat');
const { defineConfig, globalIgnores } = require('eslint/config');

const APP_DIRECTORY = './packages/mobile';
const APP_TEST_FILES = ['**/*.test.{ts,tsx}', 'packages/mobile/src/testing/**'];

// A layer may import its own directories and those of the layers after it.
const LAYERS = [
  ['app'],
  ['src/components', 'src/hooks'],
  ['src/stores'],
  ['src/api', 'src/services'],
  ['src/domain', 'src/theme'],
];

const layerZones = LAYERS.flatMap((directories, layerIndex) =>
  LAYERS.slice(0, layerIndex)
    .flat()
    .map((upperDirectory) => ({
      target: directories.map((directory) => `${APP_DIRECTORY}/${directory}`),
      from: `${APP_DIRECTORY}/${upperDirectory}`,
      except: ['./generated'],
      message:
        'Imports point one way: routes, components and hooks, stores, api and services, domain.',
    })),
);

const testCodeZone = {
  target: './packages',
  from: ['./dev', './e2e', './bench', './scripts', `${APP_DIRECTORY}/src/testing`],
  message: 'Production code must not import stand-ins or test code.',
};

module.exports = defineConfig([
  globalIgnores([
    '**/{.expo,.venv,dist,output,playwright-report,test-results}/',
    'packages/mobile/src/api/generated/',
  ]),
  expoConfig,
  {
    files: ['**/*.{ts,tsx}'],
    settings: { 'import/resolver': { typescript: { project: 'tsconfig.json' } } },
    rules: {
      '@typescript-eslint/no-explicit-any': 'error',
      '@typescript-eslint/explicit-function-return-type': ['error', { allowExpressions: true }],
      'no-empty': 'error',
      // tsc checks these, and far faster.
      'import/namespace': 'off',
      'import/no-named-as-default-member': 'off',
    },
  },
  {
    files: ['packages/mobile/**/*.{ts,tsx}'],
    ignores: APP_TEST_FILES,
    rules: {
      'import/no-restricted-paths': ['error', { zones: [...layerZones, testCodeZone] }],
      'no-console': 'error',
      'no-restricted-globals': [
        'error',
        { name: '__DEV__', message: 'Development-only behavior belongs in dev/.' },
      ],
      'no-restricted-syntax': [
        'error',
        {
          selector: [
            "BinaryExpression[left.property.name=/^(EXPO_)?OS$/][right.value='web']",
            "SwitchStatement[discriminant.property.name='OS'] > SwitchCase[test.value='web']",
            "CallExpression[callee.object.name='Platform'] Property[key.name='web']",
          ].join(', '),
          message: 'Browser-only behavior belongs in a stand-in in dev/services.',
        },
      ],
    },
  },
  {
    files: ['packages/mobile/**/*.web.{ts,tsx}'],
    rules: {
      'no-restricted-syntax': [
        'error',
        { selector: 'Program', message: 'Browser-only modules belong in dev/services.' },
      ],
    },
  },
  {
    files: [...APP_TEST_FILES, 'e2e/**/*.spec.ts'],
    rules: { '@typescript-eslint/explicit-function-return-type': 'off' },
  },
  {
    // Playwright passes each fixture a callback named `use` and requires a destructured argument.
    files: ['e2e/**'],
    rules: { 'react-hooks/rules-of-hooks': 'off', 'no-empty-pattern': 'off' },
  },
]);
