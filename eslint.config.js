const reactNativeConfig = require('@react-native/eslint-config/flat');

const TEST_FILES = ['test/**', '**/*.test.ts', '**/*.test.tsx'];

const RESTRICTED_PACKAGES = [
  {
    name: 'lucide-react-native',
    allowTypeImports: true,
    message: 'The barrel adds 2 MB to the bundle. Add the icon to src/components/icons.ts.',
  },
  {name: 'firebase/firestore', message: "Import 'firebase/firestore/lite'."},
];
const NON_V3_ZOD = {
  regex: '^zod(?!/v3$)(/|$)',
  message: "Import 'zod/v3', which is 500 kB smaller.",
};
const DEVELOPMENT_CODE = {
  regex: '^(\\.\\.?/)+(dev|test|bench|scripts)/',
  message: 'Shipped code cannot import development code. Take the dependency from AppServices.',
};
const HEALTH_STORAGE = {
  regex: '/(db|lib)/health(/|$)|^react-native-health',
  message: 'Health samples stay on the phone. Read them through a hook in src/hooks.',
};
const FRAMEWORKS = {
  regex: '^(react|expo|firebase|nativewind|@react-|@tanstack/)',
  message: 'Domain rules and models are pure. Take the value as a parameter from a hook.',
};
const DATA_PACKAGES = {
  regex: '^(firebase/|@react-native-async-storage/)',
  allowTypeImports: true,
  message: 'Reach Firebase and storage through a hook in src/hooks.',
};

/** Returns a pattern that matches relative imports of the given directories of src/. */
function restrictLayers(layers, message, {allowTypeImports = false} = {}) {
  return {regex: `^(\\.\\./)+(src/)?(${layers.join('|')})/`, message, allowTypeImports};
}

function restrictImports(files, patterns) {
  return {
    files,
    ignores: TEST_FILES,
    rules: {
      '@typescript-eslint/no-restricted-imports': [
        'error',
        {paths: RESTRICTED_PACKAGES, patterns: [NON_V3_ZOD, DEVELOPMENT_CODE, ...patterns]},
      ],
    },
  };
}

const VIEW_LAYERS = ['screens', 'components', 'navigation'];
const DATA_LAYERS = ['db', 'sync', 'api'];
const REACT_LAYERS = [...VIEW_LAYERS, 'hooks', 'contexts'];
const DEVICE_LAYERS = [...REACT_LAYERS, ...DATA_LAYERS, 'lib', 'themes', 'i18n', 'assets'];

const DATA_FROM_VIEWS = restrictLayers(DATA_LAYERS, 'Use a hook from src/hooks.', {
  allowTypeImports: true,
});
const REACT_FROM_DATA = restrictLayers(REACT_LAYERS, 'Take the value as a parameter from a hook.');

const layerRules = [
  restrictImports(['src/**/*.{ts,tsx}'], []),
  restrictImports(['src/screens/**/*.{ts,tsx}'], [DATA_FROM_VIEWS, DATA_PACKAGES]),
  restrictImports(
    ['src/components/**/*.{ts,tsx}'],
    [
      DATA_FROM_VIEWS,
      DATA_PACKAGES,
      restrictLayers(['screens'], 'Move the shared part to src/components.'),
    ],
  ),
  restrictImports(
    ['src/hooks/**/*.{ts,tsx}'],
    [restrictLayers(['screens'], 'Move the shared logic to src/hooks or src/domain.')],
  ),
  restrictImports(['src/{db,lib}/**/*.{ts,tsx}'], [REACT_FROM_DATA]),
  restrictImports(['src/{sync,api}/**/*.ts'], [REACT_FROM_DATA, HEALTH_STORAGE]),
  restrictImports(
    ['src/domain/**/*.ts'],
    [FRAMEWORKS, restrictLayers(DEVICE_LAYERS, 'Take the value as a parameter.')],
  ),
  restrictImports(
    ['src/models/**/*.ts'],
    [
      FRAMEWORKS,
      restrictLayers([...DEVICE_LAYERS, 'domain'], 'Move the shared value to src/models.'),
    ],
  ),
  restrictImports(
    ['functions/src/**/*.ts'],
    [
      HEALTH_STORAGE,
      {
        regex: '/src/(?!domain/|models/)',
        message: 'Functions share only src/domain and src/models with the app.',
      },
    ],
  ),
];

const MISSING_INTL_MEMBERS = [
  'PluralRules',
  'RelativeTimeFormat',
  'ListFormat',
  'DisplayNames',
  'Locale',
  'Segmenter',
];

/** Node and Chromium have these, so only lint finds a use that would throw on a phone. */
const hermesRules = {
  files: ['src/**/*.{ts,tsx}'],
  ignores: TEST_FILES,
  rules: {
    'no-restricted-globals': [
      'error',
      ...['FinalizationRegistry', 'Temporal', 'Iterator', 'Buffer', 'document', 'localStorage'].map(
        name => ({name, message: 'It does not exist on a phone.'}),
      ),
    ],
    'no-restricted-properties': [
      'error',
      {property: 'toSorted', message: 'Hermes lacks it. Use [...items].sort().'},
      {object: 'Object', property: 'groupBy', message: 'Hermes lacks it. Fill a Map in a loop.'},
      {object: 'Map', property: 'groupBy', message: 'Hermes lacks it. Fill a Map in a loop.'},
      {object: 'Array', property: 'fromAsync', message: 'Hermes lacks it. Use Promise.all.'},
      {object: 'AbortSignal', property: 'any', message: 'React Native lacks it.'},
      ...MISSING_INTL_MEMBERS.map(property => ({
        object: 'Intl',
        property,
        message: 'Hermes lacks it. Use a formatter from src/i18n.',
      })),
    ],
    'no-restricted-syntax': [
      'error',
      {
        selector:
          'MemberExpression[property.name=/^(map|filter|flatMap|reduce|find|some|every|forEach|take|drop|toArray)$/] > CallExpression.object[arguments.length=0][callee.property.name=/^(keys|values|entries)$/]',
        message: 'Hermes lacks iterator helpers. Spread the iterator into an array first.',
      },
      {
        selector: "BinaryExpression[left.property.name='OS'][right.value='web']",
        message: 'Hand the browser a stand-in through AppServices.',
      },
      {
        selector: "Identifier[name='__DEV__']",
        message: 'Put development behaviour in a dev/ entry.',
      },
    ],
  },
};

module.exports = [
  {
    ignores: [
      'out/',
      '.dev-data/',
      '.expo/',
      'functions/lib/',
      'dev/functions/lib/',
      'ios/',
      'android/',
    ],
  },
  ...reactNativeConfig,
  {
    languageOptions: {globals: {__dirname: 'readonly'}},
    rules: {
      // Themed and animated values cannot be expressed as class names.
      'react-native/no-inline-styles': 'off',
      'no-void': ['error', {allowAsStatement: true}],
    },
  },
  {
    files: ['test/**/*.js'],
    languageOptions: {globals: {jest: 'readonly', Request: 'readonly', Response: 'readonly'}},
  },
  {
    files: ['**/*.{ts,tsx}'],
    ignores: TEST_FILES,
    rules: {
      '@typescript-eslint/explicit-function-return-type': ['error', {allowExpressions: true}],
      '@typescript-eslint/no-explicit-any': 'error',
    },
  },
  ...layerRules,
  hermesRules,
  {
    files: ['src/**/*.web.*'],
    rules: {
      'no-restricted-syntax': [
        'error',
        {selector: 'Program', message: 'Hand the browser a stand-in through AppServices.'},
      ],
    },
  },
];
