const { withAppDelegate } = require("expo/config-plugins");

const insertCode = require("./insert-code");

// A development build has no bundle to run until its launcher has been shown.
const SWIFT = `
#if !DEBUG
    DispatchQueue.main.asyncAfter(deadline: .now() + 1) {
      if self.window == nil {
        factory.rootViewFactory.initializeReactHost(
          launchOptions: launchOptions,
          bundleConfiguration: factory.bundleConfiguration,
          devMenuConfiguration: RCTDevMenuConfiguration.default())
      }
    }
#endif`;

/**
 * With scene support, Expo starts JavaScript only when iOS gives the app a window, and a launch for
 * a background task gets none. This starts it with no window. One that opens later shares it.
 */
module.exports = (config) =>
  withAppDelegate(config, (file) =>
    insertCode(file, {
      tag: "background-launch",
      after: /reactNativeFactory = factory/,
      code: SWIFT,
    }),
  );
