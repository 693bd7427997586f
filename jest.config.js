const { transformIgnorePatterns } = require('jest-expo/jest-preset');

function createProject(platform) {
  return {
    displayName: platform,
    preset: `jest-expo/${platform}`,
    roots: ['<rootDir>/packages/mobile', '<rootDir>/dev'],
    testMatch: ['**/*.test.ts?(x)'],
    moduleNameMapper: { '^@/(.*)$': '<rootDir>/packages/mobile/src/$1' },
    setupFiles: ['<rootDir>/packages/mobile/src/testing/setupJest.ts'],
    // Adds Notifee to the preset's list of packages that Babel compiles.
    transformIgnorePatterns: transformIgnorePatterns.map((pattern) =>
      pattern.replace('(?!(', '(?!(@notifee|'),
    ),
  };
}

module.exports = {
  projects: [createProject('ios'), createProject('android')],
  // The first render in a test file loads React Native, which takes seconds on a cold cache.
  testTimeout: 60_000,
};
