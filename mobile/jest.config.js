const { dirname, join } = require('node:path');

/** Name prefixes of the packages that ship ES modules, Flow or TypeScript. */
const UNTRANSPILED_PACKAGES = [
  '@?expo',
  '@?react-native',
  '@react-navigation',
  '@gorhom',
  '@shopify',
  'react-error-boundary',
  'standard-navigation',
  'toastify-react-native',
];

/** @returns {import('jest').Config} */
function createProject(platform, testMatch) {
  return {
    preset: `jest-expo/${platform}`,
    displayName: platform,
    testMatch,
    resolver: 'react-native-worklets/jest/resolver',
    setupFiles: ['react-native-gesture-handler/jestSetup'],
    setupFilesAfterEnv: ['<rootDir>/jest/setup.ts'],
    clearMocks: true,
    moduleNameMapper: {
      // The preset stubs fetch, so only the Node build of axios can reach a test server.
      '^axios$': join(dirname(require.resolve('axios/package.json')), 'dist/node/axios.cjs'),
    },
    transformIgnorePatterns: [
      `/node_modules/(?!${UNTRANSPILED_PACKAGES.join('|')})`,
      '/node_modules/react-native-reanimated/plugin/',
      '/node_modules/@react-native/babel-preset/',
    ],
  };
}

module.exports = {
  projects: [
    createProject('ios', ['<rootDir>/src/**/*.test.{ts,tsx}']),
    // Screens and pure logic have no platform branch; these directories and the app shell do.
    createProject('android', [
      '<rootDir>/src/*.test.tsx',
      '<rootDir>/src/{components,forms,hooks,navigation,services}/**/*.test.{ts,tsx}',
    ]),
  ],
  maxWorkers: '100%',
  // The first test of a file also compiles the modules that React Native loads lazily.
  testTimeout: 120_000,
};
