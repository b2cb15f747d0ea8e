const UNCOMPILED = [
  '(jest-)?react-native',
  '@react-native',
  'expo',
  '@expo',
  '@react-navigation',
  '@shopify/react-native-skia',
  'standard-navigation',
  'pbf',
  'stemmer',
  'yaml',
];

const forPlatform = (platform) => ({
  displayName: platform,
  preset: `jest-expo/${platform}`,
  resolver: 'react-native-worklets/jest/resolver.js',
  setupFiles: ['react-native-gesture-handler/jestSetup.js', '<rootDir>/__tests__/support/setup.js'],
  moduleNameMapper: { '^@/(.*)$': '<rootDir>/src/$1' },
  transform: {
    '\\.[jt]sx?$': [
      'babel-jest',
      {
        caller: { name: 'metro', bundler: 'metro', platform },
        plugins: ['@babel/plugin-transform-dynamic-import'],
      },
    ],
  },
  transformIgnorePatterns: [`node_modules/(?!${UNCOMPILED.join('|')})`],
  modulePathIgnorePatterns: ['<rootDir>/bench/', '<rootDir>/build/', '<rootDir>/dist/'],
});

module.exports = {
  testTimeout: 60_000,
  // Tests that render (.tsx) run as both platforms; the rest run once.
  projects: [
    { ...forPlatform('ios'), testMatch: ['<rootDir>/__tests__/**/*.test.{ts,tsx}'] },
    { ...forPlatform('android'), testMatch: ['<rootDir>/__tests__/**/*.test.tsx'] },
  ],
};
