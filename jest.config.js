const PACKAGES_TO_TRANSFORM = [
  '(jest-)?react-native',
  '@react-native',
  'expo',
  '@expo',
  '@gorhom',
  '@shopify/flash-list',
  'standard-navigation',
];

function createProject(platform) {
  return {
    displayName: platform,
    preset: `jest-expo/${platform}`,
    roots: ['<rootDir>/src'],
    testMatch: ['**/*.test.{ts,tsx}'],
    testEnvironment: '<rootDir>/test/jest-environment.js',
    setupFilesAfterEnv: ['<rootDir>/test/fail-on-console.ts', '<rootDir>/test/setup.ts'],
    clearMocks: true,
    transform: {
      '\\.[jt]sx?$': ['babel-jest', { caller: { name: 'metro', bundler: 'metro', platform } }],
    },
    transformIgnorePatterns: [`node_modules/(?!(${PACKAGES_TO_TRANSFORM.join('|')}))`],
    moduleNameMapper: {
      '^@/(.*)$': '<rootDir>/src/$1',
      '^@test/(.*)$': '<rootDir>/test/$1',
      '^lucide-react-native/icons/(.*)$':
        '<rootDir>/node_modules/lucide-react-native/dist/cjs/icons/$1.js',
    },
  };
}

module.exports = {
  projects: ['ios', 'android'].map(createProject),
  testTimeout: 120_000,
  // The default reserves a core for the main process, which is idle.
  maxWorkers: '100%',
};
