const SOURCE_PATTERN = '\\.[jt]sx?$';

const nodeProject = {
  testEnvironment: 'node',
  transform: { [SOURCE_PATTERN]: ['@swc/jest', { jsc: { target: 'es2022' } }] },
  // These packages ship as ES modules only.
  transformIgnorePatterns: ['/node_modules/(?!(@noble|@scure|jose)/)'],
};

/** Prefixes of the packages whose React Native entry point is not CommonJS. */
const UNTRANSPILED_PACKAGES = [
  '@?react-native',
  '@?expo',
  '@react-navigation',
  'standard-navigation',
  '@reduxjs',
  'react-redux',
  'immer',
  '@10play',
  '@noble',
  '@scure',
];

/** Jest runs CommonJS and cannot evaluate import(), so Babel rewrites it to require(). */
function createBabelTransform(platform) {
  const [transformer, options] = require(`jest-expo/${platform}/jest-preset`).transform[
    SOURCE_PATTERN
  ];
  return [transformer, { ...options, plugins: ['@babel/plugin-transform-dynamic-import'] }];
}

const createComponentProject = (platform) => ({
  displayName: platform,
  preset: `jest-expo/${platform}`,
  transform: { [SOURCE_PATTERN]: createBabelTransform(platform) },
  roots: ['<rootDir>/test', '<rootDir>/src'],
  testMatch: ['<rootDir>/test/component/**/*.test.ts?(x)'],
  setupFilesAfterEnv: ['<rootDir>/test/support/componentSetup.ts'],
  transformIgnorePatterns: [
    `/node_modules/(?!(${UNTRANSPILED_PACKAGES.join('|')}))`,
    '/node_modules/react-native-reanimated/plugin/',
    '/node_modules/@react-native/babel-preset/',
  ],
});

module.exports = {
  // A component test transpiles React Native's modules on first use, which is slow on a cold cache.
  testTimeout: 180_000,
  projects: [
    { ...nodeProject, displayName: 'unit', roots: ['<rootDir>/test/unit', '<rootDir>/src'] },
    createComponentProject('ios'),
    createComponentProject('android'),
    {
      ...nodeProject,
      displayName: 'emulator',
      roots: ['<rootDir>/test', '<rootDir>/src'],
      testMatch: ['<rootDir>/test/emulator/**/*.test.ts'],
      globalSetup: '<rootDir>/test/support/emulatorSetup.ts',
      globalTeardown: '<rootDir>/test/support/emulatorTeardown.ts',
    },
  ],
};
