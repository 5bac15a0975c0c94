module.exports = {
  preset: '@react-native/jest-preset',
  resolver: 'react-native-reanimated/jest/resolver',
  setupFilesAfterEnv: ['./test/setup.ts'],
  testMatch: ['**/*.test.{ts,tsx}'],
  testTimeout: 120_000,
  transformIgnorePatterns: [
    'node_modules/(?!(react-native[^/]*|@react-native[^/]*|@react-navigation|@notifee|@sayem314|@shopify/flash-list|standard-navigation|adhan)/)',
  ],
};
