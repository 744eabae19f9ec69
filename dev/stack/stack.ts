import path from "node:path";

import { bundleFunctions, type BundleTarget } from "@/functions/bundle";

import { stackAt, type StackAddresses } from "./addresses";
import { startBucket } from "./bucket";
import { functionsFolder } from "./emulator-config";
import { startEmulators, type Emulator } from "./emulators";
import { pointEnvironmentAt } from "./environment";
import { startInbox } from "./inbox";
import type { InboxMessage } from "./inbox-reader";
import { ROOT } from "./paths";
import { firstPortFor, LOOPBACK, type Purpose } from "./ports";
import type { Running } from "./serve";

export const ALL_EMULATORS: Emulator[] = ["auth", "firestore", "functions"];

const EVERY_INTERFACE = "0.0.0.0";

export interface StackOptions {
  emulators?: Emulator[];
  /** This machine's address on the local network. Without it, everything stays on loopback. */
  lanHost?: string;
  onMail?: (message: InboxMessage) => void;
}

export type Stack = StackAddresses & Running;

/** Starts the emulators, inbox and bucket, and points this process and its children at them. */
export async function startStack(purpose: Purpose, options: StackOptions = {}): Promise<Stack> {
  const { emulators = ALL_EMULATORS, lanHost, onMail } = options;
  const stack = stackAt(lanHost ?? LOOPBACK, firstPortFor(purpose));
  const listenOn = lanHost ? EVERY_INTERFACE : LOOPBACK;
  pointEnvironmentAt(stack);

  if (emulators.includes("functions")) await bundleFunctions(devFunctions(stack));
  const parts = [
    await startEmulators(listenOn, stack, emulators),
    await startInbox(listenOn, stack, onMail),
    await startBucket(listenOn, stack.port("bucket")),
  ];

  return {
    ...stack,
    async stop() {
      for (const part of parts) await part.stop();
    },
  };
}

export function devFunctions(stack: StackAddresses): BundleTarget {
  return {
    entry: path.join(ROOT, "dev/functions.ts"),
    folder: path.join(ROOT, functionsFolder(stack)),
  };
}
