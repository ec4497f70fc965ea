const { availableParallelism } = require('node:os');
const ES_MODULE_PACKAGES = require('./test/screens/esModulePackages.cjs');

function buildProject(platform) {
  const preset = require(`jest-expo/${platform}/jest-preset`);
  return {
    displayName: platform,
    preset: `jest-expo/${platform}`,
    roots: ['<rootDir>/packages/app', '<rootDir>/apps/mobile', '<rootDir>/test/screens'],
    testMatch: ['**/*.test.tsx', '<rootDir>/apps/mobile/**/*.test.ts'],
    setupFilesAfterEnv: ['<rootDir>/test/screens/setUpJest.ts'],
    clearMocks: true,
    moduleNameMapper: { '^lucide-react-native/icons/': '<rootDir>/test/screens/iconStub.cjs' },
    // Each read of a global crosses Jest's sandbox, which is slow in React and in numeric loops.
    sandboxInjectedGlobals: ['Array', 'Error', 'Math', 'Number', 'Object', 'String'],
    transform: { '\\.mjs$': preset.transform['\\.[jt]sx?$'] },
    transformIgnorePatterns: preset.transformIgnorePatterns.map((pattern) =>
      pattern.replace('(.pnpm|', `(.pnpm|${ES_MODULE_PACKAGES.join('|')}|`),
    ),
  };
}

module.exports = {
  projects: ['ios', 'android'].map(buildProject),
  globalSetup: './test/screens/startServerProcess.cjs',
  globalTeardown: './test/screens/stopServerProcess.cjs',
  testTimeout: 180_000,
  maxWorkers: Math.min(4, availableParallelism()),
  workerIdleMemoryLimit: '2GB',
};
