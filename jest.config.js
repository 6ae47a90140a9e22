/** The screens and the phone adapters, once as each phone would load them. */
const createProjectConfig = platform => {
  const preset = require(`jest-expo/${platform}/jest-preset`);
  return {
    displayName: platform,
    preset: `jest-expo/${platform}`,
    roots: ['<rootDir>/src', '<rootDir>/test/screens', '<rootDir>/test/platform'],
    testMatch: ['**/*.test.{ts,tsx}'],
    resolver: 'react-native-worklets/jest/resolver.js',
    moduleNameMapper: {
      '^@/(.*)$': '<rootDir>/src/$1',
      // Metro resolves these to their `react-native` entries. In the `main` entries that Jest would
      // use, the Babel plugin does not recognise gesture callbacks as worklets.
      '^react-native-gesture-handler$': 'react-native-gesture-handler/src',
      '^react-native-gesture-handler/ReanimatedSwipeable$':
        'react-native-gesture-handler/src/components/ReanimatedSwipeable'
    },
    setupFiles: ['react-native-gesture-handler/jestSetup.js'],
    // exifr's sources are ES modules.
    transform: { '\\.mjs$': preset.transform['\\.[jt]sx?$'] },
    transformIgnorePatterns: preset.transformIgnorePatterns.map(pattern =>
      pattern.replace('(?!(', '(?!(exifr|')
    )
  };
};

module.exports = {
  projects: ['ios', 'android'].map(createProjectConfig),
  // With a cold cache, the first test of each file also pays for transforming the whole app.
  testTimeout: 300_000
};
