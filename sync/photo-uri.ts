import type { Workspace } from "./workspace";

/** Where to load a photo or thumbnail from: this phone if it is here, and else the bucket. */
export async function photoUriOf(
  { outbox, thumbnails, services }: Workspace,
  key: string,
): Promise<string> {
  const local = (await thumbnails.uriOf(key)) ?? (await outbox.photos.uriOf(key));
  return local ?? services.media.getUrl(key);
}
