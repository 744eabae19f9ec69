/** Libraries that ship only as ES modules, which Jest can't load as they are. */
const ES_MODULES = "iconv-lite/dist|p-limit|p-timeout|yocto-queue";

/** The starts of the names of libraries that ship code which Node can't run as it is. */
const NEED_BABEL = [
  "@?react-native",
  "@?expo",
  "@react-navigation",
  "standard-navigation",
  "@shopify/flash-list",
  "@?firebase",
  ES_MODULES,
];

const RETRY_ON_CI = "<rootDir>/tests/support/retry-on-ci.ts";

function nodeProject(name) {
  return {
    displayName: name,
    roots: ["<rootDir>/tests"],
    testMatch: [`<rootDir>/tests/${name}/**/*.test.ts`],
    transform: { [`\\.ts$|/(${ES_MODULES})/.*\\.js$`]: "<rootDir>/tests/support/transform.js" },
    transformIgnorePatterns: [`/node_modules/(?!${ES_MODULES})`],
    moduleNameMapper: { "^@/(.*)$": "<rootDir>/$1" },
  };
}

function phoneProject(platform) {
  const support = "<rootDir>/tests/phone/support";
  const caller = { name: "metro", bundler: "jest", platform };
  return {
    displayName: platform,
    preset: `jest-expo/${platform}`,
    roots: ["<rootDir>/tests"],
    testMatch: ["<rootDir>/tests/phone/**/*.test.{ts,tsx}"],
    testEnvironment: `${support}/environment.js`,
    setupFiles: [`${support}/setup-libraries.ts`, `${support}/setup-native-modules.ts`],
    setupFilesAfterEnv: [`${support}/setup-tests.ts`, RETRY_ON_CI],
    transform: {
      // The app is tested as it ships, after React Compiler. Jest can't run `import()` itself.
      "^(?!.*/(node_modules|tests)/).*\\.tsx?$": [
        "babel-jest",
        {
          caller: { ...caller, supportsReactCompiler: true },
          plugins: ["@babel/plugin-transform-dynamic-import"],
        },
      ],
      "\\.mjs$": ["babel-jest", { caller }],
    },
    transformIgnorePatterns: [`/node_modules/(?!${NEED_BABEL.join("|")})`],
  };
}

module.exports = {
  projects: [
    ...["domain", "rules", "functions", "dev", "s3"].map(nodeProject),
    { ...nodeProject("sync"), setupFilesAfterEnv: [RETRY_ON_CI] },
    ...["ios", "android"].map(phoneProject),
  ],
  // The emulators need a share of the machine too.
  maxWorkers: 2,
  workerIdleMemoryLimit: "1.5GB",
  testTimeout: 120_000,
  // Firebase's clients keep timers and connections open after the last test.
  forceExit: true,
};
