import { File, Paths } from "expo-file-system";

/** A picker can hand over the user's own file, so nothing outside the cache is touched. */
export async function removeCached(uri: string): Promise<void> {
  if (!uri.startsWith(Paths.cache.uri)) return;
  // The system may have purged it first, and deleting a missing file throws.
  const file = new File(uri);
  if (file.exists) file.delete();
}
