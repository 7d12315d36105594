const { defineConfig, globalIgnores } = require('eslint/config');
const expoConfig = require('eslint-config-expo/flat');
const simpleImportSort = require('eslint-plugin-simple-import-sort');

const TEST_FILES = ['**/__tests__/**', 'e2e/**', 'tools/reference-checks/**', 'tools/screenshots/*.capture.ts'];

/** A layer imports from its own line and the lines below. Only entry points import adapters. */
const LAYERS = [
  ['app'],
  ['components'],
  ['hooks'],
  ['services', 'stores'],
  ['repositories', 'api'],
  ['models', 'lib', 'data', 'translations'],
];

const layerZones = LAYERS.flatMap((names, index) => {
  const forbiddenNames = [...LAYERS.slice(0, index).flat(), 'adapters'];
  return names.map((name) => ({
    target: `./src/${name}`,
    from: forbiddenNames.map((forbidden) => `./src/${forbidden}`),
  }));
});

const BARREL_IMPORTS = [
  { name: 'lucide-react-native', message: 'Import lucide-react-native/icons/<name>.', allowTypeImports: true },
  { name: 'date-fns', message: 'Import date-fns/<name>.' },
];

const OVERLAY_IMPORTS = [
  {
    name: 'react-native',
    importNames: ['Alert', 'Modal'],
    message: 'It would cover the app lock: use Dialog, Sheet or Overlay.',
  },
];

const THIRD_PARTY_VIEWS = '/^(BottomSheet\\w*|FlashList|Image|Keyboard\\w+View|SafeAreaView|Svg)$/';

const MISSING_IN_HERMES = 'Hermes lacks this feature.';
const ITERATOR_HELPERS = '/^(map|filter|flatMap|reduce|forEach|some|every|find|take|drop|toArray)$/';

module.exports = defineConfig([
  globalIgnores(['**/dist', '**/.expo', '.cache', 'ios', 'android', 'test-results']),
  expoConfig,
  {
    plugins: { 'simple-import-sort': simpleImportSort },
    settings: { 'import/resolver': { typescript: true } },
    rules: {
      'simple-import-sort/imports': 'error',
      // tsc checks the names of imports, and these rules would parse every imported package again.
      'import/namespace': 'off',
      'import/no-named-as-default': 'off',
      'import/no-named-as-default-member': 'off',
    },
  },
  {
    files: ['**/*.js'],
    languageOptions: { globals: { __dirname: 'readonly', jest: 'readonly' } },
  },
  {
    files: ['**/*.{ts,tsx}'],
    rules: {
      '@typescript-eslint/consistent-type-imports': ['error', { fixStyle: 'inline-type-imports' }],
      '@typescript-eslint/no-explicit-any': 'error',
    },
  },
  {
    files: ['src/**/*.{ts,tsx}'],
    ignores: TEST_FILES,
    rules: {
      'no-console': 'error',
      'import/no-nodejs-modules': 'error',
      'import/no-restricted-paths': [
        'error',
        {
          zones: [
            ...layerZones,
            {
              target: './src/adapters',
              from: LAYERS.slice(0, 4)
                .flat()
                .map((name) => `./src/${name}`),
            },
            { target: './src', from: ['./dev', './tools', './e2e'] },
          ],
        },
      ],
      'no-restricted-imports': ['error', { paths: [...BARREL_IMPORTS, ...OVERLAY_IMPORTS] }],
      'no-restricted-globals': [
        'error',
        ...['WebAssembly', 'Temporal', 'Iterator'].map((name) => ({ name, message: MISSING_IN_HERMES })),
        ...['window', 'document', 'localStorage', 'crypto', 'Buffer', '__DEV__'].map((name) => ({
          name,
          message: 'src/ is written for the phone.',
        })),
      ],
      'no-restricted-properties': [
        'error',
        ...['toSorted', 'groupBy', 'fromAsync', 'isSubsetOf', 'symmetricDifference', 'throwIfAborted'].map(
          (property) => ({
            property,
            message: MISSING_IN_HERMES,
          }),
        ),
        ...['PluralRules', 'RelativeTimeFormat', 'ListFormat', 'Segmenter'].map((property) => ({
          object: 'Intl',
          property,
          message: MISSING_IN_HERMES,
        })),
      ],
      'no-restricted-syntax': [
        'error',
        { selector: 'Literal[regex.flags=/v/]', message: MISSING_IN_HERMES },
        {
          selector: `MemberExpression[property.name=${ITERATOR_HELPERS}][object.callee.property.name=/^(keys|values|entries|matchAll)$/][object.callee.object.name!="Object"]`,
          message: 'Hermes lacks iterator helpers: spread the iterator into an array first.',
        },
        {
          selector: `JSXOpeningElement[name.name=${THIRD_PARTY_VIEWS}] > JSXAttribute[name.name=/[cC]lassName$/]`,
          message: 'A phone drops class names on third-party components, though the preview applies them: use style.',
        },
        {
          selector: ':matches(JSXElement, JSXFragment) > JSXExpressionContainer > LogicalExpression[operator="&&"]',
          message: 'A left side of 0 or "" is text outside Text, which fails on a phone: use a conditional expression.',
        },
      ],
    },
  },
  {
    files: ['src/{services,stores,repositories,models,lib}/**/*.ts'],
    ignores: TEST_FILES,
    rules: {
      'no-restricted-imports': [
        'error',
        {
          paths: BARREL_IMPORTS,
          patterns: [{ regex: '^(react|expo)(-|$)', message: 'This layer runs under plain Node too.' }],
        },
      ],
    },
  },
]);
