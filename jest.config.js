const PLAIN_TYPESCRIPT = {
  configFile: false,
  presets: ['@babel/preset-typescript'],
  plugins: ['@babel/plugin-transform-modules-commonjs'],
};

// Looking up a global is slow in Jest's sandbox, and the loops over samples do it all the time.
const sandboxInjectedGlobals = ['Math', 'Number', 'Float32Array', 'Float64Array', 'Infinity'];

const UNCOMPILED_PACKAGES =
  'react-native|@react-native|expo|@expo|@react-navigation|standard-navigation|@gorhom|nanoid|fourier-transform';

// What differs between Android and iOS is in these. The other tests run as Android only.
const ON_BOTH = '{launch,listening,microphone,permission,touch}';

const phone = (platform, files) => ({
  displayName: platform,
  preset: `jest-expo/${platform}`,
  testMatch: [`<rootDir>/test/phone/${files}.test.ts?(x)`],
  sandboxInjectedGlobals,
  resolver: 'react-native-worklets/jest/resolver.js',
  setupFiles: ['react-native-gesture-handler/jestSetup'],
  setupFilesAfterEnv: ['<rootDir>/test/phone/support/setup.ts'],
  transform: { '\\.[jt]sx?$': ['babel-jest', { caller: { name: 'metro', bundler: 'metro', platform } }] },
  // Metro takes these from their source too. Their compiled copies lose or garble worklets.
  moduleNameMapper: {
    '^@gorhom/bottom-sheet$': '<rootDir>/node_modules/@gorhom/bottom-sheet/src',
    '^react-native-gesture-handler/ReanimatedSwipeable$':
      '<rootDir>/node_modules/react-native-gesture-handler/src/components/ReanimatedSwipeable',
  },
  transformIgnorePatterns: [`/node_modules/(?!${UNCOMPILED_PACKAGES})`],
});

module.exports = {
  // In `npm test`, Jest may have to wait long for the browsers to leave it a core.
  testTimeout: 300_000,
  // The default leaves one of two cores idle.
  maxWorkers: '100%',
  projects: [
    {
      displayName: 'node',
      testMatch: ['<rootDir>/test/{pitch,charts,project}/**/*.test.ts'],
      sandboxInjectedGlobals,
      // The engine's loops are slow under the React Native environment, and need none of it.
      transform: { '\\.[jt]s$': ['babel-jest', PLAIN_TYPESCRIPT] },
      transformIgnorePatterns: ['/node_modules/(?!fourier-transform)'],
    },
    phone('android', '*'),
    phone('ios', ON_BOTH),
  ],
};
