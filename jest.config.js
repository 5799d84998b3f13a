const { readdirSync } = require('node:fs');
const { join } = require('node:path');
const process = require('node:process');

process.env.TZ = process.env.TEST_TZ ?? 'America/Los_Angeles';

const standIns = readdirSync(join(__dirname, 'src/testing/stand-ins')).map(name => `<rootDir>/src/testing/stand-ins/${name}`);

function project(platform) {
  const preset = require(`jest-expo/${platform}/jest-preset`);
  return {
    preset: `jest-expo/${platform}`,
    displayName: platform,
    roots: ['<rootDir>/src', '<rootDir>/scripts'],
    testMatch: ['**/*.test.ts?(x)'],
    transform: { '\\.mjs$': preset.transform['\\.[jt]sx?$'] },
    transformIgnorePatterns: [
      '/node_modules/(?!react-native|@react-native|expo|@expo|standard-navigation|lucide-react-native|gifted-charts-core|@shopify|@gorhom)',
      '/node_modules/@react-native/babel-preset/',
      '/node_modules/react-native-(?:reanimated|worklets)/plugin/',
    ],
    moduleNameMapper: { '\\.css$': '<rootDir>/src/testing/no-styles.ts', '^@/(.*)$': '<rootDir>/src/$1' },
    setupFilesAfterEnv: [...standIns, '<rootDir>/src/testing/setup.ts'],
  };
}

module.exports = { projects: [project('ios'), project('android')], testTimeout: 120_000 };
