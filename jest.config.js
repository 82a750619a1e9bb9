// These packages ship ES modules or JSX, which Jest must transform.
const TRANSFORMED_PACKAGES = [
  'react-native',
  '@react-native',
  'expo',
  '@expo',
  '@react-navigation',
  '@reduxjs',
  'immer',
  'react-redux',
  'uuid',
  'd3-',
  'internmap',
  'flatbush',
  'flatqueue',
  'p-limit',
  'yocto-queue',
  '@exodus',
];

const BABEL_TRANSFORM = ['babel-jest', { presets: ['babel-preset-expo'] }];

const sharedOptions = {
  // Reading a global through the sandbox is slow, and the geometry code reads Math constantly.
  sandboxInjectedGlobals: ['Math'],
  moduleDirectories: ['node_modules', 'src'],
  modulePathIgnorePatterns: ['<rootDir>/.cache/'],
  transformIgnorePatterns: [
    `/node_modules/(?!(${TRANSFORMED_PACKAGES.join('|')}))`,
  ],
};

module.exports = {
  testTimeout: 120_000,
  // Each app test file loads all of React Native, and a worker does not release it.
  workerIdleMemoryLimit: '1.5GB',
  projects: [
    {
      ...sharedOptions,
      displayName: 'node',
      testMatch: ['**/*.test.ts'],
      transform: {
        '\\.[cm]?[jt]sx?$': BABEL_TRANSFORM,
      },
      setupFiles: ['<rootDir>/test/setUpProperties.ts'],
    },
    {
      ...sharedOptions,
      displayName: 'app',
      preset: 'jest-expo',
      testMatch: ['**/*.test.tsx'],
      transform: { '\\.mjs$': BABEL_TRANSFORM },
      resolver: 'react-native-worklets/jest/resolver.js',
      setupFilesAfterEnv: ['<rootDir>/test/setUpApp.ts'],
    },
  ],
};
