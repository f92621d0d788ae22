const { transformIgnorePatterns } = require('jest-expo/jest-preset');

const project = (platform) => ({
  displayName: platform,
  preset: `jest-expo/${platform}`,
  roots: ['<rootDir>/src'],
  resolver: 'react-native-worklets/jest/resolver.js',
  setupFiles: ['react-native-gesture-handler/jestSetup', '<rootDir>/testing/mocks.ts'],
  setupFilesAfterEnv: ['<rootDir>/testing/setup.ts'],
  // These two ship only ES modules.
  transformIgnorePatterns: transformIgnorePatterns.map((pattern) =>
    pattern.replace('(?!(', '(?!(p-limit|yocto-queue|'),
  ),
  moduleNameMapper: {
    '^@/(.*)$': '<rootDir>/src/$1',
    '^@testing$': '<rootDir>/testing/index.ts',
  },
});

module.exports = { projects: [project('ios'), project('android')], testTimeout: 60_000 };
