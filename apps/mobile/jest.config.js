const TRANSFORMED_PACKAGES = [
  'react-native',
  '@react-native',
  'expo',
  '@expo',
  'standard-navigation',
  '@shopify/flash-list',
  'lucide-react-native',
  '@iconify-icons',
  '@noble',
  'uuid',
  'd3-',
  'internmap',
  'color',
];

function createProject(platform, testMatch) {
  return {
    displayName: platform,
    preset: `jest-expo/${platform}`,
    setupFiles: ['<rootDir>/test/setup.js'],
    testMatch,
    moduleNameMapper: {
      '^@/(.*)$': '<rootDir>/src/$1',
      '^@(dev|test)/(.*)$': '<rootDir>/$1/$2',
    },
    transform: { '\\.mjs$': 'babel-jest' },
    transformIgnorePatterns: [
      `/node_modules/(?!(${TRANSFORMED_PACKAGES.join('|')}))`,
      '/node_modules/react-native-reanimated/plugin/',
      '/node_modules/@react-native/babel-preset/',
    ],
  };
}

module.exports = {
  // A cold first render transforms the whole component tree.
  testTimeout: 120_000,
  // Screens (.tsx) run under both presets; platform-independent logic (.ts) runs once.
  projects: [
    createProject('ios', ['<rootDir>/src/**/*.test.ts?(x)']),
    createProject('android', ['<rootDir>/src/**/*.test.tsx']),
  ],
};
