const [logicProject] = require('./jest.config').projects;

/** Checks on real data in REFERENCE_DATA_DIRECTORY. */
module.exports = {
  ...logicProject,
  displayName: 'reference data',
  testMatch: ['<rootDir>/tools/reference-checks/**/*.check.ts'],
  testTimeout: 600_000,
};
