import { networkInterfaces } from "node:os";
import { parseArgs } from "node:util";

import { context } from "esbuild";

import { bundleOptions } from "@/functions/bundle";

import { DEMO_LOGINS } from "./demo/logins";
import { startDemoStack } from "./demo-stack";
import type { StackAddresses } from "./stack/addresses";
import { emulatorLog } from "./stack/emulators";
import type { InboxMessage } from "./stack/inbox-reader";
import { runCommand } from "./stack/run-command";
import { devFunctions } from "./stack/stack";
import { waitUntil } from "./stack/wait";

const METRO_TIMEOUT_MS = 5 * 60_000;

async function main(): Promise<void> {
  const { lan, "morning-mail": showsMorningMail } = parseArgs({
    options: {
      lan: { type: "boolean", default: false },
      "morning-mail": { type: "boolean", default: false },
    },
  }).values;

  console.log("Starting the emulators and adding the demo company…");
  // The demo company's own mail has links to the app, which lead nowhere until it answers.
  let isAppUp = false;
  const stack = await startDemoStack("dev", {
    lanHost: lan ? lanAddress() : undefined,
    onMail(message) {
      if (isAppUp) printMail(message);
    },
  });
  const functionsBuild = await context(bundleOptions(devFunctions(stack)));
  await functionsBuild.watch();

  async function announceApp(): Promise<void> {
    await untilAppAnswers(stack);
    isAppUp = true;
    printGuide(stack, lan);
    if (showsMorningMail) await stack.sendMorningMailNow();
  }

  console.log("Building the app. The first time, that takes a minute or two…");
  announceApp().catch(console.error);
  const endedWell = await runMetro(stack, lan);
  await stack.stop();
  process.exit(endedWell ? 0 : 1);
}

function lanAddress(): string {
  const addresses = Object.values(networkInterfaces()).flatMap((list) => list ?? []);
  const found = addresses.find(({ family, internal }) => family === "IPv4" && !internal);
  const address = process.env.REACT_NATIVE_PACKAGER_HOSTNAME ?? found?.address;
  if (!address) throw new Error("--lan needs this machine to be on a network.");
  return address;
}

function runMetro(stack: StackAddresses, lan: boolean): Promise<boolean> {
  const address = [lan ? "--lan" : "--localhost", "--port", String(stack.port("app"))];
  return runCommand("expo", ["start", "dev", "--dev-client", "--scheme", "toolhand", ...address], {
    env: {
      ...process.env,
      EXPO_OFFLINE: "1",
      REACT_NATIVE_PACKAGER_HOSTNAME: stack.host,
      // Metro listens on "localhost", which must mean the same address as the rest of the stack's.
      NODE_OPTIONS: `${process.env.NODE_OPTIONS ?? ""} --dns-result-order=ipv4first`,
      // Metro can't serve lazy bundles of files outside its project root.
      EXPO_NO_METRO_LAZY: "1",
    },
  });
}

/** An open port is not enough, because Expo first opens it for a moment to see that it is free. */
function isMetroRunning(stack: StackAddresses): Promise<boolean> {
  return fetch(`${stack.url("app")}/status`, { signal: AbortSignal.timeout(2000) }).then(
    ({ ok }) => ok,
    () => false,
  );
}

/** Metro serves the page at once, but builds its script only when that is first asked for. */
async function untilAppAnswers(stack: StackAddresses): Promise<void> {
  await waitUntil("Metro is running", () => isMetroRunning(stack), METRO_TIMEOUT_MS);
  const page = await (await fetch(stack.url("app"))).text();
  const script = /<script src="([^"]+)"/.exec(page)?.[1];
  const reply = script && (await fetch(new URL(script, stack.url("app"))));
  if (!reply || !reply.ok) throw new Error("The app could not be built. Metro says why above.");
  await reply.arrayBuffer();
}

function printMail({ to, subject, text }: InboxMessage): void {
  console.log(`\nMail to ${to.join(", ")}: ${subject}\n${text.replace(/^/gm, "  | ")}\n`);
}

function printGuide(stack: StackAddresses, lan: boolean): void {
  const phone = lan
    ? "scan the QR code above with a phone that has the development build"
    : "run `npm run dev -- --lan` (see docs/development.md for the development build)";
  console.log(`
Toolhand is running. Ctrl-C stops everything.

  Browser      ${stack.url("app")}
  Phone        ${phone}
  Test logins  ${DEMO_LOGINS.map(({ email }) => email).join(", ")}
               Any other address can start a new company.
  Mail         printed here, and listed at ${stack.url("inbox")}
               Run \`npm run dev -- --morning-mail\` to see the morning mail at any hour.
  Server log   ${emulatorLog(stack)}
`);
}

void main();
