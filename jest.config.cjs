const NEEDS_BABEL = [
  '(@?react-native|@?expo|@react-navigation|standard-navigation)',
  '@gorhom',
  'p-limit',
  'yocto-queue',
  'geodesy',
];

module.exports = {
  testTimeout: 60000,
  projects: ['ios', 'android'].map((platform) => ({
    preset: `jest-expo/${platform}`,
    testMatch: ['<rootDir>/tests/phone/*.test.jsx'],
    modulePathIgnorePatterns: ['<rootDir>/bench', '<rootDir>/.expo'],
    setupFiles: ['react-native-gesture-handler/jestSetup', '<rootDir>/tests/phone/support/native_modules.js'],
    transformIgnorePatterns: [
      `/node_modules/(?!${NEEDS_BABEL.join('|')})`,
      '/node_modules/@react-native/babel-preset/',
    ],
    moduleNameMapper: {
      '^@gorhom/bottom-sheet$': '<rootDir>/node_modules/@gorhom/bottom-sheet/src/index.ts',
      // Node's sockets stand in for the phone's, so that the app talks to the real server.
      '^axios$': '<rootDir>/node_modules/axios/dist/node/axios.cjs',
    },
  })),
};
