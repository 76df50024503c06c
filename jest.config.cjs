const NEEDS_BABEL = [
  '(@?react-native|@?expo|@react-navigation|standard-navigation)',
  'p-limit',
  'yocto-queue',
  'geodesy',
  'uuid',
];

const APP_CODE = '^(?!.*/(node_modules|tests/phone)/).+\\.jsx?$';

module.exports = {
  testTimeout: 60000,
  // Each file leaves a copy of React Native in its worker. A worker of gigabytes takes longer to end than Jest waits.
  workerIdleMemoryLimit: '700MB',
  projects: ['ios', 'android'].map((platform) => ({
    preset: `jest-expo/${platform}`,
    testMatch: ['<rootDir>/tests/phone/**/*.test.js?(x)'],
    modulePathIgnorePatterns: ['<rootDir>/bench', '<rootDir>/.expo'],
    setupFiles: [
      'react-native-gesture-handler/jestSetup',
      '<rootDir>/tests/phone/support/native_modules.js',
      '<rootDir>/tests/phone/support/api_address.js',
    ],
    // As in a build, the app's own code goes through the React Compiler, and libraries do not.
    transform: {
      [APP_CODE]: ['babel-jest', { caller: { name: 'metro', bundler: 'jest', platform, supportsReactCompiler: true } }],
    },
    transformIgnorePatterns: [
      `/node_modules/(?!${NEEDS_BABEL.join('|')})`,
      '/node_modules/@react-native/babel-preset/',
    ],
    moduleNameMapper: {
      // Node's sockets stand in for the phone's, so that the app talks to the real server.
      '^axios$': '<rootDir>/node_modules/axios/dist/node/axios.cjs',
    },
  })),
};
