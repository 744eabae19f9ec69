import { writeFile } from "node:fs/promises";
import path from "node:path";

import { build, type BuildOptions } from "esbuild";

import project from "@/package.json";

/** Cloud Functions installs these itself. Everything else is bundled. */
const DEPENDENCIES = {
  "firebase-admin": project.devDependencies["firebase-admin"],
  "firebase-functions": project.devDependencies["firebase-functions"],
  // It reads its fonts from its own folder, so it can't be bundled.
  pdfmake: project.devDependencies.pdfmake,
  // It has native code.
  sharp: project.devDependencies.sharp,
};

const MANIFEST = {
  name: "toolhand-functions",
  version: project.version,
  private: true,
  main: "index.js",
  engines: { node: "24" },
  dependencies: DEPENDENCIES,
};

export interface BundleTarget {
  entry: string;
  folder: string;
}

/** Makes a folder that the Firebase CLI can deploy or emulate. */
export async function bundleFunctions(target: BundleTarget): Promise<void> {
  await build(bundleOptions(target));
  await writeFile(path.join(target.folder, "package.json"), JSON.stringify(MANIFEST, null, 2));
}

export function bundleOptions({ entry, folder }: BundleTarget): BuildOptions {
  return {
    entryPoints: [entry],
    outfile: path.join(folder, MANIFEST.main),
    bundle: true,
    platform: "node",
    target: "node20",
    external: Object.keys(DEPENDENCIES),
    sourcemap: true,
    sourcesContent: false,
    // A slip in a library's own package.json is nothing that we can mend.
    logOverride: { "package.json": "silent" },
  };
}
