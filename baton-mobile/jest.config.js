const TRANSFORMED_PACKAGES = [
  '@?react-native',
  '@?expo',
  '@?firebase',
  '@gorhom',
  'nanoid',
  'standard-navigation',
];

/** @returns {import('jest').Config} */
function createProject(platform) {
  return {
    preset: `jest-expo/${platform}`,
    // Vitest runs the `*.test.ts` files.
    testMatch: ['<rootDir>/test/*.test.tsx'],
    setupFilesAfterEnv: ['<rootDir>/test/support/setup.ts'],
    transform: { '\\.mjs$': 'babel-jest' },
    transformIgnorePatterns: [
      `/node_modules/(?!${TRANSFORMED_PACKAGES.join('|')})`,
      // Babel's own plugins must not pass through Babel.
      '/node_modules/(react-native-(reanimated|worklets)/plugin|@react-native/babel-preset)/',
    ],
    clearMocks: true,
  };
}

module.exports = {
  projects: ['ios', 'android'].map(createProject),
  // The first test of a run also compiles the app.
  testTimeout: 90_000,
};
