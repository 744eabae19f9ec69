const { withAppDelegate } = require("expo/config-plugins");

const insertCode = require("./insert-code");

const SWIFT = `
    var documents = FileManager.default.urls(for: .documentDirectory, in: .userDomainMask)[0]
    var noBackup = URLResourceValues()
    noBackup.isExcludedFromBackup = true
    do {
      try documents.setResourceValues(noBackup)
    } catch {
      NSLog("Could not exclude the documents folder from backups: %@", error.localizedDescription)
    }`;

/**
 * Keeps the company's data out of its user's own iCloud backup. The files stay in the documents
 * folder, which iOS never purges. The flag is set at each launch, as Apple says that it can be reset.
 */
module.exports = (config) =>
  withAppDelegate(config, (file) =>
    insertCode(file, {
      tag: "no-icloud-backup",
      after: /reactNativeFactory = factory/,
      code: SWIFT,
    }),
  );
