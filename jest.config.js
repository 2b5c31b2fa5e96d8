const { nodeProject, phoneProject } = require('./test/jest-projects');

module.exports = {
  testTimeout: 120_000,
  maxWorkers: 2,
  workerIdleMemoryLimit: '1500MB',
  projects: [
    nodeProject('unit', ['{app,contract,dev,engine,relay}/**/*.test.ts']),
    phoneProject('ios', ['test/acceptance/*.test.tsx', 'app/src/**/*.test.tsx']),
    phoneProject('android', ['test/acceptance/*.test.tsx']),
    {
      ...nodeProject('journeys', ['test/journeys/*.test.ts']),
      globalSetup: '<rootDir>/test/preview/export.ts',
    },
  ],
};
