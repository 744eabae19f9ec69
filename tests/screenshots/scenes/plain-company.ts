import { millisecondsInHour } from "date-fns/constants";

import type { Subject } from "@/dev/demo/pictures/picture";
import { renderPicture } from "@/dev/demo/pictures/render";
import { thumbnailKeyOf } from "@/domain/photos/photo-keys";
import type { Scene } from "@/tests/screenshots/scene";
import { press, see } from "@/tests/screenshots/steps";
import { testBackend } from "@/tests/support/backend";
import { aTransfer } from "@/tests/support/builders";
import { makeCompany, photoBy } from "@/tests/support/company";
import { sendRecord } from "@/tests/support/records";
import { putInBucket } from "@/tests/sync/support/bucket";

const TOOLS: [id: string, name: string, subject: Subject][] = [
  ["drill", "Hammer drill", "hammerDrill"],
  ["saw", "Circular saw", "circularSaw"],
  ["grinder", "Angle grinder", "angleGrinder"],
  ["generator", "Generator", "generator"],
];

async function photoOf(subject: Subject, member) {
  const key = photoBy(member);
  const picture = { subject, brand: "Makita", backdrop: "brick", framing: "straight" } as const;
  const jpeg = await renderPicture(picture, 800);
  await Promise.all([putInBucket(key, jpeg), putInBucket(thumbnailKeyOf(key), jpeg)]);
  return key;
}

/** Tools, jobs, crew and transfers, and nothing else: no yards, dates, costs, counts or problems. */
async function plainCompany() {
  const backend = testBackend();
  const company = await makeCompany(backend);
  const { admin, field } = company;
  await company.addProject({ id: "clinic", name: "Harbor Clinic" });
  await company.addProject({ id: "mill", name: "Mill Street" });
  const anHourAgo = Date.now() - millisecondsInHour;

  for (const [id, name, subject] of TOOLS) {
    const photoKeys = [await photoOf(subject, field)];
    await company.addTool({ id, name, photoKeys, createdAt: anHourAgo });
    const to = id === "saw" ? { toType: "member", toId: field.id } : { toId: "clinic" };
    const transfer = aTransfer({ ...to, toolId: id, photoKeys, capturedAt: Date.now() });
    await sendRecord(backend, field, transfer);
  }
  return { admin, field };
}

const admin = async () => (await plainCompany()).admin.email;
const crew = async () => (await plainCompany()).field.email;

const scene = (name, as, path, steps): Scene => ({ name, as, path, steps, widths: [390, 1280] });

export const scenes: Scene[] = [
  scene("crew's inventory", crew, "/inventory", see("Hammer drill")),
  scene("crew's tool", crew, "/tools/drill", see("Transfer history")),
  scene("crew's transfer", crew, "/transfer/drill", press(/^Me/, "radio")),
  scene("crew's project", crew, "/projects/clinic", see("Hammer drill")),
  scene("crew's settings", crew, "/settings", see("Guide")),
  scene("add tool", crew, "/add-tool", see("Take photo")),
  scene("scan", crew, "/scan", see("Several")),
  scene("inventory", admin, "/inventory", see("Hammer drill")),
  scene("projects", admin, "/projects", see("Mill Street")),
  scene("project", admin, "/projects/clinic", see("Hammer drill")),
  scene("crew", admin, "/crew", see("Ana Reyes")),
  scene("settings", admin, "/settings", see("Guide")),
  scene("feed", admin, "/activity", see("Hammer drill")),
  scene("to do", admin, "/to-do", see("All caught up")),
  scene("reports", admin, "/reports", see("Who has what")),
];
