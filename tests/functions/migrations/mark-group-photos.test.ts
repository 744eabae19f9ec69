import { toolRecordSchema } from "@/domain/records/records";
import { coverKeyOf } from "@/domain/tools/tool";
import { migrateCompany } from "@/functions/operator/migrate";
import { markGroupPhotos } from "@/functions/operator/migrations/mark-group-photos";
import { QUIET_PROJECT, testBackend } from "@/tests/support/backend";
import { at, aTransfer } from "@/tests/support/builders";
import { makeCompany } from "@/tests/support/company";
import { recordDocument } from "@/tests/support/records";

const backend = testBackend({ projectId: QUIET_PROJECT });

let company;
const migrate = () => migrateCompany(backend.db, company.id, { steps: [markGroupPhotos] });
const coverOf = async (toolId) => coverKeyOf(await company.readTool(toolId));

/** Stores a transfer as the first release did, and gives what its tool then noted of it. */
async function storeTransfer(form, toolId, time, state = "applied") {
  const transfer = aTransfer({
    id: `${form}_${toolId}`,
    companyId: company.id,
    byMemberId: company.field.id,
    toType: "none",
    toId: null,
    toolId,
    capturedAt: at(time),
    photoKeys: [`${form}.jpg`],
    state,
  });
  await recordDocument(backend, transfer).set(toolRecordSchema.encode(transfer));
  return { ...transfer, photoKey: transfer.photoKeys[0] };
}

beforeEach(async () => {
  company = await makeCompany(backend);
  await storeTransfer("closeup", "saw", "08:00");
  await storeTransfer("truck", "mixer", "09:00", "pending");
  await company.addTools([
    { id: "drill", lastTransfer: await storeTransfer("truck", "drill", "09:00") },
    { id: "saw", lastTransfer: await storeTransfer("truck", "saw", "09:00") },
    { id: "level", lastTransfer: await storeTransfer("alone", "level", "09:00") },
    { id: "mixer" },
  ]);
  await migrate();
});

test("a load's group photo stops being a cover", async () => {
  expect(await coverOf("drill")).toBeNull();
});

test("an earlier photo of the tool alone takes its place", async () => {
  expect(await coverOf("saw")).toBe("closeup.jpg");
});

test("a tool that was handed over alone keeps its cover", async () => {
  expect(await coverOf("level")).toBe("alone.jpg");
});

test("a request of that load gives no cover when it is confirmed", async () => {
  await backend.call(company.admin, "confirmTransfer", { transferId: "truck_mixer" });

  expect(await coverOf("mixer")).toBeNull();
});

test("a second run changes nothing", async () => {
  expect(await migrate()).toEqual({ changed: 0, failed: 0 });
});
