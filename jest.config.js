const ES_MODULE_PACKAGES = [
  '(jest-)?react-native',
  '@react-native',
  'expo',
  '@expo',
  'standard-navigation',
  'nativewind',
  '@gluestack-ui',
  '@gorhom',
  '@shopify',
  'lucide-react-native',
  '@noble',
  '@orama',
  'flatbush',
  'flatqueue',
  'cheap-ruler',
  'pbf',
  'osm-pbf-parser-node',
  'lineclip',
  'ical.js',
  'd3-',
  'internmap',
  'kdbush',
  'geokdbush',
  'tinyqueue',
  'delaunator',
  'robust-predicates',
  '@turf',
  '@mapbox',
  '@rnmapbox',
];

const shared = {
  moduleNameMapper: { '^@/(.*)$': '<rootDir>/src/$1' },
  transformIgnorePatterns: [`/node_modules/(?!${ES_MODULE_PACKAGES.join('|')})`],
};

/** Rules, services and tools run under plain Node (.test.ts); screens run under React Native's preset (.test.tsx). */
module.exports = {
  testTimeout: 120_000,
  projects: [
    {
      ...shared,
      displayName: 'logic',
      testMatch: ['<rootDir>/{src,dev,tools,plugins}/**/__tests__/**/*.test.ts'],
      transform: {
        '\\.m?[jt]sx?$': [
          'babel-jest',
          { caller: { name: 'metro', bundler: 'metro', platform: 'ios', isServer: true } },
        ],
      },
    },
    {
      ...shared,
      displayName: 'screens',
      preset: 'jest-expo/ios',
      testMatch: ['<rootDir>/{src,dev}/**/__tests__/**/*.test.tsx'],
      resolver: 'react-native-worklets/jest/resolver.js',
      transform: { '\\.mjs$': 'babel-jest' },
      setupFilesAfterEnv: ['<rootDir>/dev/testing/setup-screens.js'],
    },
  ],
};
