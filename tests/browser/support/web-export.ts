import { createHash } from "node:crypto";
import { existsSync, readdirSync, readFileSync, writeFileSync } from "node:fs";
import path from "node:path";

import { ROOT } from "@/dev/stack/paths";
import { runCommand } from "@/dev/stack/run-command";

const DEV_ROOT = path.join(ROOT, "dev");
const NOT_IN_THE_WEB_APP =
  /^(\..*|node_modules|dist|docs|tests|functions|android|ios|firebase.*\.json|.*\.md|.*\.log)$/;

/** Exports the dev web entry, unless the last export was made from the same sources. */
export async function exportWebApp(name: string, { minify = false } = {}) {
  const folder = path.join(DEV_ROOT, "dist", name);
  const stamp = path.join(folder, `sources-${hashOfSources()}`);
  if (existsSync(stamp)) return folder;

  const options = ["--platform", "web", "--max-workers", "2", ...(minify ? [] : ["--no-minify"])];
  const exported = await runCommand("expo", ["export", ...options, "--output-dir", folder], {
    cwd: DEV_ROOT,
    env: { ...process.env, EXPO_OFFLINE: "1" },
    stdio: ["ignore", "ignore", "inherit"],
  });
  if (!exported) throw new Error("The web app could not be bundled.");
  writeFileSync(stamp, "");
  return folder;
}

function hashOfSources() {
  const hash = createHash("sha1");
  for (const file of sourcesUnder(ROOT)) hash.update(file).update(readFileSync(file));
  return hash.digest("hex");
}

function sourcesUnder(folder: string): string[] {
  return readdirSync(folder, { withFileTypes: true })
    .filter(({ name }) => !NOT_IN_THE_WEB_APP.test(name))
    .flatMap((entry) => {
      const file = path.join(folder, entry.name);
      return entry.isDirectory() ? sourcesUnder(file) : [file];
    });
}
