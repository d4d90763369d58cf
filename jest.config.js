module.exports = {
  projects: [
    {
      displayName: 'node',
      testMatch: ['<rootDir>/test/{pitch,project}/**/*.test.ts'],
      // The engine's loops are slow under the React Native environment, and need none of it.
      transform: { '\\.[jt]s$': ['babel-jest', { configFile: false, presets: ['@babel/preset-typescript'], plugins: ['@babel/plugin-transform-modules-commonjs'] }] },
    },
  ],
};
