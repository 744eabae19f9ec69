import type { Handler } from "@/functions/api/handler";

import { requireCompanyPhotos } from "./sign-urls";

/** A record reaches the server before its photos, so a viewer asks which of them have followed. */
export const findStoredPhotos: Handler<"findStoredPhotos"> = async (
  { bucket },
  caller,
  { keys },
) => {
  requireCompanyPhotos(caller.companyId, keys);

  const isStored = await Promise.all(keys.map((key) => bucket.has(key)));
  return { stored: keys.filter((_, position) => isStored[position]) };
};
