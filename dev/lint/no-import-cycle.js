const fs = require("node:fs");
const path = require("node:path");

const ts = require("typescript");

// The `import/no-cycle` rule passes over type imports, and those tie files together just as well.

const ROOT = path.resolve(__dirname, "../..");
const importsByFile = new Map();

function resolve(specifier, importer) {
  if (!/^(@\/|\.)/.test(specifier)) return undefined;
  const base = specifier.startsWith("@/")
    ? path.join(ROOT, specifier.slice(2))
    : path.resolve(path.dirname(importer), specifier);
  return [".ts", ".tsx", "/index.ts"].map((ending) => base + ending).find(fs.existsSync);
}

function importsOf(file) {
  const { mtimeMs } = fs.statSync(file);
  if (importsByFile.get(file)?.mtimeMs !== mtimeMs) {
    const { importedFiles } = ts.preProcessFile(fs.readFileSync(file, "utf8"));
    const imports = importedFiles.flatMap(({ fileName }) => resolve(fileName, file) ?? []);
    importsByFile.set(file, { mtimeMs, imports });
  }
  return importsByFile.get(file).imports;
}

/** The shortest chain of imports from one file to another, or undefined if there is none. */
function chainBetween(start, end) {
  const chains = new Map([[start, [start]]]);
  for (const [file, chain] of chains) {
    if (file === end) return chain;
    for (const next of importsOf(file)) if (!chains.has(next)) chains.set(next, [...chain, next]);
  }
  return undefined;
}

module.exports = {
  create: (context) => ({
    "ImportDeclaration, ExportNamedDeclaration[source], ExportAllDeclaration"(node) {
      const imported = resolve(node.source.value, context.filename);
      const chain = imported && chainBetween(imported, context.filename);
      if (!chain) return;
      const names = chain.map((file) => path.relative(ROOT, file)).join(" → ");
      context.report({ node, message: `This import makes a cycle: ${names}` });
    },
  }),
};
