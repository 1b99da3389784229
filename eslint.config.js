const { readdirSync } = require('node:fs');
const { defineConfig } = require('eslint/config');
const expo = require('eslint-config-expo/flat');

const LAYERS = ['app', 'tools', 'components', 'hooks', 'context', 'lib', 'constants'];
const SHIPPING = [...LAYERS, 'device', 'modules'];
const ENTRY = ['index.ts', 'Root.tsx'];
const TESTS = ['test/**', '**/*.test.*'];
const sourceIn = (folders) => folders.map((folder) => `${folder}/**/*.{ts,tsx}`);

const HARDWARE_PACKAGES = [
  '@infinitered/*',
  '@react-native-async-storage/*',
  ...`audio camera clipboard constants crypto device file-system haptics image-manipulator image-picker
    keep-awake linking localization location notifications sensors sharing text-extractor`
    .split(/\s+/)
    .map((name) => `expo-${name}`),
];
const throughDevice = 'Only device/ touches the phone. Use useDevice().';
const hardwareImports = { group: HARDWARE_PACKAGES, message: throughDevice };

const toolFolders = readdirSync('tools', { withFileTypes: true })
  .filter((entry) => entry.isDirectory())
  .map((entry) => entry.name);

const zones = [
  ...LAYERS.slice(1).map((layer, index) => ({
    target: layer,
    from: LAYERS.slice(0, index + 1),
    message: `Imports run one way: ${LAYERS.join(' → ')}.`,
  })),
  ...toolFolders.map((tool) => ({
    target: `tools/${tool}`,
    from: 'tools',
    except: [tool],
    message: 'A tool never imports another. Move what they share down a layer.',
  })),
  { target: [...LAYERS, 'Root.tsx'], from: ['device', 'modules'], message: throughDevice },
  { target: 'device', from: LAYERS.slice(0, -2), message: 'Adapters know only lib/ and constants/.' },
  { target: [...SHIPPING, ...ENTRY], from: ['dev', 'test'], message: 'Stand-ins never ship.' },
];

module.exports = defineConfig([
  { ignores: ['**/dist', '**/.expo', 'android', 'ios', 'dev/public', 'test-results'] },
  expo,
  {
    rules: { 'no-empty': 'error', eqeqeq: 'error' },
    // TypeScript checks what packages export; parsing them again here only costs time.
    settings: { 'import/ignore': ['node_modules'] },
  },
  { files: ['**/*.{ts,tsx}'], rules: { '@typescript-eslint/no-explicit-any': 'error' } },
  {
    files: ['**/*.{ts,tsx}'],
    ignores: TESTS,
    languageOptions: { parserOptions: { project: './tsconfig.json' } },
    rules: {
      '@typescript-eslint/no-floating-promises': 'error',
      '@typescript-eslint/consistent-type-imports': ['error', { disallowTypeAnnotations: false }],
      '@typescript-eslint/explicit-function-return-type': ['error', { allowExpressions: true }],
      'import/no-cycle': ['error', { ignoreExternal: true }],
      'import/no-restricted-paths': ['error', { zones }],
    },
  },
  {
    files: [...sourceIn(SHIPPING), ...ENTRY],
    ignores: TESTS,
    rules: {
      'no-console': 'error',
      // Syntax that the React Compiler cannot handle yet makes it skip the whole component or hook.
      'react-hooks/todo': 'error',
      'no-restricted-syntax': [
        'error',
        {
          selector: 'Identifier[name=/^(fetch|XMLHttpRequest|WebSocket|EventSource|sendBeacon)$/]',
          message: 'Pocketwright makes no network calls.',
        },
        {
          selector:
            'Identifier[name="__DEV__"], MemberExpression[object.name="process"][property.name="env"]',
          message: 'No flag picks behaviour. The entry point hands the device in.',
        },
        {
          selector: 'Literal[value=/^(#[0-9a-f]{3,8}$|rgba?\\(|hsla?\\()|\\[#/i]',
          message: 'Colours live in constants/.',
        },
        { selector: 'CatchClause > BlockStatement[body.length=0]', message: 'Handle the error.' },
      ],
    },
  },
  { files: ['constants/colours/*.ts'], rules: { 'no-restricted-syntax': 'off' } },
  {
    files: [...sourceIn(LAYERS), 'Root.tsx'],
    ignores: TESTS,
    rules: {
      'no-restricted-imports': [
        'error',
        {
          patterns: [hardwareImports],
          paths: [
            { name: 'react-native', importNames: ['AppState', 'Linking', 'Share'], message: throughDevice },
            { name: '@expo/vector-icons', message: 'The root bundles every icon family.' },
            { name: '@expo-google-fonts/space-grotesk', message: 'The root bundles every weight.' },
          ],
        },
      ],
    },
  },
  {
    // In a tool's folder, every .ts file that is not a hook is maths.
    files: ['lib/**/*.ts', 'constants/**/*.ts', 'tools/*/**/*.ts'],
    ignores: [...TESTS, 'tools/**/use*.ts'],
    rules: {
      '@typescript-eslint/no-restricted-imports': [
        'error',
        {
          patterns: [
            {
              regex: '^(react|expo|@expo|@react-native)',
              allowTypeImports: true,
              message: 'Maths imports no React or Expo.',
            },
          ],
        },
      ],
    },
  },
]);
