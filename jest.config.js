const TRANSFORMED_PACKAGES = [
  'react-native',
  '@react-native',
  'expo',
  '@expo',
  'standard-navigation',
  '@gorhom',
  '@noble',
  '@scure',
];

const sharedOptions = {
  resolver: 'react-native-worklets/jest/resolver',
  moduleNameMapper: { '^@/(.*)$': '<rootDir>/$1' },
  modulePathIgnorePatterns: ['<rootDir>/dev/package.json', '<rootDir>/dist'],
  transformIgnorePatterns: [
    `/node_modules/(?!(${TRANSFORMED_PACKAGES.join('|')}))`,
    '/node_modules/react-native-reanimated/plugin/',
    '/node_modules/@react-native/babel-preset/',
  ],
};

function createScreenProject(platform) {
  return {
    ...sharedOptions,
    displayName: platform,
    preset: `jest-expo/${platform}`,
    testMatch: ['<rootDir>/tests/screens/**/*.test.tsx'],
    setupFilesAfterEnv: ['<rootDir>/tests/support/screenSetup.tsx'],
  };
}

module.exports = {
  // The first render of a screen test transforms the whole app.
  testTimeout: 120_000,
  projects: [
    {
      ...sharedOptions,
      displayName: 'unit',
      preset: 'jest-expo/android',
      testMatch: ['<rootDir>/**/*.test.{ts,tsx}'],
      testPathIgnorePatterns: ['/node_modules/', '<rootDir>/tests/screens/'],
    },
    createScreenProject('android'),
    createScreenProject('ios'),
  ],
};
