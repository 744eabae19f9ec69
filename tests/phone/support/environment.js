const { testEnvironment } = require("jest-expo/jest-preset");

const ReactNativeEnvironment = require(testEnvironment);

/** Keeps a way out to plain Node, whose networking the React Native presets replace with mocks. */
module.exports = class PhoneEnvironment extends ReactNativeEnvironment {
  constructor(config, context) {
    super(config, context);
    this.global.plainNode = { fetch, require };
    // Libraries loaded with that `require` must recognise the dates that tests give them.
    this.global.Date = Date;
  }
};
