import { spawn, type SpawnOptions } from "node:child_process";
import { once } from "node:events";

import { ROOT } from "./paths";

const COMMANDS = {
  expo: "expo/bin/cli",
  jest: "jest/bin/jest",
  playwright: "@playwright/test/cli",
};

/** Runs one of the project's tools to its end, and tells whether it succeeded. */
export async function runCommand(
  command: keyof typeof COMMANDS,
  args: string[],
  options: SpawnOptions = {},
): Promise<boolean> {
  const child = spawn(process.execPath, [require.resolve(COMMANDS[command]), ...args], {
    cwd: ROOT,
    stdio: "inherit",
    ...options,
  });
  function quit(): void {
    child.kill();
    process.exit(1);
  }

  process.on("SIGINT", quit).on("SIGTERM", quit);
  await once(child, "exit");
  process.off("SIGINT", quit).off("SIGTERM", quit);
  return child.exitCode === 0;
}
