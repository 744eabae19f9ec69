import { copyFileSync, readdirSync, rmSync } from "node:fs";
import path from "node:path";

import { bundleFunctions } from "./bundle";

const SOURCE = "functions";
const OUTPUT = "dist/functions";

async function main(): Promise<void> {
  rmSync(OUTPUT, { recursive: true, force: true });
  await bundleFunctions({ entry: path.join(SOURCE, "index.ts"), folder: OUTPUT });
  for (const file of readdirSync(SOURCE).filter(isSettingsFile)) {
    copyFileSync(path.join(SOURCE, file), path.join(OUTPUT, file));
  }
  console.log(`Built ${OUTPUT}`);
}

/** A deploy reads `.env` and `.env.<project>` from the folder that it uploads. */
function isSettingsFile(name: string): boolean {
  return name.startsWith(".env") && name !== ".env.example";
}

void main();
