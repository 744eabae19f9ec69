import type { Member } from "@/domain/company/member";
import { thumbnailKeyOf } from "@/domain/photos/photo-keys";
import { putInBucket } from "@/tests/sync/support/bucket";

import { photoBy } from "./company";
import { aPhoto } from "./photo";

export async function uploadThumbnail(photoKey: string) {
  await putInBucket(thumbnailKeyOf(photoKey), await aPhoto());
}

/** The key of a new photo whose thumbnail is in the bucket. */
export async function uploadedPhotoBy(member: Member) {
  const photoKey = photoBy(member);
  await uploadThumbnail(photoKey);
  return photoKey;
}
