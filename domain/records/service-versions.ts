import { oldestFirst, type PlaceInTime } from "./ordering";

// A service entry is never changed. A correction is a new version of it, and the latest one counts.

interface Version extends PlaceInTime {
  corrects: { id: string } | null;
}

export function originalIdOf(version: Version): string {
  return version.corrects?.id ?? version.id;
}

/** The versions of each entry, oldest first, by the id of the original. */
export function versionsByEntry<Entry extends Version>(
  log: readonly Entry[],
): Map<string, Entry[]> {
  const originals = log.filter(({ corrects }) => !corrects);
  const corrections = log.filter(({ corrects }) => corrects).sort(oldestFirst);
  const versions = new Map<string, Entry[]>();
  for (const version of [...originals, ...corrections]) {
    const id = originalIdOf(version);
    versions.set(id, [...(versions.get(id) ?? []), version]);
  }
  return versions;
}
