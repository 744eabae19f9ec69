import { type CapturedRecord, photoKeysOf } from "./records";

/** The photos that records of more than one tool share. */
export function groupPhotosIn(records: readonly CapturedRecord[]): Set<string> {
  const firstToolIds = new Map<string, string>();
  const shared = new Set<string>();
  for (const record of records) {
    for (const key of photoKeysOf(record)) {
      if (!firstToolIds.has(key)) firstToolIds.set(key, record.toolId);
      if (firstToolIds.get(key) !== record.toolId) shared.add(key);
    }
  }
  return shared;
}

/** A photo of the single tool comes before the group's, so only the first photo need be looked at. */
export function withGroupPhotoMarked<Given extends CapturedRecord>(
  record: Given,
  groupPhotos: ReadonlySet<string>,
): Given {
  const firstPhoto = record.kind === "transfer" ? record.photoKeys[0] : undefined;
  return firstPhoto && groupPhotos.has(firstPhoto) ? { ...record, groupPhotoOnly: true } : record;
}
