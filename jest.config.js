// Test rounds are booked in UTC. Worker processes inherit this variable.
process.env.TZ = 'UTC';

/** Where each test file's clock starts. Midday, so that the date cannot change while it runs. */
export const START_TIME_MS = Date.parse('2027-01-10T12:00:00.000Z');

/** Prefixes of the packages that are published as ES modules, JSX or Flow. */
const UNTRANSPILED_PACKAGES = [
  'react-native',
  '@react-native',
  'expo',
  '@expo',
  '@react-navigation',
  'standard-navigation',
  '@shopify/flash-list',
  'lucide-react-native',
];

/** Returns the Jest project that runs every app test as `platform`, "ios" or "android". */
function createProject(platform) {
  return {
    displayName: platform,
    preset: `jest-expo/${platform}`,
    testMatch: ['<rootDir>/{app,components,constants,lib,test}/**/*.test.{ts,tsx}'],
    resolver: 'react-native-worklets/jest/resolver.js',
    transform: { '\\.mjs$': 'babel-jest' },
    transformIgnorePatterns: [
      `/node_modules/(?!${UNTRANSPILED_PACKAGES.join('|')})`,
      '/node_modules/@react-native/babel-preset/',
    ],
    fakeTimers: { now: START_TIME_MS },
    setupFiles: ['react-native-gesture-handler/jestSetup.js'],
    setupFilesAfterEnv: ['<rootDir>/test/setup.ts'],
  };
}

export default {
  projects: [createProject('ios'), createProject('android')],
  // With a cold cache, the first test of a file also waits for Babel to transform React Native.
  testTimeout: 60_000,
};
