const expo = require('jest-expo/jest-preset');

const esmOnly = [
  'color',
  'supercluster|kdbush',
  'p-limit|yocto-queue',
  'htmlparser2|domhandler|domutils|domelementtype|dom-serializer|entities',
].join('|');
const [packages, ...rest] = expo.transformIgnorePatterns;
const transformIgnorePatterns = [packages.replace('(?!(', `(?!(${esmOnly}|`), ...rest];

module.exports = {
  testTimeout: 60000,
  projects: [
    {
      // Plain Node, where fetch is real.
      displayName: 'logic',
      testMatch: ['<rootDir>/test/{portal,transit,scripts}/**/*.test.js'],
      transform: expo.transform,
      transformIgnorePatterns,
    },
    {
      displayName: 'screens',
      preset: 'jest-expo/android',
      testMatch: ['<rootDir>/test/**/*.test.js'],
      testPathIgnorePatterns: ['/test/(portal|transit|scripts)/'],
      setupFiles: ['react-native-gesture-handler/jestSetup', './test/setup.js'],
      transformIgnorePatterns,
    },
  ],
};
