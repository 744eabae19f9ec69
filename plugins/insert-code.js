const { CodeGenerator } = require("expo/config-plugins");

/**
 * Adds code to a native source file, below the line that matches `after`. A second prebuild
 * replaces the block with the same tag. It throws if Expo's template no longer has that line.
 */
module.exports = function insertCode(file, { tag, after, code }) {
  file.modResults.contents = CodeGenerator.mergeContents({
    src: file.modResults.contents,
    newSrc: code,
    tag,
    anchor: after,
    offset: 1,
    comment: "//",
  }).contents;
  return file;
};
