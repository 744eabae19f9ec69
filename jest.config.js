function nodeProject(name) {
  return {
    displayName: name,
    roots: ["<rootDir>/tests"],
    testMatch: [`<rootDir>/tests/${name}/**/*.test.ts`],
    transform: { "\\.ts$": "<rootDir>/tests/support/transform.js" },
    moduleNameMapper: { "^@/(.*)$": "<rootDir>/$1" },
  };
}

module.exports = {
  projects: ["domain", "rules", "functions", "sync", "dev", "s3"].map(nodeProject),
  // The emulators need a share of the machine too.
  maxWorkers: 2,
  workerIdleMemoryLimit: "1.5GB",
  testTimeout: 120_000,
  // Firebase's clients keep timers and connections open after the last test.
  forceExit: true,
};
