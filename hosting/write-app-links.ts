import { mkdirSync, writeFileSync } from "node:fs";

import { appLinkFiles } from "./app-links";

const FOLDER = "dist/web/.well-known";

mkdirSync(FOLDER, { recursive: true });
for (const [name, content] of appLinkFiles(process.env)) {
  writeFileSync(`${FOLDER}/${name}`, JSON.stringify(content, null, 2));
  console.log(`Wrote ${FOLDER}/${name}`);
}
