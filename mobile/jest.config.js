const UNTRANSPILED_PACKAGES = [
  'react-native',
  '@react-native',
  'expo',
  '@expo',
  '@react-navigation',
  'standard-navigation',
  '@gorhom',
  '@reduxjs',
  'immer',
  'react-redux',
  'color',
];

const PROJECT_OPTIONS = {
  resolver: 'react-native-worklets/jest/resolver',
  // The entry that Metro uses. A worklet in the CommonJS build captures all of react-native.
  moduleNameMapper: { '^@gorhom/bottom-sheet$': '@gorhom/bottom-sheet/src' },
  setupFiles: ['react-native-gesture-handler/jestSetup', '<rootDir>/test/setup.js'],
  transformIgnorePatterns: [
    `/node_modules/(?!(${UNTRANSPILED_PACKAGES.join('|')}))`,
    '/node_modules/react-native-reanimated/plugin/',
    '/node_modules/@react-native/babel-preset/',
  ],
};

/** Like Metro, and unlike the preset, this runs React Compiler on the app's own files. */
function createProject(platform) {
  const caller = { name: 'metro', bundler: 'jest', platform, supportsReactCompiler: true };
  return {
    ...PROJECT_OPTIONS,
    preset: `jest-expo/${platform}`,
    transform: { '/mobile/app/.+\\.tsx?$': ['babel-jest', { caller }] },
  };
}

module.exports = {
  projects: [
    createProject('ios'),
    { ...createProject('android'), testMatch: ['<rootDir>/screens.test.tsx'] },
  ],
  // React Native loads its components on first use, so a test can include their transpilation.
  testTimeout: 120_000,
};
