import { readFileSync } from "node:fs";

import { createDocumentMediaStore } from "@/dev/document-media-store";
import { Workspace } from "@/sync/workspace";
import { ANA } from "@/tests/support/queue-builders";

import { Disk } from "./support/disk";
import { offlineServices } from "./support/offline-services";

const disk = new Disk();
afterAll(() => disk.erase());

test("a photo that has left the outbox is shown from the media store", async () => {
  const media = createDocumentMediaStore(disk.fileStore());
  const workspace = await Workspace.open({ ...offlineServices(disk), media }, ANA);
  const taken = disk.addToCache(Buffer.from("a photo"));
  const key = await workspace.outbox.photos.keep({ fullUri: taken, thumbnailUri: taken });

  await workspace.outbox.photos.upload(key);
  await workspace.outbox.releasePhotos([key]);

  expect(disk.find(/outbox/)).toEqual([]);
  expect(readFileSync(await workspace.photoUriOf(key), "utf8")).toBe("a photo");
});
