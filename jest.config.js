const sharedProjectConfig = {
  resolver: 'react-native-worklets/jest/resolver.js',
  roots: ['<rootDir>/src', '<rootDir>/test'],
  setupFilesAfterEnv: ['<rootDir>/test/support/setup.ts'],
  moduleNameMapper: {
    '^@/(.*)$': '<rootDir>/src/$1',
    '^@assets/(.*)$': '<rootDir>/assets/$1',
    '^@test/(.*)$': '<rootDir>/test/$1',
    // The entry that Metro bundles. Jest reads `main`, which was built with the old JSX transform.
    '^react-native-draggable-flatlist$': 'react-native-draggable-flatlist/src',
  },
  transformIgnorePatterns: [
    '/node_modules/(?!(react-native|@react-native|expo|@expo|@bugsnag|standard-navigation))',
    '/node_modules/@react-native/babel-preset/',
  ],
};

module.exports = {
  // The first screen test of a worker also transforms every route.
  testTimeout: 360_000,
  maxWorkers: '100%',
  workerIdleMemoryLimit: '1500MB',
  projects: [
    {
      ...sharedProjectConfig,
      preset: 'jest-expo/ios',
      testMatch: ['<rootDir>/test/**/*.test.{ts,tsx}'],
      testPathIgnorePatterns: ['\\.android\\.test\\.'],
    },
    {
      ...sharedProjectConfig,
      preset: 'jest-expo/android',
      testMatch: ['<rootDir>/test/**/*.{native,android}.test.{ts,tsx}'],
    },
  ],
};
