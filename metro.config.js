const { getDefaultConfig } = require("expo/metro-config");

const config = getDefaultConfig(__dirname);

// The browser's barcode decoder ships with the site.
config.resolver.assetExts.push("wasm");

module.exports = config;
