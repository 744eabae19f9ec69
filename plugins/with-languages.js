const { readdirSync, readFileSync } = require("node:fs");
const path = require("node:path");

const { withPlugins } = require("expo/config-plugins");

const CATALOGS = path.join(module.path, "../domain/language/catalogs");

/** iOS shows these when it asks for a permission. Android words its own. */
const permissionPrompts = (t) => ({
  NSCameraUsageDescription: t(
    "Toolhand uses the camera to scan a tool's code and to photograph its condition.",
  ),
  NSPhotoLibraryUsageDescription: t(
    "Toolhand opens your photos so that you can choose pictures of a tool.",
  ),
  NSLocationWhenInUseUsageDescription: t(
    "Toolhand notes where a tool was handed over, so that your crew can find it again.",
  ),
  NSMotionUsageDescription: t(
    "Toolhand notes where a tool was handed over. It does not record your motion or fitness activity.",
  ),
  NSContactsUsageDescription: t(
    "Toolhand reads the email address of the contact you pick, to invite them to your crew.",
  ),
});

/** Each catalog is a language that the system offers for the app, with its own permission prompts. */
module.exports = function withLanguages(config) {
  const locales = { en: { ios: permissionPrompts((english) => english) } };
  for (const file of readdirSync(CATALOGS)) {
    const catalog = JSON.parse(readFileSync(path.join(CATALOGS, file), "utf8"));
    const ios = permissionPrompts((english) => catalog[english] || english);
    locales[path.basename(file, ".json")] = { ios };
  }

  const ios = { ...config.ios, infoPlist: { ...config.ios?.infoPlist, ...locales.en.ios } };
  return withPlugins({ ...config, ios, locales }, [
    ["expo-localization", { supportedLocales: Object.keys(locales) }],
  ]);
};
