// A test's file name and directory select its project. See docs/development.md.

const EMULATOR_DIRECTORIES = ['rules', 'functions', 'sync'].map(name => `<rootDir>/test/${name}/`);
const BROWSER_DIRECTORY = '<rootDir>/test/browser/';
const DISABLE_KEEP_ALIVE = '<rootDir>/test/support/jest/disableKeepAlive.js';
const NATIVE_TEST_SUFFIX = '\\.native\\.test\\.ts$';

/** Name prefixes of the packages that ship ES modules, JSX or Flow. */
const UNTRANSPILED_PACKAGES = [
  'react-native',
  '@react-native',
  'expo',
  '@expo',
  '@react-navigation',
  'standard-navigation',
  '@shopify/flash-list',
  'nativewind',
  '@gorhom',
  'lucide-react-native',
  'gifted-charts-core',
  'react-error-boundary',
  'uuid',
  '@notifee',
  'firebase',
  '@firebase',
];

const commonOptions = {
  modulePathIgnorePatterns: ['<rootDir>/out/', '<rootDir>/.dev-data/'],
};

const nodeOptions = {
  ...commonOptions,
  testEnvironment: 'node',
  transform: {
    '\\.[jt]s$': [
      'babel-jest',
      {
        configFile: false,
        presets: ['@babel/preset-typescript'],
        plugins: ['@babel/plugin-transform-modules-commonjs'],
      },
    ],
  },
  transformIgnorePatterns: ['/node_modules/(?!uuid/)'],
};

function createPhoneProject(platform) {
  const {transform} = require(`jest-expo/${platform}/jest-preset`);
  return {
    ...commonOptions,
    displayName: platform,
    preset: `jest-expo/${platform}`,
    testMatch: ['<rootDir>/**/*.test.tsx', '<rootDir>/**/*.native.test.ts'],
    testEnvironment: '<rootDir>/test/support/jest/phoneEnvironment.js',
    resolver: '<rootDir>/test/support/jest/resolver.js',
    transform: {'\\.mjs$': transform['\\.[jt]sx?$']},
    transformIgnorePatterns: [
      `/node_modules/(?!(${UNTRANSPILED_PACKAGES.join('|')}))`,
      '/node_modules/react-native-reanimated/plugin/',
      '/node_modules/@react-native/babel-preset/',
    ],
    setupFiles: [
      'react-native-gesture-handler/jestSetup',
      '<rootDir>/test/support/jest/nativeModules.js',
    ],
    setupFilesAfterEnv: ['<rootDir>/test/support/jest/phoneSetup.js', DISABLE_KEEP_ALIVE],
  };
}

module.exports = {
  testTimeout: 180_000,
  maxWorkers: 2,
  workerIdleMemoryLimit: '1500MB',
  projects: [
    {
      ...nodeOptions,
      displayName: 'unit',
      testMatch: ['<rootDir>/**/*.test.ts'],
      testPathIgnorePatterns: [
        '/node_modules/',
        NATIVE_TEST_SUFFIX,
        BROWSER_DIRECTORY,
        ...EMULATOR_DIRECTORIES,
      ],
    },
    createPhoneProject('ios'),
    createPhoneProject('android'),
    {
      ...nodeOptions,
      displayName: 'emulator',
      testMatch: EMULATOR_DIRECTORIES.map(directory => `${directory}**/*.test.ts`),
      setupFiles: ['<rootDir>/test/support/jest/emulatorVariables.ts', DISABLE_KEEP_ALIVE],
    },
    {
      ...nodeOptions,
      displayName: 'browser',
      testMatch: [`${BROWSER_DIRECTORY}**/*.test.ts`],
      setupFiles: [DISABLE_KEEP_ALIVE],
      setupFilesAfterEnv: ['<rootDir>/test/support/jest/retryBrowserTests.js'],
    },
  ],
};
