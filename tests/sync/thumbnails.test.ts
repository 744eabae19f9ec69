import { randomBytes } from "node:crypto";

import { thumbnailKeyOf } from "@/domain/photos/photo-keys";
import { Thumbnails } from "@/sync/mirror/thumbnails";
import { aPhotoKey } from "@/tests/support/builders";
import { photoBy } from "@/tests/support/company";
import { ANA } from "@/tests/support/queue-builders";

import { aSite, phoneOf, times, waitUntil } from "./support";
import { putInBucket } from "./support/bucket";
import { Disk } from "./support/disk";

const BYTES = 60_000;

describe("with room for two thumbnails", () => {
  let disk, thumbnails;
  const open = () => new Thumbnails({ files: disk.fileStore(), thumbnailCapBytes: 2 * BYTES }, ANA);
  const [a, b, c] = ["a", "b", "c"].map((id) => aPhotoKey(id));
  const add = (key) => thumbnails.copyIn(key, disk.addToCache(randomBytes(BYTES)));
  const kept = () => disk.find(/thumbnails/).map((path) => path.split(".")[1]);

  beforeEach(async () => {
    disk = new Disk();
    thumbnails = open();
    await Promise.all([add(a), add(b)]);
  });
  afterEach(() => disk.erase());

  test("a more wanted one takes the room of the least wanted", async () => {
    await thumbnails.plan([c, a, b]);

    await add(c);

    expect(kept()).toEqual(["a", "c"]);
  });

  test("one that never arrives costs no other its room", async () => {
    await thumbnails.plan([c, a, b]);

    expect(kept()).toEqual(["a", "b"]);
  });

  test("a less wanted one is not asked for", async () => {
    expect(await thumbnails.plan([a, b, c])).toEqual([]);
  });

  test("the cap holds after a restart", async () => {
    thumbnails = open();

    await add(c);

    expect(kept()).toEqual(["a", "b"]);
  });
});

test("covers never scrolled to are fetched once each, as far as the cap allows", async () => {
  const { company, ana, olga } = await aSite();
  const covers = times(6, () => photoBy(olga));
  await Promise.all(covers.map((key) => putInBucket(thumbnailKeyOf(key), randomBytes(BYTES))));
  await company.addTools(covers.slice(1).map((key) => ({ photoKeys: [key] })));
  const phone = await phoneOf(ana, { thumbnailCapBytes: 3 * BYTES });
  await waitUntil("the cap is reached", () => phone.disk.find(/thumbnails/).length === 3);

  await company.addTool({ photoKeys: [covers[0]] });
  await waitUntil("the new cover is kept", () =>
    phone.workspace.thumbnails.uriOf(thumbnailKeyOf(covers[0])),
  );

  expect(phone.app.calls.filter(({ name }) => name === "download")).toHaveLength(4);
  expect(phone.disk.bytesIn(/thumbnails/)).toBe(3 * BYTES);
});

test("a transfer's own thumbnail stays on the phone after it has synced", async () => {
  const { ana, drill, clinic } = await aSite();
  const phone = await phoneOf(ana, { thumbnailCapBytes: BYTES });

  const { photoKeys } = await phone.transfer(drill, clinic);
  await phone.drained();

  expect(await phone.workspace.thumbnails.uriOf(thumbnailKeyOf(photoKeys[0]))).not.toBeNull();
});
