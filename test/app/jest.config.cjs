const path = require('node:path');

const UNTRANSPILED = [
  'react-native',
  '@react-native',
  'expo',
  '@expo',
  '@shopify',
  '@sentry',
  'lucide',
  'standard-navigation',
];

/** The app's tests, with modules resolved and compiled as for one kind of phone. */
function project(platform) {
  const babel = [
    'babel-jest',
    { presets: ['babel-preset-expo'], caller: { name: 'metro', bundler: 'jest', platform } },
  ];
  return {
    displayName: platform,
    preset: `jest-expo/${platform}`,
    rootDir: path.resolve(__dirname, '../..'),
    roots: ['<rootDir>/test/app'],
    testMatch: ['**/*.test.ts?(x)'],
    testEnvironment: '<rootDir>/test/app/support/environment.cjs',
    resolver: 'react-native-worklets/jest/resolver.js',
    // Metro takes this from its source, where Babel can find the worklets.
    moduleNameMapper: { '^(react-native-gesture-handler)/(ReanimatedSwipeable)$': '$1/src/components/$2' },
    transform: { '\\.[jt]sx?$': babel, '\\.mjs$': babel },
    transformIgnorePatterns: [`/node_modules/(?!${UNTRANSPILED.join('|')})`, '/(plugin|babel-preset)/'],
    setupFiles: ['react-native-gesture-handler/jestSetup', '@shopify/react-native-skia/jestSetup'],
    setupFilesAfterEnv: ['<rootDir>/test/app/support/native-modules.cjs'],
  };
}

module.exports = { projects: [project('ios'), project('android')], testTimeout: 300_000, maxWorkers: 2 };
