// These packages publish untransformed ES modules or JSX.
const TRANSFORMED_PACKAGES = ['(jest-)?react-native', '@react-native', '@?expo', '@react-navigation', '@reduxjs', 'immer', 'react-redux'];

const createProject = (platform) => ({
  preset: `jest-expo/${platform}`,
  resolver: 'react-native-worklets/jest/resolver.js',
  setupFilesAfterEnv: ['<rootDir>/tests/support/setupJest.js'],
  testMatch: ['<rootDir>/{src,dev,tests}/**/*.test.js'],
  testPathIgnorePatterns: ['/node_modules/', '<rootDir>/tests/e2e/'],
  transformIgnorePatterns: [`/node_modules/(?!${TRANSFORMED_PACKAGES.join('|')})`],
});

export default { projects: [createProject('ios'), createProject('android')], testTimeout: 60000 };
