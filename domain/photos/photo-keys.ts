import { z } from "zod";

import { t } from "@/domain/language/words";

const FULL_KEY = /^companies\/[\w-]{1,128}\/[\w-]{1,128}\/[\w-]{1,128}\.jpg$/;
const THUMBNAIL_ENDING = /\.thumb\.jpg$/;

/** A member of a company: whose prefix a photo is under, and whose queue it waits in. */
export interface Owner {
  companyId: string;
  userId: string;
}

/** Documents hold only full keys; a thumbnail's key follows from its photo's. */
export const photoKeyField = z.string().regex(FULL_KEY, { error: () => t("That is not a photo.") });

export const photoOrThumbnailKeyField = z
  .string()
  .refine((key) => FULL_KEY.test(key.replace(THUMBNAIL_ENDING, ".jpg")), {
    error: () => t("That is not a photo."),
  });

export function companyPhotoPrefix(companyId: string): string {
  return `companies/${companyId}/`;
}

export function ownPhotoPrefix(owner: Owner): string {
  return `${companyPhotoPrefix(owner.companyId)}${owner.userId}/`;
}

export function photoKeyFor(owner: Owner, photoId: string): string {
  return `${ownPhotoPrefix(owner)}${photoId}.jpg`;
}

export function thumbnailKeyOf(photoKey: string): string {
  return photoKey.replace(/\.jpg$/, ".thumb.jpg");
}

export function ownerOfPhoto(key: string): Owner {
  const [, companyId = "", userId = ""] = key.split("/");
  return { companyId, userId };
}

/** A photo's name starts with the time that it was taken, by the clock of the phone that took it. */
export function takenAtOf(key: string): number | null {
  const time = /\/(\d+)-[^/]+$/.exec(key)?.[1];
  return time ? Number(time) : null;
}
