const standIn = (name) => `<rootDir>/test/standIns/${name}`;

/** Packages that ship only as ES modules or as source. */
const NEEDS_BABEL = [
  '(jest-)?react-native[^/]*',
  '@react-native[^/]*',
  '@react-navigation',
  '@dr.pogodin',
  'image-dimensions',
  '@reduxjs',
  '@scure',
  '@noble',
  'immer',
  'lucide-react-native',
  'react-redux',
];

const phone = (platform, tests) => ({
  displayName: platform,
  haste: { defaultPlatform: platform, platforms: [platform, 'native'] },
  preset: '@react-native/jest-preset',
  resolver: 'react-native-reanimated/jest/resolver',
  testMatch: [`<rootDir>/test/**/${tests}`],
  transform: { '\\.mjs$': 'babel-jest' },
  transformIgnorePatterns: [`node_modules/(?!(${NEEDS_BABEL.join('|')})/)`],
  setupFiles: ['react-native-gesture-handler/jestSetup', '<rootDir>/test/support/nativeModules.ts'],
  // Only native code is replaced. The app's own phone adapters run as they are.
  moduleNameMapper: {
    '^node:sqlite$': standIn('nodeSqlite'),
    '^@op-engineering/op-sqlite$': standIn('opSqlite'),
    '^@dr.pogodin/react-native-fs$': standIn('fileSystem'),
    '^react-native-biometrics$': standIn('biometrics'),
    '^react-native-keychain$': standIn('keychain'),
    '^react-native-notify-kit$': standIn('notifyKit'),
  },
});

module.exports = {
  testTimeout: 120_000,
  // Screens are rendered as both platforms, and everything else is tested once.
  projects: [phone('android', '*.test.{ts,tsx}'), phone('ios', '*.test.tsx')],
};
