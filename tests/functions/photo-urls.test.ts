import { millisecondsInDay } from "date-fns/constants";

import { isRetryable } from "@/domain/app-error";
import { MAX_PHOTO_BYTES, MAX_URLS_A_CALL } from "@/domain/limits";
import { thumbnailKeyOf } from "@/domain/photos/photo-keys";
import {
  countOutcomes,
  outcomeOf,
  QUIET_PROJECT,
  refusalOf,
  testBackend,
  times,
} from "@/tests/support/backend";
import { makeCompany, photoBy } from "@/tests/support/company";

const backend = testBackend({ projectId: QUIET_PROJECT });

let admin, field;
beforeAll(async () => {
  ({ admin, field } = await makeCompany(backend));
});

const upload = (keys, bytes = 1000) =>
  backend.call(field, "signUploads", { uploads: keys.map((key) => ({ key, bytes })) });
const download = (keys) => backend.call(field, "signDownloads", { keys });

describe("uploading", () => {
  test("a photo and its thumbnail each get a URL for their size", async () => {
    const photo = photoBy(field);
    const thumbnail = thumbnailKeyOf(photo);

    const { urls } = await upload([photo, thumbnail], 1234);

    expect(urls).toEqual({
      [photo]: `https://bucket.test/${photo}?upload=1234`,
      [thumbnail]: `https://bucket.test/${thumbnail}?upload=1234`,
    });
  });

  test("under another member's prefix is refused", async () => {
    expect(await outcomeOf(upload([photoBy(field), photoBy(admin)]))).toBe("not-allowed");
  });

  test("under an id that only starts like the caller's is refused", async () => {
    const key = photoBy({ ...field, id: `${field.id}2` });

    expect(await outcomeOf(upload([key]))).toBe("not-allowed");
  });

  test.each(["../other/photo.jpg", "page.html"])("to %s is refused", async (name) => {
    const key = `companies/${field.companyId}/${field.id}/${name}`;

    expect(await outcomeOf(upload([key]))).toBe("invalid");
  });

  test("more than 5 MB is refused with the limit", async () => {
    await expect(upload([photoBy(field)], MAX_PHOTO_BYTES + 1)).rejects.toThrow("at most 5 MB");
  });
});

describe("a company's uploads in a day", () => {
  const aMemberOn = async (plan) => (await makeCompany(backend, { plan })).field;
  const askForAGigabyte = (member) =>
    backend.call(member, "signUploads", {
      uploads: times(MAX_URLS_A_CALL, () => ({ key: photoBy(member), bytes: MAX_PHOTO_BYTES })),
    });

  test("stop at 1 GB on the free plan, even when asked for at once", async () => {
    const member = await aMemberOn("free");

    const outcomes = await countOutcomes(times(4, () => askForAGigabyte(member)));

    expect(outcomes["upload-limit"]).toBeGreaterThanOrEqual(3);
  });

  test("go further on Pro", async () => {
    const member = await aMemberOn("pro");
    await askForAGigabyte(member);

    expect(await outcomeOf(askForAGigabyte(member))).toBe("ok");
  });

  test("past the limit are put off, so that the phone keeps the photos", async () => {
    const member = await aMemberOn("free");
    await askForAGigabyte(member);

    expect(isRetryable(await refusalOf(askForAGigabyte(member)))).toBe(true);
  });

  test("start again the next day", async () => {
    const member = await aMemberOn("free");
    await askForAGigabyte(member);
    backend.advanceTime(millisecondsInDay);

    expect(await outcomeOf(askForAGigabyte(member))).toBe("ok");
  });
});

describe("downloading", () => {
  test("a member can see anyone's photos in the company, many to a call", async () => {
    const keys = [photoBy(admin), photoBy(field)];

    expect(Object.keys((await download(keys)).urls)).toEqual(keys);
  });

  test("another company's photo is refused", async () => {
    const outside = photoBy({ ...field, companyId: `${field.companyId}2` });

    expect(await outcomeOf(download([photoBy(field), outside]))).toBe("not-allowed");
  });
});

describe("finding which photos are stored", () => {
  test("names only those in the bucket", async () => {
    const [sent, owed] = [photoBy(admin), photoBy(admin)];
    backend.bucket.storedKeys.add(sent);

    const reply = await backend.call(field, "findStoredPhotos", { keys: [owed, sent] });

    expect(reply).toEqual({ stored: [sent] });
  });

  test("is refused for another company's photo", async () => {
    const keys = [photoBy({ ...field, companyId: `${field.companyId}2` })];

    expect(await outcomeOf(backend.call(field, "findStoredPhotos", { keys }))).toBe("not-allowed");
  });
});
