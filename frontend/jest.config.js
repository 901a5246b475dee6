// Packages that ship only ES modules or untranspiled sources.
const transformedPackages = [
  '(jest-)?react-native',
  '@react-native(-community)?',
  'expo',
  '@expo',
  '@react-navigation',
  '@gorhom',
  '@shopify/flash-list',
  '@reduxjs',
  'immer',
  'react-redux',
  'nanoid',
  'polylabel',
  'tinyqueue',
  'culori',
  'clipper2-ts',
  'standard-navigation',
  'three',
  'earcut',
];

const sharedOptions = {
  rootDir: __dirname,
  moduleNameMapper: {
    '^@/(.*)$': '<rootDir>/$1',
    '^@gorhom/bottom-sheet$': '@gorhom/bottom-sheet/src/index.ts',
    '^three$': '<rootDir>/../node_modules/three/build/three.module.js',
    '^expo-gl$': '<rootDir>/dev/testing/glStandIn.tsx',
  },
  transformIgnorePatterns: [`/node_modules/(?!(${transformedPackages.join('|')}))`],
};

function createPhoneProject(platform) {
  return {
    ...sharedOptions,
    displayName: platform,
    preset: `jest-expo/${platform}`,
    testMatch: ['**/*.test.tsx'],
    resolver: 'react-native-worklets/jest/resolver',
    setupFiles: ['react-native-gesture-handler/jestSetup'],
    setupFilesAfterEnv: ['<rootDir>/dev/testing/setUpPhoneTests.ts'],
    transform: {
      '\\.[jt]sx?$': [
        'babel-jest',
        { configFile: `${__dirname}/babel.config.js`, caller: { name: 'metro', bundler: 'metro', platform } },
      ],
    },
  };
}

module.exports = {
  // The first test of a file pays for transforming React Native when the cache is cold.
  testTimeout: 120_000,
  // The default leaves one core idle, which is half of a small CI machine.
  maxWorkers: '100%',
  projects: [
    {
      ...sharedOptions,
      displayName: 'logic',
      testEnvironment: 'node',
      testMatch: ['**/*.test.ts'],
      transform: { '\\.[jt]sx?$': ['babel-jest', { configFile: `${__dirname}/babel.config.js` }] },
    },
    createPhoneProject('ios'),
    createPhoneProject('android'),
  ],
};
