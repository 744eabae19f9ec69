const { default: Sequencer } = require("@jest/test-sequencer");

/** The short files come last, so that the workers finish together. */
const PROJECT_ORDER = ["functions", "domain", "ios", "android", "dev", "rules"];

const projectOf = (test) => test.context.config.displayName.name;
const rankOf = (test) => PROJECT_ORDER.indexOf(projectOf(test));

/**
 * The order of a run. One phone file goes ahead, and compiles the app for all that follow. Were they
 * started together, each would compile it.
 */
module.exports = class CompileOnceSequencer extends Sequencer {
  sort(tests) {
    const sorted = super.sort(tests).sort((a, b) => rankOf(a) - rankOf(b));
    const ahead = sorted.find((test) => projectOf(test) === "ios");
    return ahead ? [ahead, ...sorted.filter((test) => test !== ahead)] : sorted;
  }
};
