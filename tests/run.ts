import { emulatorLog, type Emulator } from "@/dev/stack/emulators";
import { runCommand } from "@/dev/stack/run-command";
import { ALL_EMULATORS, startStack } from "@/dev/stack/stack";

interface Suite {
  emulators: Emulator[];
  run(args: string[]): Promise<boolean>;
}

const jestProjects =
  (...projects: string[]) =>
  (args: string[]) =>
    runCommand("jest", [...args, "--selectProjects", ...projects]);

const playwright = (args: string[]) => runCommand("playwright", ["test", ...args]);

/** They run alone, because the emulator can fail a commit while any listener is being cut off. */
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
  all: {
    emulators: ALL_EMULATORS,
    async run() {
      const jestPassed = await runCommand("jest", ["--ignoreProjects", "s3", "sync"]);
      const syncPassed = await syncTests([]);
      const browserPassed = await playwright([]);
      return jestPassed && syncPassed && browserPassed;
    },
  },
};

async function runSuite([name = "all", ...args]: string[]) {
  const suite = SUITES[name];
  if (!suite) {
    console.error(`Usage: npm test -- [${Object.keys(SUITES).join("|")}] [file or pattern]`);
    return false;
  }
  if (suite.emulators.length === 0) return suite.run(args);

  const stack = await startStack("test", { emulators: suite.emulators });
  const passed = await suite.run(args);
  await stack.stop();
  if (!passed) console.error(`The server's log is in ${emulatorLog(stack)}`);
  return passed;
}

runSuite(process.argv.slice(2)).then((passed) => process.exit(passed ? 0 : 1));
