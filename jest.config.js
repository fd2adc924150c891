const ESM_PACKAGES = ['rettime', 'until-async', '@open-draft'];

/** Returns the project that runs every test under jest-expo's preset for `platform`. */
function createProject(platform) {
  const preset = require(`jest-expo/${platform}/jest-preset`);
  const [ignorePattern, ...otherIgnorePatterns] = preset.transformIgnorePatterns;
  return {
    displayName: platform,
    preset: `jest-expo/${platform}`,
    roots: ['<rootDir>/src', '<rootDir>/app'],
    resolver: 'react-native-worklets/jest/resolver',
    setupFiles: ['<rootDir>/src/testing/nativeMocks.ts'],
    setupFilesAfterEnv: ['<rootDir>/src/testing/lifecycle.ts'],
    moduleNameMapper: {
      '^@/(.*)$': '<rootDir>/src/$1',
      '^msw/node$': '<rootDir>/node_modules/msw/lib/node/index.js',
      '^axios$': '<rootDir>/node_modules/axios/dist/node/axios.cjs',
    },
    transform: { '\\.mjs$': preset.transform['\\.[jt]sx?$'] },
    transformIgnorePatterns: [
      ignorePattern.replace('(?!(', `(?!(${ESM_PACKAGES.join('|')}|`),
      ...otherIgnorePatterns,
    ],
  };
}

module.exports = { projects: ['ios', 'android'].map(createProject), testTimeout: 120_000 };
