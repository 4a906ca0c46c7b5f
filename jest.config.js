// Time-dependent tests assume this zone, which has daylight saving.
process.env.TZ = 'Europe/Berlin';

const roots = ['<rootDir>/mobile/src', '<rootDir>/dev'];
const moduleNameMapper = { '^@/(.*)$': '<rootDir>/mobile/src/$1', '^@dev/(.*)$': '<rootDir>/dev/$1' };
const esModulePackages = [
  'react-native',
  '@react-native',
  'expo',
  '@expo',
  'standard-navigation',
  'immer',
  'react-redux',
  '@reduxjs',
  'geolib',
  'timezones-ical-library',
  'rrule-temporal',
  'temporal-',
];
const transformIgnorePatterns = [
  `/node_modules/(?!(${esModulePackages.join('|')}))`,
  '/node_modules/@react-native/babel-preset/',
  '/node_modules/react-native-worklets/plugin/',
];

function createTransform(platform) {
  const caller = { name: 'metro', bundler: 'jest', platform };
  return { '\\.[jt]sx?$': ['babel-jest', { presets: ['babel-preset-expo'], caller }] };
}

function createScreenProject(platform) {
  return {
    preset: `jest-expo/${platform}`,
    displayName: platform,
    roots,
    testMatch: ['**/*.test.tsx'],
    moduleNameMapper,
    transform: createTransform(platform),
    transformIgnorePatterns,
    resolver: 'react-native-worklets/jest/resolver',
    setupFilesAfterEnv: ['<rootDir>/dev/testing/setUpScreenTests.ts'],
  };
}

module.exports = {
  testTimeout: 120_000,
  projects: [
    {
      displayName: 'logic',
      roots,
      testMatch: ['**/*.test.ts'],
      moduleNameMapper,
      transform: createTransform('ios'),
      transformIgnorePatterns,
    },
    createScreenProject('ios'),
    createScreenProject('android'),
  ],
};
