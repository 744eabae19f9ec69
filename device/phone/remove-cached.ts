import { File, Paths } from "expo-file-system";

/** A picker can hand over the user's own file, so nothing outside the cache is touched. */
export async function removeCached(uri: string): Promise<void> {
  if (uri.startsWith(Paths.cache.uri)) new File(uri).delete();
}
