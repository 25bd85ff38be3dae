// Worker processes inherit the time zone, so dates format identically on every machine.
process.env.TZ = 'Europe/Rome';

function createProject(platform, otherPlatform) {
  return {
    displayName: platform,
    preset: `jest-expo/${platform}`,
    roots: ['<rootDir>/src', '<rootDir>/dev'],
    testMatch: ['**/*.test.{ts,tsx}'],
    testPathIgnorePatterns: [`\\.${otherPlatform}\\.test\\.`],
    setupFiles: ['react-native-gesture-handler/jestSetup'],
    setupFilesAfterEnv: ['<rootDir>/dev/testing/mockNativeModules.ts'],
    clearMocks: true,
  };
}

module.exports = {
  projects: [createProject('ios', 'android'), createProject('android', 'ios')],
  // The first render of a test file compiles React Native's lazily loaded modules.
  testTimeout: 300_000,
};
