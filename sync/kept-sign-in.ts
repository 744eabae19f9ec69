import { z } from "zod";

import { SIGN_IN_CODE_LIFETIME_MS } from "@/domain/limits";
import type { FileStore } from "@/services/file-store";

import { fileFormat } from "./file-format";
import { logUnexpected } from "./log";

// The phone may end the app while its owner is fetching the sign-in code from their mail.
// Signing in works without these files, so a failure to write one is only logged.

const KEY_PATH = "sign-in-key.json";
const AWAITED_CODE_PATH = "awaited-code.json";
const keyFile = fileFormat(1, z.string());
const awaitedCodeFile = fileFormat(1, z.object({ email: z.string(), since: z.number() }));

/** The secret by which the server knows this device, until it has signed in. */
export async function findOrMakeDeviceKey(
  files: FileStore,
  makeKey: () => string,
): Promise<string> {
  const kept = await keyFile.read(files, KEY_PATH);
  if (kept) return kept;
  const key = makeKey();
  await keyFile.write(files, KEY_PATH, key).catch(logUnexpected);
  return key;
}

export function keepAwaitedCode(files: FileStore, email: string): Promise<void> {
  const awaited = { email, since: Date.now() };
  return awaitedCodeFile.write(files, AWAITED_CODE_PATH, awaited).catch(logUnexpected);
}

/** The address whose code the user was about to enter, while that code can still be good. */
export async function readAwaitedAddress(files: FileStore): Promise<string | null> {
  const awaited = await awaitedCodeFile.read(files, AWAITED_CODE_PATH);
  return awaited && Date.now() - awaited.since < SIGN_IN_CODE_LIFETIME_MS ? awaited.email : null;
}

export function forgetAwaitedCode(files: FileStore): Promise<void> {
  return files.remove(AWAITED_CODE_PATH).catch(logUnexpected);
}

/** With the key gone, whoever has the device next cannot use the same code again. */
export async function forgetSignIn(files: FileStore): Promise<void> {
  await Promise.all([forgetAwaitedCode(files), files.remove(KEY_PATH).catch(logUnexpected)]);
}
