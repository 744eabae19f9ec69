import { randomUUID } from "node:crypto";
import fs from "node:fs";

import pLimit from "p-limit";

import type { Disk } from "./disk";

/** All that a workspace needs until it connects. */
export const offlineServices = (disk: Disk) => ({
  files: disk.fileStore(),
  lockFolder: () => pLimit(1),
  sizeOfUri: async (uri: string) => fs.statSync(uri).size,
  thumbnailCapBytes: 0,
  now: Date.now,
  uptimeMs: () => performance.now(),
  newId: randomUUID,
});
