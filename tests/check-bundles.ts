import { readdirSync, readFileSync } from "node:fs";
import path from "node:path";

const NOT_SHIPPED = /^(dev|tests)\//;

/** Fails if a bundle in one of the given folders was built from anything in dev/ or tests/. */
function checkBundle(folder: string) {
  const sources = readdirSync(folder, { recursive: true, encoding: "utf8" })
    .filter((file) => file.endsWith(".map"))
    .flatMap((file): string[] => JSON.parse(readFileSync(path.join(folder, file), "utf8")).sources)
    .map((source) => source.replace(/^[./]+/, ""));

  if (!sources.some((source) => source.startsWith("domain/"))) {
    throw new Error(`${folder} has no source map that names the project's files.`);
  }
  const strays = sources.filter((source) => NOT_SHIPPED.test(source));
  if (strays.length > 0) throw new Error(`${folder} must not contain ${strays.join(", ")}.`);
  console.log(`${folder}: ${sources.length} source files, none from dev/ or tests/`);
}

for (const folder of process.argv.slice(2)) checkBundle(folder);
