import { millisecondsInDay } from "date-fns/constants";

import { nameOfMember } from "@/domain/company/member";
import type { Directory } from "@/domain/holders/holder";
import { t } from "@/domain/language/words";

import { ownerOfPhoto, takenAtOf } from "./photo-keys";

export interface AwaitedPhoto {
  photoKey: string;
  /** The time of the photo's record. The time in its key is used without one, but may be wrong. */
  recordedAt?: number;
}

/** What stands in for a photo that the bucket lacks. After a day it names whose phone to chase. */
export function describeAwaitedPhoto(
  { photoKey, recordedAt }: AwaitedPhoto,
  { members }: Directory,
  now: number,
): string {
  const since = recordedAt ?? takenAtOf(photoKey) ?? now;
  if (now - since < millisecondsInDay) return t("Photo on its way");

  const owner = members.get(ownerOfPhoto(photoKey).userId);
  return owner
    ? t("Waiting for {{name}}’s phone", { name: nameOfMember(owner) })
    : t("Photo not sent yet");
}
