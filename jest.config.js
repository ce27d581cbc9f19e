const { transformIgnorePatterns } = require('jest-expo/jest-preset');

const untranspiled = 'immer|@reduxjs|react-redux|cheap-ruler';
const shared = {
  transformIgnorePatterns: transformIgnorePatterns.map((pattern) =>
    pattern.replace('(?!(', `(?!(${untranspiled}|`),
  ),
};

const phone = (platform) => ({
  ...shared,
  displayName: platform,
  preset: `jest-expo/${platform}`,
  testMatch: ['<rootDir>/test/{unit,screens}/**/*.test.{ts,tsx}'],
  setupFilesAfterEnv: ['<rootDir>/test/support/setup.ts'],
});

module.exports = { projects: [phone('ios'), phone('android')], testTimeout: 60_000 };
