import { execFile } from "node:child_process";
import { promisify } from "node:util";

import { QUIET_PROJECT } from "./backend";

/** Runs the real command, with the emulator's address and none of the server's settings. */
export function runOperator(line, projectId = QUIET_PROJECT) {
  return promisify(execFile)(
    "node_modules/.bin/tsx",
    ["functions/operator/command.ts", ...line.split(" ")],
    {
      env: {
        PATH: process.env.PATH,
        FIRESTORE_EMULATOR_HOST: process.env.FIRESTORE_EMULATOR_HOST,
        METADATA_SERVER_DETECTION: "none",
        GCLOUD_PROJECT: projectId,
      },
    },
  );
}
