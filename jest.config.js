const TRANSFORMED_PACKAGES = [
  '(jest-)?react-native[^/]*',
  '@react-native[^/]*',
  '@react-navigation',
  '@shopify/flash-list',
  'standard-navigation',
  'uuid',
  'htmlparser2',
  'dom[^/]*',
  'entities',
];

/** Runs the app's tests with `Platform.OS` and the platform file extensions of `platform`. */
function createAppProject(platform) {
  return {
    displayName: platform,
    preset: 'react-native',
    haste: { defaultPlatform: platform, platforms: ['android', 'ios', 'native'] },
    roots: ['<rootDir>/src'],
    setupFiles: ['<rootDir>/test/setupLibraries.js'],
    setupFilesAfterEnv: ['<rootDir>/test/setupTests.ts'],
    transformIgnorePatterns: [`node_modules/(?!(${TRANSFORMED_PACKAGES.join('|')})/)`],
    fakeTimers: { enableGlobally: true, now: Date.parse('2027-01-10T09:41:00+01:00') },
  };
}

// West of Greenwich, where a date that is wrongly parsed as UTC falls on the previous day.
process.env.TZ = 'America/Chicago';

module.exports = {
  testTimeout: 60_000,
  projects: [
    createAppProject('android'),
    createAppProject('ios'),
    {
      displayName: 'tools',
      testEnvironment: 'node',
      testMatch: ['<rootDir>/{dev,backoffice/src,test/native}/**/*.test.ts'],
    },
  ],
};
