const { createHash } = require("node:crypto");
const { existsSync, mkdirSync, readFileSync, renameSync, writeFileSync } = require("node:fs");
const path = require("node:path");

const { createTransformer } = require("babel-jest");

const ROOT = path.join(__dirname, "../../..");

const hashOf = (...parts) => createHash("sha1").update(parts.join("\0")).digest("hex");
const read = (file) => readFileSync(path.join(ROOT, file), "utf8");

const BABEL_VERSIONS = Object.entries(JSON.parse(read("package-lock.json")).packages)
  .filter(([name]) => /babel|worklets/.test(name))
  .map(([name, { version }]) => `${name}@${version}`);
const COMPILER = hashOf(...BABEL_VERSIONS, read("babel.config.js"), process.env.NODE_ENV);

/** Babel writes the platform into a file in place of this variable, and nowhere else. */
const PLATFORM_VARIABLE = "EXPO_OS";

function keyOf(options, source, file, { instrument }) {
  const platform = source.includes(PLATFORM_VARIABLE) ? options.caller.platform : null;
  const settings = JSON.stringify({ ...options, caller: { ...options.caller, platform } });
  return hashOf(COMPILER, settings, path.relative(ROOT, file), source, instrument);
}

/** Jest keeps a cache for each platform. This one is behind both, so a file is compiled once. */
function compileOnce(folder, key, compile) {
  const file = path.join(folder, `${key}.json`);
  if (existsSync(file)) return JSON.parse(readFileSync(file, "utf8"));

  const compiled = compile();
  const unfinished = `${file}.${process.pid}`;
  mkdirSync(folder, { recursive: true });
  writeFileSync(unfinished, JSON.stringify(compiled));
  renameSync(unfinished, file);
  return compiled;
}

/**
 * babel-jest, with a cache that outlasts a change to Jest's settings and serves every checkout.
 * Filling it takes a minute or two.
 */
module.exports.createTransformer = (options) => {
  const babel = createTransformer(options);
  return {
    canInstrument: true,
    getCacheKey: (...input) => keyOf(options, ...input),
    process(source, file, request) {
      const folder = path.join(request.config.cacheDirectory, "toolhand-babel");
      const key = keyOf(options, source, file, request);
      return compileOnce(folder, key, () => babel.process(source, file, request));
    },
  };
};
