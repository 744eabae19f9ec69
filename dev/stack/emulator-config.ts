import { writeFileSync } from "node:fs";
import path from "node:path";

import type { Part, StackAddresses } from "./addresses";
import { ROOT } from "./paths";
import { LOOPBACK } from "./ports";

/** Under dist/, since the emulator doesn't reload functions from a hidden folder. */
export function functionsFolder(stack: StackAddresses): string {
  return `dist/dev-functions/${stack.port("app")}`;
}

/** Written to the root, since a Firebase config cannot point outside its own folder. */
export function writeEmulatorConfig(host: string, stack: StackAddresses): string {
  const forTheApp = (part: Part): object => ({ host, port: stack.port(part) });
  const internal = (part: Part): object => ({ host: LOOPBACK, port: stack.port(part) });
  const config = {
    firestore: { rules: "firestore.rules" },
    functions: { source: functionsFolder(stack) },
    emulators: {
      auth: forTheApp("auth"),
      firestore: { ...forTheApp("firestore"), websocketPort: stack.port("websocket") },
      functions: forTheApp("functions"),
      hub: internal("hub"),
      logging: internal("logging"),
      eventarc: internal("eventarc"),
      tasks: internal("tasks"),
      ui: { enabled: false },
      // Tests that call a trigger's handler themselves use a second project, where none fires.
      singleProjectMode: false,
    },
  };

  const file = path.join(ROOT, `firebase.dev.${stack.port("app")}.json`);
  writeFileSync(file, JSON.stringify(config, null, 2));
  return file;
}
