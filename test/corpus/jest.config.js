const { nodeProject } = require('../jest-projects');

module.exports = {
  ...nodeProject('corpus', ['test/corpus/*.test.ts']),
  testTimeout: 20 * 60_000,
  maxWorkers: '75%',
};
