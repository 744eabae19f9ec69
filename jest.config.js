const { availableParallelism } = require("node:os");

const { androidTestFiles } = require("./tests/phone/support/android-tests");
const { filesToRun, testFilesIn } = require("./tests/support/jest/groups");

/** Libraries that ship only as ES modules, which Jest can't load as they are. */
const ES_MODULES = "iconv-lite/dist|p-limit|p-timeout|yocto-queue";

/** The starts of the names of libraries that ship code which Node can't run as it is. */
const NEED_COMPILING = [
  "@?react-native",
  "@?expo",
  "@react-navigation",
  "standard-navigation",
  "@gorhom",
  "@shopify/flash-list",
  "@?firebase",
  ES_MODULES,
];

const ESBUILD = "<rootDir>/tests/support/jest/transform.js";
const RETRY_ON_CI = "<rootDir>/tests/support/jest/retry-on-ci.ts";
const DEMAND_INDEXES = "<rootDir>/tests/support/indexes/demand-indexes.ts";

function nodeProject(name) {
  return {
    displayName: name,
    roots: ["<rootDir>/tests"],
    testMatch: [`<rootDir>/tests/${name}/**/*.test.ts`],
    transform: { [`\\.ts$|/(${ES_MODULES})/.*\\.js$`]: ESBUILD },
    transformIgnorePatterns: [`/node_modules/(?!${ES_MODULES})`],
    moduleNameMapper: {
      "^@/(.*)$": "<rootDir>/$1",
      "^pdfmake$": "<rootDir>/tests/support/jest/pdfmake.js",
    },
  };
}

function phoneProject(platform, { files, groupCount, environment }) {
  const support = "<rootDir>/tests/phone/support";
  const babel = `${support}/babel-transform.js`;
  const caller = { name: "metro", bundler: "jest", platform };
  return {
    // Names the cache, which Jest would otherwise keep apart for each checkout.
    id: `toolhand-${platform}`,
    displayName: platform,
    preset: `jest-expo/${platform}`,
    ...filesToRun(platform, files, groupCount),
    testEnvironment: `${support}/${environment}`,
    setupFiles: [`${support}/setup-libraries.ts`, `${support}/setup-native-modules.ts`],
    setupFilesAfterEnv: [DEMAND_INDEXES, `${support}/setup-tests.ts`, RETRY_ON_CI],
    transform: {
      // The app is tested as it ships, after React Compiler. Jest can't run `import()` itself.
      [`^(?!.*/node_modules/|${__dirname}/tests/).*\\.tsx?$`]: [
        babel,
        {
          caller: { ...caller, supportsReactCompiler: true },
          plugins: ["@babel/plugin-transform-dynamic-import"],
        },
      ],
      // Firebase is plain JavaScript, and so large that Babel takes ten seconds over it.
      "/node_modules/@?firebase/.*\\.m?js$": ESBUILD,
      "\\.mjs$": [babel, { caller }],
      "\\.[jt]sx?$": [babel, { caller }],
    },
    transformIgnorePatterns: [`/node_modules/(?!${NEED_COMPILING.join("|")})`],
    // The entry that Metro takes. Jest would take the CommonJS build, whose worklets can't run.
    moduleNameMapper: { "^@gorhom/bottom-sheet$": "@gorhom/bottom-sheet/src/index.ts" },
  };
}

module.exports = {
  projects: [
    ...["rules", "dev", "s3"].map(nodeProject),
    { ...nodeProject("domain"), ...filesToRun("domain", testFilesIn("domain"), 4) },
    {
      ...nodeProject("functions"),
      ...filesToRun("functions", testFilesIn("functions"), 8),
      setupFilesAfterEnv: [DEMAND_INDEXES],
    },
    { ...nodeProject("sync"), setupFilesAfterEnv: [DEMAND_INDEXES, RETRY_ON_CI] },
    phoneProject("ios", {
      files: testFilesIn("phone"),
      groupCount: 12,
      environment: "environment.js",
    }),
    phoneProject("android", {
      files: androidTestFiles(),
      groupCount: 2,
      environment: "android-environment.js",
    }),
  ],
  testSequencer: "<rootDir>/tests/support/jest/sequencer.js",
  // The emulator runs at most six functions at once.
  maxWorkers: Math.min(availableParallelism(), 6),
  workerIdleMemoryLimit: "1.5GB",
  testTimeout: 120_000,
  // Firebase's clients keep timers and connections open after the last test.
  forceExit: true,
};
