module.exports = {
  testTimeout: 60_000,
  projects: ['ios', 'android'].map((platform) => ({
    preset: `jest-expo/${platform}`,
    testMatch: ['**/*.phone.test.tsx'],
    modulePathIgnorePatterns: ['<rootDir>/.cache'],
    // Any asset will do for a font.
    moduleNameMapper: { '\\.otf$': '<rootDir>/assets/favicon.png', '^@/(.*)$': '<rootDir>/$1' },
    setupFilesAfterEnv: ['<rootDir>/dev/jestSetup.ts'],
  })),
};
