import { randomUUID } from "node:crypto";
import { setTimeout as sleep } from "node:timers/promises";

import { UPLOAD_HEADERS } from "@/domain/operations/photos";
import { createS3Bucket } from "@/functions/s3-bucket";
import { readSettings } from "@/functions/settings";

export const PHOTO = "the bytes of a photo";

const AN_HOUR = 3_600_000;

const bucket = createS3Bucket(readSettings(process.env).bucket);

export const aKey = (companyId = randomUUID()) => `companies/${companyId}/ana/${randomUUID()}.jpg`;

export const uploadUrl = (key: string) => bucket.signUpload(key, PHOTO.length, AN_HOUR);

export const put = (url: string, request: RequestInit = {}) =>
  fetch(url, { method: "PUT", body: PHOTO, headers: UPLOAD_HEADERS, ...request });

const read = async (key: string) => fetch(await bucket.signDownload(key, AN_HOUR));

export async function aStoredPhoto(key = aKey()) {
  expect((await put(await uploadUrl(key))).status).toBe(200);
  return key;
}

/** What the app relies on a bucket to do. A real S3 server and the stand-in must both pass. */
export function testBucketContract() {
  test("an uploaded photo reads back as the same JPEG", async () => {
    const response = await read(await aStoredPhoto());

    expect(response.headers.get("content-type")).toBe("image/jpeg");
    expect(await response.text()).toBe(PHOTO);
  });

  test("a photo that was never uploaded is not found", async () => {
    expect((await read(aKey())).status).toBe(404);
  });

  test("the bucket has a photo that was uploaded", async () => {
    expect(await bucket.has(await aStoredPhoto())).toBe(true);
  });

  test("the bucket lacks a photo that was never uploaded", async () => {
    expect(await bucket.has(aKey())).toBe(false);
  });

  test("the server reads an uploaded photo's bytes", async () => {
    const bytes = await bucket.read(await aStoredPhoto());

    expect(Buffer.from(bytes).toString()).toBe(PHOTO);
  });

  test("the server reads nothing for a photo that was never uploaded", async () => {
    expect(await bucket.read(aKey())).toBeNull();
  });

  test("a second upload to a key gets 412 and changes nothing", async () => {
    const key = await aStoredPhoto();

    const response = await put(await uploadUrl(key), { body: PHOTO.toUpperCase() });

    expect(response.status).toBe(412);
    expect(await (await read(key)).text()).toBe(PHOTO);
  });

  test("an expired upload URL is refused", async () => {
    const url = await bucket.signUpload(aKey(), PHOTO.length, 1000);
    await sleep(2100);

    expect((await put(url)).status).toBe(403);
  });

  test("an expired download URL is refused", async () => {
    const url = await bucket.signDownload(await aStoredPhoto(), 1000);
    await sleep(2100);

    expect((await fetch(url)).status).toBe(403);
  });

  test("deleting a company's prefix removes each of its photos", async () => {
    const companyId = randomUUID();
    const keys = [await aStoredPhoto(aKey(companyId)), await aStoredPhoto(aKey(companyId))];

    await bucket.deleteAllUnder(`companies/${companyId}/`);

    const responses = await Promise.all(keys.map(read));
    expect(responses.map(({ status }) => status)).toEqual([404, 404]);
  });

  test("deleting a company's prefix leaves another company's photos", async () => {
    const companyId = randomUUID();
    await aStoredPhoto(aKey(companyId));
    const othersPhoto = await aStoredPhoto(aKey(`${companyId}-2`));

    await bucket.deleteAllUnder(`companies/${companyId}/`);

    expect((await read(othersPhoto)).status).toBe(200);
  });
}
