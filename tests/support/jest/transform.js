const { transformSync } = require("esbuild");

/** Compiles what needs none of Babel's plugins, as the functions' own build does. */
module.exports = {
  process: (source, sourcefile) =>
    transformSync(source, {
      sourcefile,
      loader: sourcefile.endsWith(".ts") ? "ts" : "js",
      format: "cjs",
      target: "node20",
      sourcemap: "both",
      supported: { "dynamic-import": false },
    }),
};
