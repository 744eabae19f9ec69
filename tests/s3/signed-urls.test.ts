import { UPLOAD_HEADERS } from "@/domain/operations/photos";
import {
  aKey,
  aStoredPhoto,
  PHOTO,
  put,
  testBucketContract,
  uploadUrl,
} from "@/tests/support/bucket-contract";

describe("a real S3 server", testBucketContract);

describe("an upload URL", () => {
  test("refuses a file that is not a JPEG", async () => {
    const headers = { ...UPLOAD_HEADERS, "Content-Type": "text/html" };

    expect((await put(await uploadUrl(aKey()), { headers })).status).toBe(403);
  });

  test("refuses a file of another size", async () => {
    const body = `${PHOTO} and more`;

    expect((await put(await uploadUrl(aKey()), { body })).status).toBe(403);
  });

  test("refuses a sender who leaves out the header that forbids overwriting", async () => {
    const headers = { "Content-Type": UPLOAD_HEADERS["Content-Type"] };

    expect((await put(await uploadUrl(await aStoredPhoto()), { headers })).status).toBe(403);
  });

  test("is no good for another member's prefix", async () => {
    const url = (await uploadUrl(aKey())).replace("/ana/", "/ben/");

    expect((await put(url)).status).toBe(403);
  });

  test("is no good for reading", async () => {
    expect((await fetch(await uploadUrl(await aStoredPhoto()))).status).toBe(403);
  });
});

test("a photo can't be read without a signature", async () => {
  const { origin, pathname } = new URL(await uploadUrl(await aStoredPhoto()));

  expect((await fetch(origin + pathname)).status).toBe(403);
});
