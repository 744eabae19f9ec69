import { emulatorLog, type Emulator } from "@/dev/stack/emulators";
import type { Purpose } from "@/dev/stack/ports";
import { runCommand } from "@/dev/stack/run-command";
import { ALL_EMULATORS, startStack } from "@/dev/stack/stack";

import { exportWebApp } from "./browser/support/web-export";

interface Suite {
  emulators: Emulator[];
  run(args: string[]): Promise<boolean>;
}

// The Firestore emulator lives for minutes, too briefly for Java's optimising compiler to pay off.
process.env.JAVA_TOOL_OPTIONS ??= "-XX:TieredStopAtLevel=1 -XX:+UseSerialGC";
// Rendering makes much short-lived garbage. With more room for it, Node collects less often.
process.env.NODE_OPTIONS = `--max-semi-space-size=64 ${process.env.NODE_OPTIONS ?? ""}`;

const allPass = async (runs: Promise<boolean>[]) => (await Promise.all(runs)).every(Boolean);

const jestProjects =
  (...projects: string[]) =>
  (args: string[]) =>
    runCommand("jest", [...args, "--selectProjects", ...projects]);

const playwright = (args: string[]) => runCommand("playwright", ["test", ...args]);

/** One at a time, because the emulator can fail a commit while any listener is being cut off. */
const syncTests = (args: string[]) => jestProjects("sync")([...args, "--runInBand"]);

const SUITES: Record<string, Suite> = {
  domain: { emulators: [], run: jestProjects("domain") },
  rules: { emulators: ["firestore"], run: jestProjects("rules") },
  functions: { emulators: ALL_EMULATORS, run: jestProjects("functions") },
  sync: { emulators: ALL_EMULATORS, run: syncTests },
  dev: { emulators: ["auth", "firestore"], run: jestProjects("dev") },
  ios: { emulators: ALL_EMULATORS, run: jestProjects("ios") },
  android: { emulators: ALL_EMULATORS, run: jestProjects("android") },
  phone: { emulators: ALL_EMULATORS, run: jestProjects("ios", "android") },
  browser: { emulators: ALL_EMULATORS, run: playwright },
};

/** The web app is bundled while the emulators start, when the machine has little else to do. */
function allButSync(): Suite {
  const exported = exportWebApp("tests");
  return {
    emulators: ALL_EMULATORS,
    run() {
      // A copy, because the next stack to start puts its own address in the environment.
      const env = { ...process.env, GROUP_TEST_FILES: "1" };
      return allPass([
        runCommand("jest", ["--ignoreProjects", "s3", "sync"], { env }),
        exported.then(() => runCommand("playwright", ["test"], { env })),
      ]);
    },
  };
}

/** Resolves once the suite is under way, having taken its stack's address from the environment. */
async function startSuite(suite: Suite, purpose: Purpose, args: string[] = []) {
  if (suite.emulators.length === 0) return { passes: suite.run(args) };

  const stack = await startStack(purpose, { emulators: suite.emulators });
  const passes = suite.run(args).then(async (passed) => {
    await stack.stop();
    if (!passed) console.error(`The server's log is in ${emulatorLog(stack)}`);
    return passed;
  });
  return { passes };
}

/** The sync tests mostly wait, so they run beside the rest, on a stack of their own. */
async function runEverything() {
  const rest = await startSuite(allButSync(), "test");
  const sync = await startSuite(SUITES.sync, "syncTest");
  return allPass([rest.passes, sync.passes]);
}

async function runSuite([name, ...args]: string[]) {
  if (!name) return runEverything();
  if (SUITES[name]) return (await startSuite(SUITES[name], "test", args)).passes;

  console.error(`Usage: npm test -- [${Object.keys(SUITES).join("|")}] [file or pattern]`);
  return false;
}

runSuite(process.argv.slice(2)).then((passed) => process.exit(passed ? 0 : 1));
