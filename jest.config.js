const ESM_PACKAGE_PATTERN = '@svta|cookie|mediabunny|react-error-boundary';
const REACT_NATIVE_PACKAGE_PATTERN =
  'react-native|@react-native|expo|@expo|@react-navigation|standard-navigation|@legendapp|@maplibre|@dr.pogodin';

// A zone with daylight saving, so that code which confuses local time and UTC fails on every machine.
process.env.TZ = 'Europe/London';

function createReactNativeProject(displayName, platform, testMatch) {
  return {
    displayName,
    testMatch,
    preset: `jest-expo/${platform}`,
    resolver: 'react-native-worklets/jest/resolver',
    setupFilesAfterEnv: ['<rootDir>/test/setUpReactNative.ts'],
    moduleNameMapper: {
      '^lucide-react-native/icons/(.*)$': '<rootDir>/node_modules/lucide-react-native/dist/cjs/icons/$1.js',
    },
    transformIgnorePatterns: [
      `/node_modules/(?!(${REACT_NATIVE_PACKAGE_PATTERN}|${ESM_PACKAGE_PATTERN}))`,
      '/node_modules/(react-native-(reanimated|worklets)/plugin|@react-native/babel-preset)/',
    ],
  };
}

const ADAPTER_TEST_MATCH = ['<rootDir>/{src,test}/adapters/**/*.test.ts?(x)'];

module.exports = {
  // With a cold cache, the first test of a file also compiles the modules that React Native loads lazily.
  testTimeout: 180_000,
  projects: [
    {
      displayName: 'node',
      testEnvironment: 'node',
      testMatch: ['<rootDir>/{src,test,dev,server,scripts}/**/*.test.ts'],
      testPathIgnorePatterns: ['<rootDir>/(src|test)/adapters/'],
      transform: { '\\.[jt]sx?$': ['babel-jest', { caller: { name: 'metro', platform: 'web', isServer: true } }] },
      transformIgnorePatterns: [`/node_modules/(?!(${ESM_PACKAGE_PATTERN}))`, '\\.cjs$'],
    },
    {
      ...createReactNativeProject('app', 'ios', ['<rootDir>/{src,test}/**/*.test.tsx']),
      setupFilesAfterEnv: ['<rootDir>/test/setUpReactNative.ts', '<rootDir>/test/setUpApp.ts'],
      testPathIgnorePatterns: ['<rootDir>/(src|test)/adapters/'],
    },
    createReactNativeProject('adapters-ios', 'ios', ADAPTER_TEST_MATCH),
    createReactNativeProject('adapters-android', 'android', ADAPTER_TEST_MATCH),
  ],
};
