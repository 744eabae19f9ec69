const { getDefaultConfig } = require("expo/metro-config");

const config = getDefaultConfig(__dirname);

// The browser's barcode decoder ships with the site.
config.resolver.assetExts.push("wasm");

// A module runs when it is first used, so start-up does not pay for screens that nobody has opened.
config.transformer.getTransformOptions = async () => ({
  transform: { experimentalImportSupport: true, inlineRequires: true },
});

// Settings are compiled into the code, and Metro's cache would keep the old ones after a change.
const settings = Object.entries(process.env).filter(([name]) => name.startsWith("EXPO_PUBLIC_"));
config.cacheVersion += settings.sort().join();

module.exports = config;
