import { PHOTO_LONGEST_SIDE, THUMBNAIL_LONGEST_SIDE } from "@/domain/limits";
import { UPLOAD_HEADERS } from "@/domain/operations/photos";
import { photoKeyFor, thumbnailKeyOf } from "@/domain/photos/photo-keys";
import type { Bucket } from "@/functions/backend";

import { ownerOf, type PersonId, SITES } from "./company";
import type { HandOver } from "./happening";
import type { Backdrop } from "./pictures/backdrops";
import type { Framing, Picture } from "./pictures/picture";
import { renderPicture } from "./pictures/render";
import type { DemoTool } from "./tools";

const URL_LIFETIME_MS = 10 * 60_000;
const ALREADY_UPLOADED = 412;

const COVER_BACKDROPS: Backdrop[] = Object.values(SITES).map(({ backdrop }) => backdrop);
const HAND_OVER_FRAMINGS: Framing[] = ["leaning", "reverse", "distant"];

export interface DemoPhoto {
  key: string;
  picture: Picture;
}

/** A cover, and for a tool with a serial plate a view of its other side. */
export function photosOfTool(tool: DemoTool): DemoPhoto[] {
  const { id, subject, brand, addedBy, internalNumber, serialNumber } = tool;
  if (subject === null) return [];

  const backdrop = COVER_BACKDROPS[Number(internalNumber) % COVER_BACKDROPS.length] ?? "drywall";
  const framings: Framing[] = serialNumber ? ["straight", "reverse"] : ["straight"];
  return framings.map((framing) => ({
    key: photoKeyFor(ownerOf(addedBy), `${id}-${framing}`),
    picture: { subject, brand, backdrop, framing },
  }));
}

export function photosOfHandOver(
  id: string,
  tool: DemoTool,
  by: PersonId,
  handOver: HandOver,
): DemoPhoto[] {
  const { place, photoCount = 1, looks: subject = tool.subject } = handOver;
  if (subject === null) throw new Error(`There is no picture of ${tool.id} to hand it over with.`);

  return HAND_OVER_FRAMINGS.slice(0, photoCount).map((framing) => ({
    key: photoKeyFor(ownerOf(by), `${id}-${framing}`),
    picture: { subject, brand: tool.brand, backdrop: SITES[place].backdrop, framing },
  }));
}

async function upload(bucket: Bucket, key: string, body: Buffer<ArrayBuffer>): Promise<void> {
  const url = await bucket.signUpload(key, body.length, URL_LIFETIME_MS);
  const { ok, status } = await fetch(url, { method: "PUT", headers: UPLOAD_HEADERS, body });
  if (!ok && status !== ALREADY_UPLOADED)
    throw new Error(`The bucket answered ${status} to ${key}.`);
}

export async function uploadPhoto(bucket: Bucket, { key, picture }: DemoPhoto): Promise<void> {
  await upload(bucket, thumbnailKeyOf(key), await renderPicture(picture, THUMBNAIL_LONGEST_SIDE));
  await upload(bucket, key, await renderPicture(picture, PHOTO_LONGEST_SIDE));
}
