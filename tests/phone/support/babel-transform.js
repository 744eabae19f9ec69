const { createHash } = require("node:crypto");
const { readFileSync } = require("node:fs");
const path = require("node:path");

const { createTransformer } = require("babel-jest");

const ROOT = path.join(__dirname, "../../..");

const hashOf = (...parts) => createHash("sha1").update(parts.join("\0")).digest("hex");
const read = (file) => readFileSync(path.join(ROOT, file), "utf8");

const BABEL_VERSIONS = Object.entries(JSON.parse(read("package-lock.json")).packages)
  .filter(([name]) => /babel|worklets/.test(name))
  .map(([name, { version }]) => `${name}@${version}`);
const COMPILER = hashOf(...BABEL_VERSIONS, read("babel.config.js"), process.env.NODE_ENV);

/**
 * babel-jest, with a cache that outlasts a change to Jest's settings and serves every checkout.
 * Filling it takes a minute for each platform.
 */
module.exports.createTransformer = (options) => ({
  ...createTransformer(options),
  getCacheKey: (source, file, { instrument }) =>
    hashOf(COMPILER, JSON.stringify(options), path.relative(ROOT, file), source, instrument),
});
