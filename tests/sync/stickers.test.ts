import { randomUUID } from "node:crypto";

import { refusalTextOf } from "@/domain/queue/pending-work";
import { coverKeyOf } from "@/domain/tools/tool";
import { makeCompany } from "@/tests/support/company";

import { backend, phoneOf, readFromBucket, waitUntil } from "./support";

let company;
beforeEach(async () => {
  company = await makeCompany(backend);
  await company.addTools([
    { id: "drill", name: "Hammer drill" },
    { id: "saw", name: "Circular saw" },
  ]);
});

async function tagAndPhotograph(phone, { toolId, tagCode }) {
  const photoKey = await phone.takePhoto();
  const tagging = { kind: "tagging", toolId, tagCode: null, photoKey: null };
  await phone.save([{ ...tagging, id: randomUUID(), tagCode }]);
  await phone.save([{ ...tagging, id: randomUUID(), photoKey }]);
  return photoKey;
}

/** The office tags the drill as QR-1, and a phone with no signal then does `clashing` work. */
async function arriveLateWith(clashing) {
  const [office, phone] = await Promise.all([phoneOf(company.admin), phoneOf(company.field)]);
  await phone.goOffline();
  const officePhoto = await tagAndPhotograph(office, { toolId: "drill", tagCode: "QR-1" });
  await waitUntil("the office's work is in", () => office.queue.length === 0);
  const latePhoto = await tagAndPhotograph(phone, clashing);
  await phone.goOnline();
  await waitUntil("only the tag is left", () => phone.queue.length === 1);
  return { phone, officePhoto, latePhoto };
}

test("a tool keeps its photo when its sticker turns out to be another's", async () => {
  const { latePhoto } = await arriveLateWith({ toolId: "saw", tagCode: "QR-1" });

  expect(await company.readTool("saw")).toMatchObject({ tagCode: null, photoKeys: [latePhoto] });
  expect(await readFromBucket(latePhoto)).toBeTruthy();
});

test("the refusal names the tool that has the sticker", async () => {
  const { phone } = await arriveLateWith({ toolId: "saw", tagCode: "QR-1" });

  expect(refusalTextOf(phone.queue[0], phone.view)).toBe(
    "Tag code QR-1 is already on Hammer drill.",
  );
});

test("a tool that two phones tag keeps the first sticker and both photos", async () => {
  const { officePhoto, latePhoto } = await arriveLateWith({ toolId: "drill", tagCode: "QR-2" });

  expect(await company.readTool("drill")).toMatchObject({
    tagCode: "QR-1",
    photoKeys: [officePhoto, latePhoto],
  });
});

test("a load leaves its tools with no cover", async () => {
  const yard = await company.addProject();
  const phone = await phoneOf(company.field);

  await phone.save(await phone.fillInTransfer(phone.view.tools, yard, [await phone.takePhoto()]));
  await waitUntil("the load is in", () => phone.queue.length === 0);

  expect(phone.view.tools.map(coverKeyOf)).toEqual([null, null]);
});
