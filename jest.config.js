const ADAPTER_TESTS = '<rootDir>/src/devices/';
const BROWSER_TESTS = '<rootDir>/test/browser/';
const NATIVE_TESTS = '<rootDir>/test/native/';

function phoneProject(platform) {
  return {
    displayName: platform,
    preset: `jest-expo/${platform}`,
    testMatch: ['**/*.test.tsx', `${ADAPTER_TESTS}**/*.test.ts`],
    resolver: 'react-native-worklets/jest/resolver',
    // Its source, which is what Metro bundles: Babel finds no worklets in the compiled copy.
    moduleNameMapper: {
      '^react-native-gesture-handler$': 'react-native-gesture-handler/src',
      '^react-native-gesture-handler/ReanimatedSwipeable$':
        'react-native-gesture-handler/src/components/ReanimatedSwipeable',
    },
    setupFiles: ['react-native-gesture-handler/jestSetup'],
    setupFilesAfterEnv: ['<rootDir>/test/setup/phone.ts'],
  };
}

module.exports = {
  // A cold Babel cache costs the first screen test about a minute.
  testTimeout: 180_000,
  // A worker would grow to gigabytes, and then take longer to exit than Jest waits.
  workerIdleMemoryLimit: '500MB',
  projects: [
    {
      displayName: 'node',
      // Looking Math up through Jest's sandbox triples the time of the distance tests.
      sandboxInjectedGlobals: ['Math'],
      testMatch: ['**/*.test.ts'],
      testPathIgnorePatterns: ['/node_modules/', ADAPTER_TESTS, BROWSER_TESTS, NATIVE_TESTS],
    },
    phoneProject('ios'),
    phoneProject('android'),
    { displayName: 'browser', testMatch: [`${BROWSER_TESTS}*.test.ts`] },
  ],
};
