const { availableParallelism } = require('node:os');
const androidPreset = require('jest-expo/android/jest-preset');
const iosPreset = require('jest-expo/ios/jest-preset');

const COMMON_OPTIONS = {
  modulePathIgnorePatterns: ['<rootDir>/.runtime/', '<rootDir>/functions/dist/'],
};

const NODE_OPTIONS = {
  ...COMMON_OPTIONS,
  transform: {
    '\\.js$': ['babel-jest', { plugins: ['@babel/plugin-transform-modules-commonjs'] }],
  },
  setupFiles: ['<rootDir>/tests/support/muteFunctionLogs.js'],
  setupFilesAfterEnv: ['<rootDir>/tests/support/matchers.js'],
};

function buildPhoneOptions(platform, preset) {
  return {
    ...COMMON_OPTIONS,
    haste: preset.haste,
    moduleFileExtensions: [...preset.moduleFileExtensions, 'mjs', 'cjs', 'node'],
    moduleNameMapper: preset.moduleNameMapper,
    testEnvironment: '<rootDir>/tests/support/phone/environment.js',
    resolver: '<rootDir>/tests/support/phone/resolver.js',
    transform: {
      ...preset.transform,
      '\\.[jt]sx?$': [
        'babel-jest',
        {
          presets: ['babel-preset-expo'],
          caller: { name: 'metro', bundler: 'metro', engine: 'hermes', platform },
        },
      ],
      '\\.mjs$': ['babel-jest', { presets: ['babel-preset-expo'] }],
    },
    transformIgnorePatterns: [
      '/node_modules/(?!(@?react-native|@?expo|@react-navigation|@sentry/react-native|@shopify/flash-list|standard-navigation|@?firebase/))',
      ...preset.transformIgnorePatterns.slice(1),
      '<rootDir>/tests/support/global',
    ],
    setupFiles: [...preset.setupFiles, 'react-native-gesture-handler/jestSetup'],
    setupFilesAfterEnv: [
      ...NODE_OPTIONS.setupFilesAfterEnv,
      '<rootDir>/tests/support/phone/setup.js',
    ],
  };
}

const ANDROID_OPTIONS = buildPhoneOptions('android', androidPreset);
const IOS_OPTIONS = buildPhoneOptions('ios', iosPreset);

const BACKEND_OPTIONS = {
  globalSetup: '<rootDir>/tests/support/globalSetup.mjs',
  globalTeardown: '<rootDir>/tests/support/globalTeardown.mjs',
};

function defineProject(displayName, directoryGlob, ...optionSets) {
  return Object.assign(
    { displayName, testMatch: [`<rootDir>/${directoryGlob}/**/*.test.js`] },
    ...optionSets,
  );
}

module.exports = {
  // Each worker has its own emulators, which take about 1 GB of memory.
  maxWorkers: Math.min(availableParallelism(), 3),
  workerIdleMemoryLimit: '2GB',
  testTimeout: 90_000,
  projects: [
    defineProject('unit', '{domain,functions,backoffice}', NODE_OPTIONS),
    defineProject('source', 'tests/source', NODE_OPTIONS),
    defineProject('release', 'tests/release', NODE_OPTIONS),
    defineProject('mobile', 'mobile', ANDROID_OPTIONS),
    defineProject('rules', 'tests/rules', NODE_OPTIONS, BACKEND_OPTIONS),
    defineProject('functions', 'tests/{functions,contracts}', NODE_OPTIONS, BACKEND_OPTIONS),
    // Jest compiles the app once per project, so all rendered Android tests share one.
    defineProject('app', 'tests/{acceptance,app,routes}', ANDROID_OPTIONS, BACKEND_OPTIONS),
    defineProject('routes-ios', 'tests/routes', IOS_OPTIONS, BACKEND_OPTIONS),
    defineProject('browser', 'tests/browser', NODE_OPTIONS, BACKEND_OPTIONS, {
      globalSetup: '<rootDir>/tests/support/globalBrowserSetup.mjs',
    }),
  ],
};
