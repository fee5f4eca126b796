const compiled = [
  '(jest-)?react-native',
  '@react-native',
  '@react-navigation',
  '@?expo',
  '@reduxjs',
  'immer',
  'nativewind',
  'react-redux',
  'standard-navigation',
];

module.exports = {
  testTimeout: 300_000,
  maxWorkers: 2,
  projects: ['ios', 'android'].map((platform) => ({
    preset: `jest-expo/${platform}`,
    displayName: platform,
    testMatch: ['**/*.test.ts?(x)'],
    modulePathIgnorePatterns: ['<rootDir>/.cache'],
    resolver: 'react-native-worklets/jest/resolver.js',
    setupFilesAfterEnv: ['<rootDir>/testing/setup.tsx'],
    transformIgnorePatterns: [`/node_modules/(?!${compiled.join('|')})`],
  })),
};
