import { spawn } from "node:child_process";
import { once } from "node:events";
import { existsSync, openSync, readFileSync, rmSync, writeFileSync } from "node:fs";
import { tmpdir } from "node:os";
import path from "node:path";

import { PROJECT_ID, type StackAddresses } from "./addresses";
import { writeEmulatorConfig } from "./emulator-config";
import { emptyFolder, scratchPath } from "./paths";
import type { Running } from "./serve";
import { isListening, waitUntil } from "./wait";

export type Emulator = "auth" | "firestore" | "functions";

// The first start on a machine downloads the Firestore emulator.
const START_TIMEOUT_MS = 10 * 60_000;
const SHUTDOWN_TIMEOUT_MS = 20_000;

/**
 * The CLI runs this once the emulators are up, and shuts them down when it ends. It ends when our
 * pipe to it closes, so Java is never left behind, however this process dies.
 */
const HOLD_OPEN = `node -e "fs.writeFileSync('ready', ''); process.stdin.resume()"`;

export function emulatorLog(stack: StackAddresses): string {
  return scratchPath("emulators", String(stack.port("app")), "emulators.log");
}

export async function startEmulators(
  host: string,
  stack: StackAddresses,
  emulators: Emulator[],
): Promise<Running> {
  await waitForEarlierRun(stack.port("hub"));

  const logFile = emulatorLog(stack);
  const folder = emptyFolder(path.dirname(logFile));
  const log = openSync(logFile, "a");
  const config = writeEmulatorConfig(host, stack);
  const options = ["--config", config, "--project", PROJECT_ID, "--only", emulators.join(",")];
  const cli = spawn("firebase", ["emulators:exec", ...options, HOLD_OPEN], {
    cwd: folder,
    env: cliEnvironment(stack),
    stdio: ["pipe", log, log],
    detached: true,
  });
  await once(cli, "spawn").catch((cause: unknown) => {
    throw new Error("The Firebase CLI (`firebase`) must be on the PATH.", { cause });
  });
  const exit = once(cli, "exit");

  function isReady(): boolean {
    const output = readFileSync(logFile, "utf8");
    if (cli.exitCode !== null || output.includes("Failed to load function definition")) {
      throw new Error(`The emulators did not start.\n\n${output}`);
    }
    return existsSync(path.join(folder, "ready"));
  }
  await waitUntil(`the emulators are up (see ${logFile})`, isReady, START_TIMEOUT_MS);

  return {
    async stop() {
      cli.stdin?.end();
      await exit;
      rmSync(config);
    },
  };
}

/** The emulators of a run that was just interrupted take a moment to let go of their ports. */
async function waitForEarlierRun(port: number): Promise<void> {
  await waitUntil(
    `port ${port} is free. Stop the other run, or set TOOLHAND_PORT_OFFSET`,
    async () => !(await isListening(port)),
    SHUTDOWN_TIMEOUT_MS,
  );
}

/** A home of its own keeps the CLI from other stacks, the developer's login and the internet. */
function cliEnvironment(stack: StackAddresses): NodeJS.ProcessEnv {
  // Not under .scratch/: the CLI puts sockets here, and a socket's path must be short.
  const home = emptyFolder(path.join(tmpdir(), `toolhand-${stack.port("app")}`));
  const preferences = path.join(emptyFolder(path.join(home, "configstore")), "firebase-tools.json");
  writeFileSync(preferences, JSON.stringify({ motd: { fetched: Date.now() } }));

  return {
    ...process.env,
    TMPDIR: home,
    XDG_CONFIG_HOME: home,
    NO_UPDATE_NOTIFIER: "1",
    npm_config_offline: "true",
    FIREBASE_FUNCTIONS_DISCOVERY_OUTPUT_PATH: "true",
    FUNCTIONS_DISCOVERY_TIMEOUT: "120",
    // The emulator starts a Node process for each call that it runs at the same time.
    FUNCTIONS_EMULATOR_PARALLEL: "6",
  };
}
