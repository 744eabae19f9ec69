const { default: Sequencer } = require("@jest/test-sequencer");

const PLATFORMS = ["ios", "android"];

const projectOf = (test) => test.context.config.displayName.name;

/**
 * The order of a run. The first file of each platform compiles the app for all that follow. Were they
 * started together, each would compile it. So the tests that need no phone run in the meantime.
 */
module.exports = class CompileOnceSequencer extends Sequencer {
  sort(tests) {
    const sorted = super.sort(tests);
    const compiling = PLATFORMS.flatMap(
      (platform) => sorted.find((test) => projectOf(test) === platform) ?? [],
    );
    const needNoPhone = sorted.filter((test) => !PLATFORMS.includes(projectOf(test)));
    return [...new Set([...compiling, ...needNoPhone, ...sorted])];
  }
};
