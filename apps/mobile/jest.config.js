// These packages are published as ES modules, Flow or TypeScript, which Jest cannot load directly.
const TRANSFORMED_PACKAGE_PREFIXES = [
  '@react-native',
  '@react-navigation',
  '@shopify/flash-list',
  'color',
  'lucide-react-native',
  'react-native',
  'standard-navigation',
  'uuid',
];

// Tests expect dates and times in UTC. Jest's workers inherit this variable.
process.env.TZ = 'UTC';

module.exports = {
  preset: '@react-native/jest-preset',
  resolver: 'react-native-reanimated/jest/resolver',
  testMatch: ['<rootDir>/test/**/*.test.{ts,tsx}'],
  testPathIgnorePatterns: ['<rootDir>/test/e2e/'],
  // The first render in a file also transforms the lazily loaded React Native modules.
  testTimeout: 300_000,
  clearMocks: true,
  setupFiles: ['react-native-gesture-handler/jestSetup', '@shopify/flash-list/jestSetup'],
  setupFilesAfterEnv: [
    '<rootDir>/test/setup/mock-ui-libraries.js',
    '<rootDir>/test/setup/fail-on-console.js',
    '<rootDir>/test/setup/reset-clock.js',
  ],
  transform: { '\\.mjs$': 'babel-jest' },
  transformIgnorePatterns: [`node_modules/(?!${TRANSFORMED_PACKAGE_PREFIXES.join('|')})`],
};
