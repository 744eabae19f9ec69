import { randomUUID } from "node:crypto";
import { readFileSync } from "node:fs";

import { createDocumentMediaStore } from "@/dev/document-media-store";
import { photoUriOf } from "@/sync/photo-uri";
import { Workspace } from "@/sync/workspace";
import { ANA } from "@/tests/support/queue-builders";

import { Disk } from "./support/disk";

const disk = new Disk();
afterAll(() => disk.erase());

test("a photo that has left the outbox is shown from the media store", async () => {
  const files = disk.fileStore();
  const media = createDocumentMediaStore(files);
  const workspace = await Workspace.open({ files, media, now: Date.now, newId: randomUUID }, ANA);
  const taken = disk.addToCache(Buffer.from("a photo"));
  const key = await workspace.outbox.photos.keep({ fullUri: taken, thumbnailUri: taken });

  await workspace.outbox.photos.upload(key);
  await workspace.outbox.releasePhotos([key]);

  expect(disk.find(/outbox/)).toEqual([]);
  expect(readFileSync(await photoUriOf(workspace, key), "utf8")).toBe("a photo");
});
