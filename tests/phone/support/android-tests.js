const { readFileSync } = require("node:fs");

const { testFilesIn } = require("../../support/jest/groups");

/**
 * Every phone test runs as iOS. It runs as Android too if its title has one of these words,
 * which mark the acceptance checks and the parts that differ between the platforms.
 */
const ANDROID_WORDS =
  /acceptance \d|Android|back button|the permission|denied|date chosen|maps app|zoomed|behind the camera/;

/** The files that may hold such a test. Loading the app for any other would be wasted. */
function androidTestFiles() {
  return testFilesIn("phone").filter((file) => ANDROID_WORDS.test(readFileSync(file, "utf8")));
}

function runsOnAndroid(test) {
  return ANDROID_WORDS.test(`${test.parent.name} ${test.name}`);
}

module.exports = { androidTestFiles, runsOnAndroid };
