const { availableParallelism } = require('node:os');
const { nodeProject, phoneProject } = require('./test/jest-projects');

module.exports = {
  // With a cold cache, the first screen test also compiles React Native.
  testTimeout: 5 * 60_000,
  maxWorkers: Math.max(2, availableParallelism() - 1),
  workerIdleMemoryLimit: '1500MB',
  projects: [
    nodeProject('unit', ['{app,contract,dev,engine,relay}/**/*.test.ts', 'test/{mishaps,stored}/*.test.ts']),
    phoneProject('ios', ['test/{acceptance,stored}/*.test.tsx', 'app/src/**/*.test.tsx']),
    phoneProject('android', ['test/acceptance/*.test.tsx']),
    {
      ...nodeProject('journeys', ['test/journeys/*.test.ts']),
      globalSetup: '<rootDir>/test/preview/export.ts',
    },
  ],
};
