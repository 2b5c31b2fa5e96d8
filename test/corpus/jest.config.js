const { nodeProject, phoneProject } = require('../jest-projects');

module.exports = {
  projects: [
    nodeProject('corpus', ['test/corpus/*.test.ts']),
    phoneProject('ios', ['test/corpus/*.test.tsx']),
  ],
  testTimeout: 20 * 60_000,
  maxWorkers: '75%',
};
