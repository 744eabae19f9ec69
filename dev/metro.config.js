const path = require("node:path");

const { getDefaultConfig } = require("expo/metro-config");

const config = getDefaultConfig(__dirname);

// The app's code and its node_modules are outside this project root.
config.watchFolders = [path.dirname(__dirname)];
config.resolver.blockList.push(/[\\/]\.scratch[\\/]/);

module.exports = config;
