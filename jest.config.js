const UNTRANSPILED_PACKAGES = [
  '@expo',
  '@react-native',
  '@react-navigation',
  '@shopify/flash-list',
  'expo',
  'kdbush',
  'nativewind',
  'react-native',
  'standard-navigation',
  'supercluster',
];

function createProject(platform) {
  return {
    displayName: platform,
    preset: `jest-expo/${platform}`,
    roots: ['<rootDir>/src', '<rootDir>/dev', '<rootDir>/test'],
    testMatch: ['**/*.test.{ts,tsx}'],
    // It checks both platforms in one run.
    testPathIgnorePatterns: platform === 'ios' ? [] : ['<rootDir>/test/appConfig.test.ts'],
    resolver: 'react-native-reanimated/jest/resolver.js',
    moduleNameMapper: {
      '\\.css$': '<rootDir>/test/setup/emptyModule.js',
      '^lucide-react-native/icons/(.*)$':
        '<rootDir>/node_modules/lucide-react-native/dist/cjs/icons/$1.js',
    },
    transform: {
      '\\.[jt]sx?$': [
        'babel-jest',
        {
          configFile: require.resolve('./test/setup/babel.config.js'),
          caller: { name: 'metro', bundler: 'jest', platform },
        },
      ],
    },
    transformIgnorePatterns: [
      `/node_modules/(?!${UNTRANSPILED_PACKAGES.join('|')})`,
      '/node_modules/react-native-reanimated/plugin/',
      '/node_modules/@react-native/babel-preset/',
    ],
    setupFiles: ['react-native-gesture-handler/jestSetup', '<rootDir>/test/setup/mockLibraries.js'],
    setupFilesAfterEnv: ['<rootDir>/test/setup/resetState.ts'],
    clearMocks: true,
    // Timers fire only while a test waits, which is inside `act` and independent of the CPU's load.
    fakeTimers: { enableGlobally: true },
  };
}

module.exports = {
  projects: ['ios', 'android'].map(createProject),
  maxWorkers: '100%',
  // A worker with no open handle can need more than the default 500 ms to free its heap.
  workerGracefulExitTimeout: 5_000,
  // The first test of a run waits for Babel to compile React Native.
  testTimeout: 120_000,
};
