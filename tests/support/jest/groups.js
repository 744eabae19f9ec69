const { mkdirSync, readdirSync, readFileSync, rmSync, writeFileSync } = require("node:fs");
const path = require("node:path");

const TESTS = path.join(__dirname, "../..");
const GROUPS = path.join(TESTS, "../.scratch/test-groups");

/** The test files in a folder of tests/. */
function testFilesIn(folder) {
  return readdirSync(path.join(TESTS, folder), { recursive: true })
    .filter((file) => /\.test\.tsx?$/.test(file))
    .map((file) => path.join(TESTS, folder, file))
    .sort();
}

/** Loading the app a second time spoils the first copy for the files that would follow. */
function mustRunAlone(file) {
  return readFileSync(file, "utf8").includes("jest.isolateModules");
}

function describeFile(file) {
  return `describe(${JSON.stringify(path.relative(TESTS, file))}, () => {
  require(${JSON.stringify(file)});
  afterAll(() => jest.restoreAllMocks());
});
`;
}

/**
 * The part of a Jest project that names its files. Jest loads the app afresh for each file, which takes
 * as long as a few tests. So a run of everything gets a few generated files that each hold several.
 */
function filesToRun(project, files, groupCount) {
  if (!process.env.GROUP_TEST_FILES) return { roots: [TESTS], testMatch: files };

  const folder = path.join(GROUPS, project);
  rmSync(folder, { recursive: true, force: true });
  mkdirSync(folder, { recursive: true });
  const alone = files.filter(mustRunAlone);
  const shared = files.filter((file) => !alone.includes(file));
  for (let group = 0; group < groupCount; group++) {
    const members = shared.filter((_, position) => position % groupCount === group);
    writeFileSync(path.join(folder, `${group + 1}.js`), members.map(describeFile).join(""));
  }
  return { roots: [TESTS, folder], testMatch: [path.join(folder, "*.js"), ...alone] };
}

module.exports = { filesToRun, testFilesIn };
