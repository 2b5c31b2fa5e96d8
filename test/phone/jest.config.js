const { nodeProject } = require('../jest-projects');

module.exports = {
  ...nodeProject('phone', ['test/phone/*.test.ts']),
  testTimeout: 2 * 60_000,
  maxWorkers: 1,
};
