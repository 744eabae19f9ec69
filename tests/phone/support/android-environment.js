const { runsOnAndroid } = require("./android-tests");
const PhoneEnvironment = require("./environment");

/** Skips the tests that would only repeat what they did as iOS. */
module.exports = class AndroidEnvironment extends PhoneEnvironment {
  handleTestEvent(event) {
    if (event.name === "test_start" && !runsOnAndroid(event.test)) event.test.mode = "skip";
  }
};
