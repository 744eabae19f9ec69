const { transformSync } = require("esbuild");

/** Compiles TypeScript for the suites that run in plain Node, as the functions' own build does. */
module.exports = {
  process: (source, sourcefile) =>
    transformSync(source, {
      sourcefile,
      loader: "ts",
      format: "cjs",
      target: "node20",
      sourcemap: "both",
      supported: { "dynamic-import": false },
    }),
};
