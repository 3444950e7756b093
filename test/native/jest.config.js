module.exports = {
  rootDir: '../..',
  roots: ['<rootDir>/test/native'],
  testMatch: ['**/*.test.ts'],
  // Building both bundles with a cold cache takes minutes.
  testTimeout: 600_000,
};
