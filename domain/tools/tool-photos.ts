import { takenAtOf } from "@/domain/photos/photo-keys";

import type { Tool } from "./tool";

/** The edited tool, with the time noted of each photo that the edit added. */
export function withPhotoTimes(before: Tool, after: Tool, now: number): Tool {
  const added = after.photoKeys.filter((key) => !before.photoKeys.includes(key));
  if (added.length === 0) return after;
  const kept = (before.addedPhotos ?? []).filter(
    ({ key }) => before.photoKeys.includes(key) && after.photoKeys.includes(key),
  );
  return { ...after, addedPhotos: [...kept, ...added.map((key) => ({ key, at: now }))] };
}

/** The first release noted no times, so for its edits there is only the clock of the editor's phone. */
function addedAtOf(tool: Tool, photoKey: string): number {
  const noted = tool.addedPhotos?.find(({ key }) => key === photoKey);
  return noted?.at ?? takenAtOf(photoKey) ?? tool.createdAt;
}

/** Those of the tool's own photos that it already had at this time. */
export function photosBefore(tool: Tool, time: number): string[] {
  return tool.photoKeys.filter((key) => addedAtOf(tool, key) <= time);
}
