import sharp from "sharp";

import { aPhoto } from "@/tests/support/photo";

import {
  camera,
  closeApp,
  disk,
  fillIn,
  links,
  network,
  permissions,
  restartApp,
  screen,
  tap,
  waitFor,
} from "./support";
import { aJobSite, formIsClosed, outboxFiles, takePhoto } from "./support/hand-over";

const TURNED_RIGHT = 6;

test("a camera photo is kept upright at 1600 and 480 px, with no EXIF and no copy in the cache", async () => {
  const sideways = sharp(await aPhoto({ width: 4032, height: 3024 }));
  camera.willTake(await sideways.withMetadata({ orientation: TURNED_RIGHT }).toBuffer());
  await (await aJobSite()).openTransferForm();

  await takePhoto();

  const kept = outboxFiles("photos").sort();
  const [full, thumbnail] = await Promise.all(kept.map((uri) => sharp(disk.read(uri)).metadata()));
  expect(full).toMatchObject({ format: "jpeg", width: 1200, height: 1600 });
  expect(thumbnail).toMatchObject({ format: "jpeg", width: 360, height: 480 });
  expect(full.exif).toBeUndefined();
  expect(disk.cache()).toEqual([]);
});

test("a denied camera explains itself and links to Settings", async () => {
  permissions.camera.denyForGood();
  await (await aJobSite()).openTransferForm();

  await tap("Take photo");
  await tap(/The camera is off for Toolhand/);

  expect(camera.opened).toEqual([]);
  expect(links.opened).toEqual(["app-settings:"]);
});

test("a form comes back, with its photo, after the app is ended behind the camera", async () => {
  const { clinic, openTransferForm, judgedTransfers } = await aJobSite();
  await openTransferForm();
  await tap("Harbor Clinic", "radio");
  await fillIn("Comment (optional)", "Cracked handle");
  await camera.willOutliveTheApp();
  await tap("Take photo");
  await waitFor(() => expect(camera.opened).toEqual(["camera"]));

  await restartApp();
  await screen.findByText("Condition photos · 1 of 3");
  await tap("Save transfer");

  expect(await judgedTransfers()).toMatchObject([{ toId: clinic.id, comment: "Cracked handle" }]);
  expect(outboxFiles("drafts")).toEqual([]);
});

test("a draft left behind by a save does not come back", async () => {
  const { openTransferForm } = await aJobSite();
  await openTransferForm();
  await tap("Harbor Clinic", "radio");
  await takePhoto();
  const [draftUri] = outboxFiles("drafts");
  const draft = disk.read(draftUri);
  await network.goOffline();
  await tap("Save transfer");
  await formIsClosed();
  await closeApp();
  disk.write(draftUri, draft);

  await restartApp();

  await waitFor(() => expect(outboxFiles("drafts")).toEqual([]));
  expect(await screen.findByRole("heading", { name: "Inventory" })).toBeOnTheScreen();
  expect(outboxFiles("queue")).toHaveLength(1);
});

test("a discarded form leaves no draft or photo on the phone", async () => {
  await (await aJobSite()).openTransferForm();
  await takePhoto();

  await tap("Close");
  await tap("Discard");

  await formIsClosed();
  expect([...outboxFiles("drafts"), ...outboxFiles("photos")]).toEqual([]);
});
