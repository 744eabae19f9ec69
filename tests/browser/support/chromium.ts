import { existsSync } from "node:fs";
import path from "node:path";

/** The headless shell comes first. A full browser spends over a second on each new window's toolbar. */
const COMMANDS = ["chromium-headless-shell", "chromium", "chromium-browser", "google-chrome"];

const STAY_ON_THIS_MACHINE = [
  "--disable-background-networking",
  "--disable-component-update",
  "--disable-quic",
  "--disable-sync",
  "--no-first-run",
  "--host-resolver-rules=MAP * ~NOTFOUND, EXCLUDE 127.0.0.1",
];

/** With these, a page that has the camera permission sees a test pattern. */
const FAKE_CAMERA = ["--use-fake-device-for-media-stream", "--use-fake-ui-for-media-stream"];

export function launchOptions(...extraArgs: string[]) {
  return {
    executablePath: process.env.CHROMIUM_PATH ?? chromiumOnPath(),
    args: ["--disable-gpu", ...STAY_ON_THIS_MACHINE, ...FAKE_CAMERA, ...extraArgs],
  };
}

function chromiumOnPath() {
  const folders = process.env.PATH?.split(path.delimiter) ?? [];
  const candidates = COMMANDS.flatMap((name) => folders.map((folder) => path.join(folder, name)));
  const found = candidates.find((file) => existsSync(file));
  if (!found) throw new Error("Put Chromium on the PATH, or set CHROMIUM_PATH.");
  return found;
}
