import { mkdirSync, rmSync } from "node:fs";
import path from "node:path";

export const ROOT = path.resolve(__dirname, "../..");

export function scratchPath(...segments: string[]): string {
  return path.join(ROOT, ".scratch", ...segments);
}

export function emptyFolder(folder: string): string {
  rmSync(folder, { recursive: true, force: true });
  mkdirSync(folder, { recursive: true });
  return folder;
}
