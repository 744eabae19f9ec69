import { z } from "zod";

import type { FileStore } from "@/services/file-store";
import { fileFormat } from "@/sync/file-format";

// The phone may end the app while its owner is fetching the sign-in code from their mail.

const PATH = "kept-invite.json";
const codeFile = fileFormat(1, z.string());

export function keepInvite(files: FileStore, code: string): Promise<void> {
  return codeFile.write(files, PATH, code);
}

export function readKeptInvite(files: FileStore): Promise<string | null> {
  return codeFile.read(files, PATH);
}

export function forgetInvite(files: FileStore): Promise<void> {
  return files.remove(PATH);
}
