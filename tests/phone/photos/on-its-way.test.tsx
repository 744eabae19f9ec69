import { subHours } from "date-fns/subHours";
import { Image } from "expo-image";

import { thumbnailKeyOf } from "@/domain/photos/photo-keys";
import { act, fireEvent, network, openAppAs, screen, tap, waitFor } from "@/tests/phone/support";
import { aJobSite } from "@/tests/phone/support/hand-over";
import { aTransfer } from "@/tests/support/builders";
import { photoBy } from "@/tests/support/company";
import { uploadThumbnail } from "@/tests/support/uploaded-photo";
import { sendRecord } from "@/tests/support/records";

const thumbnailsOf = (photoKey: string) =>
  screen
    .UNSAFE_queryAllByType(Image)
    .filter(({ props }) => props.recyclingKey === thumbnailKeyOf(photoKey));

/** The native image view reports an error when it can't fetch its address. */
async function failToLoad(photoKey: string) {
  await waitFor(() => expect(thumbnailsOf(photoKey).length).toBeGreaterThan(0));
  for (const image of thumbnailsOf(photoKey)) await act(async () => fireEvent(image, "error"));
}

/** The admin has Approvals open on Ana's request for the drill, whose photo is not uploaded. */
async function aRequestAheadOfItsPhoto({ madeAt = Date.now() } = {}) {
  const { backend, company, clinic, drill } = await aJobSite({ fieldTransfersEnabled: false });

  async function request(toolId: string) {
    const photoKey = photoBy(company.field);
    const times = { capturedAt: madeAt, createdAt: madeAt };
    const transfer = aTransfer({ toolId, toId: clinic.id, photoKeys: [photoKey], ...times });
    await sendRecord(backend, company.field, transfer);
    return photoKey;
  }

  const photoKey = await request(drill.id);
  await openAppAs(company.admin, { at: "approvals" });
  return { company, drill, photoKey, request };
}

test("a photo that the bucket lacks is said to be on its way", async () => {
  const { photoKey } = await aRequestAheadOfItsPhoto();

  await failToLoad(photoKey);

  expect(await screen.findByText("Photo on its way")).toBeOnTheScreen();
});

test("the picture takes the place of those words when it arrives", async () => {
  const { photoKey } = await aRequestAheadOfItsPhoto();
  await failToLoad(photoKey);
  await screen.findByText("Photo on its way");

  await uploadThumbnail(photoKey);

  await waitFor(() => expect(screen.queryAllByText("Photo on its way").length).toBe(0));
  await waitFor(() => expect(thumbnailsOf(photoKey).length).toBe(1));
});

test("a day after its record, it says whose phone has not sent it", async () => {
  const { photoKey } = await aRequestAheadOfItsPhoto({
    madeAt: subHours(Date.now(), 25).getTime(),
  });

  await failToLoad(photoKey);

  expect(await screen.findByText("Waiting for Ana Reyes’s phone")).toBeOnTheScreen();
});

test("nothing is said of a photo while the bucket can't be asked", async () => {
  const { photoKey } = await aRequestAheadOfItsPhoto();
  await failToLoad(photoKey);
  await screen.findByText("Photo on its way");

  network.link.cut("functions");

  await waitFor(() => expect(screen.queryAllByText("Photo on its way").length).toBe(0));
});

test("Confirm all leaves out a request that has no picture yet", async () => {
  const { company, drill, request } = await aRequestAheadOfItsPhoto();
  for (const tool of await company.addTools([{ name: "Saw" }, { name: "Ladder" }])) {
    await uploadThumbnail(await request(tool.id));
  }

  await tap("Confirm all");
  await tap("Confirm them");

  await screen.findByText("2 transfers confirmed");
  expect((await company.readTool(drill.id)).holderId).toBe(company.field.id);
});
