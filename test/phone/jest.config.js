const { nodeProject } = require('../jest-projects');

module.exports = { ...nodeProject('phone', ['test/phone/*.test.ts']), testTimeout: 10 * 60_000 };
