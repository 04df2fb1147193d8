// Expected figures are written as in en-US, whatever this computer's locale is.
process.env.LC_ALL = 'en_US.UTF-8';

const project = (platform) => ({
  preset: `jest-expo/${platform}`,
  testMatch: ['<rootDir>/**/*.test.tsx'],
  moduleNameMapper: { '^@/(.*)$': '<rootDir>/$1' },
  setupFiles: ['react-native-gesture-handler/jestSetup', '<rootDir>/testing/nativeModules.js'],
  // Expo's packages import ones that npm may nest under expo, where Metro also looks.
  modulePaths: ['<rootDir>/node_modules/expo/node_modules'],
  modulePathIgnorePatterns: ['<rootDir>/dist'],
});

module.exports = { projects: ['ios', 'android'].map(project), testTimeout: 120_000 };
