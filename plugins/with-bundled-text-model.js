const { withAppBuildGradle } = require("expo/config-plugins");

const DEPENDENCY = 'dependencies { implementation "com.google.mlkit:text-recognition:16.0.1" }';

/**
 * On Android, expo-text-extractor has Play services download its model on first use, so the first
 * plate could not be read without signal. This builds the model into the app.
 */
module.exports = (config) =>
  withAppBuildGradle(config, (gradle) => {
    if (!gradle.modResults.contents.includes(DEPENDENCY)) {
      gradle.modResults.contents += `\n${DEPENDENCY}\n`;
    }
    return gradle;
  });
