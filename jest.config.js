const { transformIgnorePatterns } = require('jest-expo/jest-preset');

const UNCOMPILED_PACKAGES = 'pretendard|@shopify/flash-list|@notifee';

function createProject(platform) {
  return {
    displayName: platform,
    preset: `jest-expo/${platform}`,
    roots: ['<rootDir>/src'],
    resolver: 'react-native-worklets/jest/resolver',
    setupFilesAfterEnv: ['<rootDir>/src/testing/setup.ts'],
    transformIgnorePatterns: transformIgnorePatterns.map((pattern) =>
      pattern.replace('(?!(', `(?!(${UNCOMPILED_PACKAGES}|`)
    ),
  };
}

module.exports = { projects: ['ios', 'android'].map(createProject), testTimeout: 300_000 };
