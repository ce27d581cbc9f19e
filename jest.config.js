const { transformIgnorePatterns } = require('jest-expo/jest-preset');

// UTC would hide errors in conversions between local dates and instants.
process.env.TZ = 'Asia/Tokyo';

const untranspiled = 'immer|@reduxjs|react-redux|cheap-ruler';
const shared = {
  transformIgnorePatterns: transformIgnorePatterns.map((pattern) =>
    pattern.replace('(?!(', `(?!(${untranspiled}|`),
  ),
};

const createPlatformProject = (platform) => ({
  ...shared,
  displayName: platform,
  preset: `jest-expo/${platform}`,
  testMatch: ['<rootDir>/test/{unit,screens}/**/*.test.{ts,tsx}'],
  setupFilesAfterEnv: ['<rootDir>/test/support/setup.ts', '<rootDir>/test/support/nativeMocks.ts'],
});

const buildProject = { displayName: 'build', testMatch: ['<rootDir>/test/build/*.test.ts'] };

module.exports = {
  projects: [createPlatformProject('ios'), createPlatformProject('android'), buildProject],
  // With a cold cache, the first render also transpiles most of React Native.
  testTimeout: 240_000,
};
