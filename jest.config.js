/** The screens and the phone adapters, once as each phone would load them. */
const project = platform => {
  const preset = require(`jest-expo/${platform}/jest-preset`);
  return {
    displayName: platform,
    preset: `jest-expo/${platform}`,
    roots: ['<rootDir>/src', '<rootDir>/test/screens', '<rootDir>/test/platform'],
    testMatch: ['**/*.test.{ts,tsx}'],
    resolver: 'react-native-worklets/jest/resolver.js',
    moduleNameMapper: { '^@/(.*)$': '<rootDir>/src/$1' },
    setupFiles: ['react-native-gesture-handler/jestSetup.js'],
    // exifr's sources are ES modules.
    transform: { '\\.mjs$': preset.transform['\\.[jt]sx?$'] },
    transformIgnorePatterns: preset.transformIgnorePatterns.map(pattern =>
      pattern.replace('(?!(', '(?!(exifr|')
    )
  };
};

module.exports = { projects: ['ios', 'android'].map(project), testTimeout: 120_000 };
