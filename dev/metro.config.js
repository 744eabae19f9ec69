const { getDefaultConfig } = require("expo/metro-config");

const appConfig = require("../metro.config");

const config = getDefaultConfig(__dirname);

// The app's code and its node_modules are outside this project root.
config.watchFolders = [appConfig.projectRoot];
config.resolver.blockList.push(/[\\/]\.scratch[\\/]/);
config.resolver.assetExts = appConfig.resolver.assetExts;
config.transformer.getTransformOptions = appConfig.transformer.getTransformOptions;

module.exports = config;
