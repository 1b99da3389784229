const untranspiled = [
  '(jest-)?react-native',
  '@react-native',
  'expo',
  '@expo',
  '@infinitered',
  'standard-navigation',
  'geodesy',
];

const withoutBabel = [
  'react-native-(reanimated|gesture-handler|screens|sortables|svg)/(src|lib)',
  'expo-[a-z-]+/build',
];

const shared = {
  moduleNameMapper: { '^@/(.*)$': '<rootDir>/$1' },
  modulePathIgnorePatterns: ['<rootDir>/(dev/)?dist'],
  transformIgnorePatterns: [
    `/node_modules/(?!${untranspiled.join('|')})`,
    '/react-native-reanimated/plugin/',
  ],
  setupFilesAfterEnv: ['<rootDir>/test/seed.ts'],
};

const onPlatform = (platform) => ({
  ...shared,
  displayName: platform,
  preset: `jest-expo/${platform}`,
  transform: {
    [`/node_modules/(${withoutBabel.join('|')})/.+\\.[jt]sx?$`]: [
      '<rootDir>/test/esbuild-transformer.js',
      { platform },
    ],
  },
  resolver: 'react-native-worklets/jest/resolver',
  testMatch: ['<rootDir>/{dev,device}/**/*.test.ts', '<rootDir>/**/*.test.tsx'],
});

module.exports = {
  testTimeout: 60_000,
  projects: [
    // Plain logic needs no React Native, so it runs once and starts quickly.
    {
      ...shared,
      displayName: 'logic',
      testMatch: ['<rootDir>/**/*.test.ts'],
      testPathIgnorePatterns: ['/node_modules/', '<rootDir>/(dev|device)/', '<rootDir>/test/builds/'],
    },
    { ...shared, displayName: 'builds', testMatch: ['<rootDir>/test/builds/*.test.ts'] },
    onPlatform('ios'),
    onPlatform('android'),
  ],
};
