const { readdirSync } = require('node:fs');
const path = require('node:path');

const rootDir = path.resolve(__dirname, '../..');
const fakesDirectory = path.join(rootDir, 'test/phone/fakes');

function createProject(platform) {
  return {
    displayName: platform,
    preset: '@react-native/jest-preset',
    haste: { defaultPlatform: platform, platforms: ['android', 'ios', 'native'] },
    rootDir,
    roots: ['<rootDir>/test/phone'],
    testMatch: ['**/*.jest.js'],
    setupFiles: readdirSync(fakesDirectory).map((file) => path.join(fakesDirectory, file)),
    transform: {
      '\\.(m?js|tsx?)$': ['babel-jest', { configFile: path.join(__dirname, 'babel.config.js') }],
      '\\.wav$': require.resolve('@react-native/jest-preset/jest/assetFileTransformer.js'),
    },
    // Dependencies are transformed by default, as in Metro: many ship only as ES modules.
    transformIgnorePatterns: ['/node_modules/(@babel|@testing-library|react|react-test-renderer)/'],
    fakeTimers: { enableGlobally: true },
  };
}

module.exports = { projects: ['android', 'ios'].map(createProject), testTimeout: 60_000 };
